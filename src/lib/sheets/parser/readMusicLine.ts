import { isLegend } from "./isLegend";
import { stripChordMarkup } from "./normalizeLines";
import { createBracketedLine, hasChords, hasChordSymbols, splitAtBrackets } from "./readBrackets";
import { readChordLine } from "./readChordLine";
import type { ClassifiedLine, PlainLine, Statement } from "./types";

/** Reads chords, lyrics or both: with `[ch]` markup, with brackets, or unmarked. */
export function readMusicLine(line: string): ClassifiedLine {
  if (line.includes("[ch]")) return readMarkupLine(line);
  return readBracketedLine(line) ?? readUnmarkedLine(line);
}

function readMarkupLine(line: string): ClassifiedLine {
  const text = stripChordMarkup(line);
  const unmarked = readUnmarkedLine(text);
  if (unmarked.kind === "plainChords" || isLegend(text)) return unmarked;
  const bracketedText = line.replaceAll("[ch]", "[").replaceAll("[/ch]", "]");
  return readBracketedLine(bracketedText) ?? unmarked;
}

function readBracketedLine(line: string): Statement | null {
  if (!line.includes("[")) return null;
  const segments = splitAtBrackets(line.trimStart());
  if (!hasChords(segments)) return null;
  // In `G  D  [x2]` only the marker is bracketed.
  return !hasChordSymbols(segments) && readChordLine(line) ? null : createBracketedLine(segments);
}

function readUnmarkedLine(line: string): PlainLine {
  const chords = readChordLine(line);
  return chords ? { kind: "plainChords", chords } : { kind: "plainText", text: line };
}
