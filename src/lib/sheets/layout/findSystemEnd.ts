import type { Cells } from "@/lib/sheets/columns";

import { findFirstBreak, findLastBreak } from "./breaks";
import type { StaffLine } from "./splitStaffLines";

const REST_CHARACTERS = "-–—─ ";
const DIGIT_PATTERN = /\d/;

/** Ends a system at a bar line, else between notes, else at least not inside a two-digit fret. */
export function findSystemEnd(lines: StaffLine[], start: number, limit: number): number {
  const barEnd = findLastBreak(start, limit, (column) => isAfterBar(lines, column));
  if (barEnd !== undefined) return barEnd;

  // A measure that needs two systems is halved, so that the second is not a short remnant.
  const nextLimit = limit + (limit - start);
  const measureEnd = findFirstBreak(limit, nextLimit, (column) => isMeasureEnd(lines, column));
  const target = measureEnd === undefined ? limit : start + Math.ceil((measureEnd - start) / 2);
  return (
    findFirstBreak(target - 1, limit, (column) => isBetweenNotes(lines, column)) ??
    findLastBreak(start, limit, (column) => isBetweenNotes(lines, column)) ??
    findLastBreak(start, limit, (column) => isOutsideFret(lines, column)) ??
    Math.max(start + 1, limit - 1)
  );
}

function isAfterBar(lines: StaffLine[], column: number): boolean {
  const barredLines = lines.filter(
    ({ cells }) => cells[column - 1] === "|" && cells[column] !== "|",
  );
  const isMajority = barredLines.length > lines.length / 2;
  return isMajority && isOutsideFret(lines, column);
}

function isMeasureEnd(lines: StaffLine[], column: number): boolean {
  return isAfterBar(lines, column) || lines[0]?.cells.length === column;
}

function isBetweenNotes(lines: StaffLine[], column: number): boolean {
  const isRest = lines.every(({ cells }) => REST_CHARACTERS.includes(cells[column] ?? " "));
  return isRest && isOutsideFret(lines, column);
}

function isOutsideFret(lines: StaffLine[], column: number): boolean {
  return !lines.some(({ cells }) => isInsideToken(cells, column));
}

/** Whether `column` is the second digit of a fret or the right half of a wide character. */
function isInsideToken(cells: Cells, column: number): boolean {
  if (cells[column] === "") return true;
  return DIGIT_PATTERN.test(cells[column] ?? "") && DIGIT_PATTERN.test(cells[column - 1] ?? "");
}
