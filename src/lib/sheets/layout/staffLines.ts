import { type Cells, splitCells } from "@/lib/sheets/columns";
import { getStringLabel } from "@/lib/sheets/parser/readStaves";

import { findFirstBreak, findLastBreak } from "./breaks";

export interface StaffLine {
  /** The string's name and opening bar, which every system repeats. */
  label: string;
  cells: Cells;
  /** Text after the closing bar, such as `let ring`. */
  remark: string;
}

const NOTES_PATTERN = /[-–—─][-–—─\d]|\d[-–—─]/;
const LETTER_PATTERN = /\p{L}/u;
const REST_CHARACTERS = "-–—─ ";
const DIGIT_PATTERN = /\d/;

/** Splits each string of a staff into a label of common width, its notes and its remark. */
export function splitStaffLines(strings: string[]): StaffLine[] {
  const labels = strings.map(getStringLabel);
  const labelWidth = Math.max(...labels.map((label) => label.length));

  return strings.map((line, index) => {
    const label = labels[index] ?? "";
    const hasOpeningBar = /[|:]$/.test(label);
    // Without a bar, `Eb---` and `G----` are aligned as typed, so the dash pads the shorter name.
    const padding = hasOpeningBar
      ? ""
      : (/^[- ]*/.exec(line.slice(label.length, labelWidth))?.[0] ?? "");
    const notes = line.slice(label.length + padding.length);
    const ending = notes.includes("|") ? notes.slice(notes.lastIndexOf("|") + 1) : "";
    const remark = LETTER_PATTERN.test(ending) && !NOTES_PATTERN.test(ending) ? ending : "";
    return {
      label: (label + padding).padStart(labelWidth),
      cells: splitCells(notes.slice(0, notes.length - remark.length)),
      remark: remark.trim(),
    };
  });
}

/** Ends a system at a bar line, else between notes, else at least not inside a two-digit fret. */
export function findSystemEnd(lines: StaffLine[], start: number, limit: number): number {
  function isAfterBar(column: number): boolean {
    const barCount = lines.filter(
      ({ cells }) => cells[column - 1] === "|" && cells[column] !== "|",
    ).length;
    return barCount * 2 > lines.length && isOutsideFret(column);
  }

  function isMeasureEnd(column: number): boolean {
    return isAfterBar(column) || lines[0]?.cells.length === column;
  }

  function isBetweenNotes(column: number): boolean {
    return (
      lines.every(({ cells }) => REST_CHARACTERS.includes(cells[column] ?? " ")) &&
      isOutsideFret(column)
    );
  }

  function isOutsideFret(column: number): boolean {
    return !lines.some(({ cells }) => isInsideToken(cells, column));
  }

  const barEnd = findLastBreak(start, limit, isAfterBar);
  if (barEnd !== undefined) return barEnd;

  // A measure that needs two systems is halved, so that the second is not a short remnant.
  const measureEnd = findFirstBreak(limit, limit + (limit - start), isMeasureEnd);
  const target = measureEnd === undefined ? limit : start + Math.ceil((measureEnd - start) / 2);
  return (
    findFirstBreak(target - 1, limit, isBetweenNotes) ??
    findLastBreak(start, limit, isBetweenNotes) ??
    findLastBreak(start, limit, isOutsideFret) ??
    Math.max(start + 1, limit - 1)
  );
}

/** Whether `column` is the second digit of a fret or the right half of a wide character. */
function isInsideToken(cells: Cells, column: number): boolean {
  const cell = cells[column];
  return (
    cell === "" || (DIGIT_PATTERN.test(cell ?? "") && DIGIT_PATTERN.test(cells[column - 1] ?? ""))
  );
}
