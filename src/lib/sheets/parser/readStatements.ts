import { isBar } from "@/lib/sheets/chordTokens";
import { measureIndent, shiftColumns } from "@/lib/sheets/columns";
import { splitSegments } from "@/lib/sheets/splitSegments";
import type { PositionedChord } from "@/lib/sheets/types";

import { classifyLines } from "./classifyLines";
import { normalizeLines } from "./normalizeLines";
import { isDivider, readStaves } from "./readStaves";
import type { ClassifiedLine, Statement } from "./types";

/** Reads a body into statements, joining each chord line to the lyrics or the staff below it. */
export function readStatements(body: string): Statement[] {
  const lines = classifyLines(normalizeLines(body));
  const statements: Statement[] = [];
  let index = 0;
  while (index < lines.length) index += appendStatement(statements, lines, index);
  return statements;
}

/** Appends the statement that starts at `index`, and returns the number of lines that it spans. */
function appendStatement(statements: Statement[], lines: ClassifiedLine[], index: number): number {
  const line = lines[index];
  const next = lines[index + 1];
  if (line?.kind === "staffLine") return appendStaves(statements, lines, index, []);

  if (line?.kind === "plainChords") {
    if (next?.kind === "staffLine") {
      return 1 + appendStaves(statements, lines, index + 1, line.chords);
    }
    const continuesChart = hasBars(lines[index - 1]) && hasBars(line);
    if (next?.kind === "plainText" && !continuesChart) {
      statements.push(createLyricLine(line.chords, next.text));
      return 2;
    }
    statements.push({ kind: "chords", chords: line.chords });
  } else if (line?.kind === "plainText") {
    // Marks above a staff, such as picking directions, are aligned by their indentation.
    const text =
      next?.kind === "staffLine" && !isDivider(next.text) ? line.text : line.text.trimStart();
    statements.push({ kind: "lyrics", segments: [{ chord: null, text }] });
  } else if (line) {
    statements.push(line);
  }
  return 1;
}

function createLyricLine(chords: PositionedChord[], lyrics: string): Statement {
  const indent = Math.min(measureIndent(lyrics), chords[0]?.column ?? Infinity);
  return {
    kind: "lyrics",
    segments: splitSegments(shiftColumns(chords, -indent), lyrics.slice(indent)),
  };
}

function hasBars(line: ClassifiedLine | undefined): boolean {
  return line?.kind === "plainChords" && line.chords.some(isBar);
}

function appendStaves(
  statements: Statement[],
  lines: ClassifiedLine[],
  start: number,
  chords: PositionedChord[],
): number {
  const staffLines: string[] = [];
  let next = lines[start];
  while (next?.kind === "staffLine") {
    staffLines.push(next.text);
    next = lines[start + staffLines.length];
  }

  if (staffLines.every(isDivider)) {
    if (chords.length > 0) statements.push({ kind: "chords", chords });
    statements.push({ kind: "blank" });
    return staffLines.length;
  }

  const caption = next?.kind === "plainText" && next.text.startsWith(" ") ? next.text : "";
  for (const staff of readStaves(staffLines, chords, caption)) {
    statements.push({ kind: "tab", staff });
  }
  return staffLines.length + (caption === "" ? 0 : 1);
}
