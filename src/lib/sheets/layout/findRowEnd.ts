import type { Cells } from "@/lib/sheets/columns";

import { CONTINUATION_INDENT, findLastBreak } from "./breaks";
import type { ChordQueue } from "./ChordQueue";

const PHRASE_END_PATTERN = /[,;:.!?]/;
const CLOSING_PUNCTUATION_PATTERN = /[、。，！？」』）ー]/;
/** Neither of a line's last two rows should be shorter than this share of the width. */
const MIN_ROW_SHARE = 0.3;

interface LyricLine {
  cells: Cells;
  queue: ChordQueue;
  width: number;
}

/** Chooses where the row from `start` ends. `limit` is the first column that does not fit in it. */
export function findRowEnd(line: LyricLine, start: number, limit: number): number {
  const capacity = limit - start;
  const maxEnd = line.queue.fitLimit(start, limit);
  const minRowWidth = Math.floor(capacity * MIN_ROW_SHARE);
  // A break in this range leaves a remainder that fills one more row, and neither row is very short.
  const balancedStart = Math.max(start + minRowWidth, line.width - capacity + CONTINUATION_INDENT);
  const balancedEnd = Math.min(maxEnd, line.width - minRowWidth);
  return (
    findLastBreak(start + minRowWidth, maxEnd, (column) => isBarBreak(line, column)) ??
    findLastBreak(balancedStart, balancedEnd, (column) => isPhraseBreak(line, column)) ??
    findLastBreak(balancedStart, balancedEnd, (column) => isWordBreak(line, column)) ??
    findLastBreak(start, maxEnd, (column) => isWordBreak(line, column)) ??
    findLastBreak(start, maxEnd, (column) => line.cells[column] !== "") ??
    maxEnd
  );
}

function isBarBreak({ cells, width }: LyricLine, column: number): boolean {
  return cells[column] === "|" && column < width - 1;
}

function isPhraseBreak(line: LyricLine, column: number): boolean {
  const followsPunctuation = PHRASE_END_PATTERN.test(line.cells[column - 1] ?? "");
  return followsPunctuation && isBlank(line.cells, column) && isWordBreak(line, column);
}

function isWordBreak({ cells, queue }: LyricLine, column: number): boolean {
  if (isBlank(cells, column - 1) || isIdeographBoundary(cells, column)) return true;
  // A chord that follows a word without a space belongs to that word.
  return isBlank(cells, column) && !queue.hasChordAt(column);
}

function isBlank(cells: Cells, column: number): boolean {
  return column >= cells.length || cells[column] === " ";
}

/** Chinese and Japanese have no spaces, and wrap after any character. */
function isIdeographBoundary(cells: Cells, column: number): boolean {
  return cells[column - 1] === "" && !CLOSING_PUNCTUATION_PATTERN.test(cells[column] ?? "");
}
