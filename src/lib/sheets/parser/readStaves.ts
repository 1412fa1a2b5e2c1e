import { measureIndent, shiftColumns } from "@/lib/sheets/columns";
import type { PositionedChord, TabStaff } from "@/lib/sheets/types";

const STRING_NAME = "(?:[A-Ha-h][#b]?\\d?|[A-Z]{1,2}(?= ?\\|)|\\d(?= ?\\|))";
const STAFF_CHARACTER = "[-–—─\\d|hpbrsvxXto/\\\\~^*().<>=+]";
const STAFF_LINE_PATTERN = new RegExp(
  `^ *(?:${STRING_NAME} {0,3})?[|:[]{0,3}${STAFF_CHARACTER}{5}`,
);
const TYPICAL_STRING_PATTERN = /^[A-Ha-h]\|-/;
const NAMED_STRING_PATTERN = new RegExp(`^ *${STRING_NAME} {0,3}[|:]`);
const STRING_LABEL_PATTERN = new RegExp(`^ {0,2}${STRING_NAME}? {0,3}[|:]?\\|?`);
const DASHES_PATTERN = /[-–—─]{2}|\|[-–—─]|\d[-–—─]\|/;
/** A word that dashes follow, precede or split: `Both--of us`, `-- Solo`, `A----men`. */
const LEADING_WORD_PATTERN = /^ *(?:[-–—]+ ?|[a-z][-–—]+)?(?![a-h]b|xx)[a-z]{2}/i;
const FRET_OR_BAR_PATTERN = /[-–—─]\d|\d[-–—─]|\|/;
const DIVIDER_PATTERN = /^ *[-–—─=_]{4,}$/;
/** Strings of a staff, most common first. */
const STRING_COUNTS = [6, 4, 5, 7, 8];
const GUITAR_STRING_COUNT = 6;
const MAX_STAFF_LINE_COUNT = 12;

/** Whether a line is one string of a staff. Inside `{start_of_tab}` its name and a bar suffice. */
export function isStaffLine(line: string, isInTabBlock: boolean): boolean {
  if (TYPICAL_STRING_PATTERN.test(line)) return true;
  if (isInTabBlock && NAMED_STRING_PATTERN.test(line)) return true;
  if (!STAFF_LINE_PATTERN.test(line) || !DASHES_PATTERN.test(line)) return false;
  return FRET_OR_BAR_PATTERN.test(line) || !LEADING_WORD_PATTERN.test(line);
}

/** Whether a line is a horizontal rule, such as the underline of a title. */
export function isDivider(line: string): boolean {
  return DIVIDER_PATTERN.test(line);
}

/** Returns the string's name with its opening bar, such as `e|`; either may be absent. */
export function getStringLabel(line: string): string {
  return STRING_LABEL_PATTERN.exec(line)?.[0] ?? "";
}

/**
 * Groups consecutive staff lines into staves, with `chords` above the first and `caption` below
 * the last.
 */
export function readStaves(
  lines: string[],
  chords: PositionedChord[],
  caption: string,
): TabStaff[] {
  const indent = lines.reduce((least, line) => Math.min(least, measureIndent(line)), Infinity);
  const captionText = caption.slice(Math.min(indent, measureIndent(caption)));
  const stringCount = countStrings(lines);
  const staves: TabStaff[] = [];

  for (let start = 0; start < lines.length; start += stringCount) {
    const end = start + stringCount;
    staves.push({
      chords: start === 0 ? shiftColumns(chords, -indent) : [],
      strings: lines.slice(start, end).map((line) => line.slice(indent)),
      caption: end >= lines.length ? captionText : "",
    });
  }
  return staves;
}

/** Staves with no blank line between them are told apart by their repeating string names. */
function countStrings(lines: string[]): number {
  const period = STRING_COUNTS.find(
    (count) => lines.length % count === 0 && hasRepeatingLabels(lines, count),
  );
  return period ?? (lines.length > MAX_STAFF_LINE_COUNT ? GUITAR_STRING_COUNT : lines.length);
}

function hasRepeatingLabels(lines: string[], period: number): boolean {
  return lines
    .slice(period)
    .every((line, index) => getStringLabel(line) === getStringLabel(lines[index] ?? ""));
}
