import { isInlineMarker, isNoChord } from "./chordTokens";
import { formatChordLine, getEndColumn } from "./columns";
import { getSectionLabel } from "./parser/readDirective";
import { readStatements } from "./parser/readStatements";
import { isSectionName } from "./parser/sectionNames";
import type { Directive, Statement } from "./parser/types";
import type { PositionedChord, SheetChord, TabStaff } from "./types";

/**
 * Rewrites a body in any supported format as ChordPro. Directives and `#` comments stay as typed.
 */
export function formatChordPro(body: string): string {
  return readStatements(body).flatMap(formatStatement).join("\n");
}

function formatStatement(statement: Statement): string[] {
  switch (statement.kind) {
    case "blank":
      return [""];
    case "sourceComment":
      return [statement.source];
    case "directive":
      return formatDirective(statement);
    case "heading":
      return [formatHeading(statement.text)];
    case "comment":
      return [`{comment: ${statement.text}}`];
    case "lyrics": {
      const line = statement.segments
        .map(({ chord, text }) => formatBracket(chord) + text)
        .join("");
      // Only a `#` in the first column starts a ChordPro comment.
      return [line.startsWith("#") ? ` ${line}` : line];
    }
    case "chords":
      return [formatBracketedChords(statement.chords)];
    case "tab":
      return formatStaff(statement.staff);
  }
}

/** Each staff gets a tab block of its own, so only the label of a written block remains. */
function formatDirective(directive: Directive): string[] {
  if (!directive.name.endsWith("_of_tab")) return [directive.source];
  const label = getSectionLabel(directive);
  return label === "" ? [] : [formatHeading(label)];
}

function formatHeading(text: string): string {
  return isSectionName(text) ? `{comment: ${text}}` : `{highlight: ${text}}`;
}

function formatBracket(chord: SheetChord | null): string {
  if (!chord) return "";
  if (chord.symbol || isNoChord(chord.text)) return `[${chord.text}]`;
  // ChordPro's brackets do not nest.
  return `[*${chord.text.replaceAll("[", "(").replaceAll("]", ")")}]`;
}

function formatBracketedChords(chords: PositionedChord[]): string {
  const parts = chords.map((chord, index) => {
    const text = isInlineMarker(chord) ? chord.text : formatBracket(chord);
    const previous = chords[index - 1];
    const gap = previous ? chord.column - getEndColumn(previous) : 0;
    // The parser reads a closing bracket as one column of the gap.
    const followsBracket = previous !== undefined && !isInlineMarker(previous);
    return " ".repeat(Math.max(0, followsBracket ? gap - 1 : gap)) + text;
  });
  return parts.join("");
}

function formatStaff({ chords, strings, caption }: TabStaff): string[] {
  const lines = [formatChordLine(chords), ...strings, caption].filter((line) => line !== "");
  return ["{start_of_tab}", ...lines, "{end_of_tab}"];
}
