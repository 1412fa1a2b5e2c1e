import { formatChordLine } from "./columns";
import { layoutPlainRows } from "./layout/layoutSheet";
import type { PlainPairRow, PlainRow } from "./layout/types";
import type { Sheet } from "./types";

const LEFT_TO_RIGHT_MARK = "\u200e";
const RIGHT_TO_LEFT_MARK = "\u200f";

interface ShareHeader {
  title: string;
  artist?: string | null;
  /** Localized facts for the line below the title, such as `["Key: A", "Capo 2"]`. */
  details: string[];
}

/**
 * Writes a sheet as plain text with chords above lyrics. Lines wrap only if `columnCount` is
 * given.
 */
export function formatSheetText(sheet: Sheet, columnCount = Infinity): string {
  return layoutPlainRows(sheet, columnCount, { chorusInset: 0 }).map(formatRow).join("\n");
}

/** Writes "Title – Artist", the details and the body of an arranged sheet. */
export function formatShareText(sheet: Sheet, { title, artist, details }: ShareHeader): string {
  const titleLine = artist?.trim() ? `${title} – ${artist}` : title;
  const header = joinLines(titleLine, details.join(" · "));
  return `${header}\n\n${formatSheetText(sheet)}`.trimEnd();
}

function formatRow(row: PlainRow): string {
  switch (row.kind) {
    case "blank":
      return "";
    case "pair":
      return joinLines(formatPairChords(row), row.lyrics);
    case "tab":
      return joinLines(formatChordLine(row.chords), row.lines.join("\n"));
    default:
      return row.text;
  }
}

function formatPairChords({ chords, direction }: PlainPairRow): string {
  const line = formatChordLine(chords);
  // Chord symbols are Latin, so a text viewer needs marks to order them like the lyrics below.
  return direction === "rtl"
    ? line.replace(/\S+/g, `${RIGHT_TO_LEFT_MARK}$&${LEFT_TO_RIGHT_MARK}`)
    : line;
}

function joinLines(first: string, second: string): string {
  return first !== "" && second !== "" ? `${first}\n${second}` : first + second;
}
