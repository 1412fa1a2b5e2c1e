import { type Cells, splitCells } from "@/lib/sheets/columns";
import { getStringLabel } from "@/lib/sheets/parser/readStaves";

export interface StaffLine {
  /** The string's name and opening bar, which every system repeats. */
  label: string;
  cells: Cells;
  /** Text after the closing bar, such as `let ring`. */
  remark: string;
}

const OPENING_BAR_PATTERN = /[|:]$/;
const LEADING_RESTS_PATTERN = /^[- ]*/;
const NOTES_PATTERN = /[-–—─][-–—─\d]|\d[-–—─]/;
const LETTER_PATTERN = /\p{L}/u;

/** Splits each string of a staff into a label of common width, its notes and its remark. */
export function splitStaffLines(strings: string[]): StaffLine[] {
  const labelWidth = Math.max(...strings.map((line) => getStringLabel(line).length));

  return strings.map((line) => {
    const label = readLabel(line, labelWidth);
    const remark = readRemark(line.slice(label.length));
    const notes = line.slice(label.length, line.length - remark.length);
    return { label: label.padStart(labelWidth), cells: splitCells(notes), remark: remark.trim() };
  });
}

/** Without a bar, `Eb---` and `G----` are aligned as typed, so a dash pads the shorter name. */
function readLabel(line: string, labelWidth: number): string {
  const label = getStringLabel(line);
  if (OPENING_BAR_PATTERN.test(label)) return label;
  const padding = LEADING_RESTS_PATTERN.exec(line.slice(label.length, labelWidth))?.[0] ?? "";
  return label + padding;
}

function readRemark(text: string): string {
  const barIndex = text.lastIndexOf("|");
  if (barIndex < 0) return "";
  const ending = text.slice(barIndex + 1);
  return LETTER_PATTERN.test(ending) && !NOTES_PATTERN.test(ending) ? ending : "";
}
