import {
  type Cells,
  getEndColumn,
  measureChord,
  shiftColumns,
  sliceCells,
  splitCells,
} from "@/lib/sheets/columns";

import { ChordQueue, CONTINUATION_INDENT, findLastBreak, splitWideChords } from "./breaks";
import type { AlignedLine } from "./pairRows";

const PHRASE_END_PATTERN = /[,;:.!?]/;
const CLOSING_PUNCTUATION_PATTERN = /[、。，！？」』）ー]/;
/** Neither of a line's last two rows should be shorter than this share of the width. */
const MIN_ROW_SHARE = 0.3;

/**
 * Wraps a line between words. Each chord stays above its text, and continuation rows are indented.
 */
export function wrapLine(line: AlignedLine, columnCount: number): AlignedLine[] {
  if (columnCount === Infinity) return [line];
  const cells = splitCells(line.lyrics);
  const width = Math.max(cells.length, getEndColumn(line.chords.at(-1)));
  if (width <= columnCount) return [line];

  const chords = splitWideChords(line.chords, columnCount);
  const canIndent = chords.every(
    (chord) => measureChord(chord) + CONTINUATION_INDENT <= columnCount,
  );
  const queue = new ChordQueue(chords);
  const rows: AlignedLine[] = [];
  let start = skipSpaces(cells, 0, queue);

  while (start < width) {
    const indent = rows.length > 0 && canIndent ? CONTINUATION_INDENT : 0;
    const limit = start + columnCount - indent;
    const end = width <= limit ? width : findRowEnd(cells, queue, { start, limit, width });
    rows.push({
      chords: shiftColumns(queue.takeBefore(end), indent - start),
      lyrics: (" ".repeat(indent) + sliceCells(cells, start, end)).trimEnd(),
    });
    start = skipSpaces(cells, end, queue);
  }
  return rows;
}

export function wrapText(text: string, columnCount: number): string[] {
  return wrapLine({ chords: [], lyrics: text }, columnCount).map((row) => row.lyrics);
}

/** Returns the first column from `start` that has a character or a chord. */
function skipSpaces(cells: Cells, start: number, queue: ChordQueue): number {
  const chordColumn = queue.getNextColumn();
  let column = start;
  while (column < chordColumn && cells[column] === " ") column += 1;
  return column < cells.length ? column : chordColumn;
}

interface RowBounds {
  start: number;
  /** The first column that does not fit in the row. */
  limit: number;
  /** The width of the whole line. */
  width: number;
}

function findRowEnd(cells: Cells, queue: ChordQueue, bounds: RowBounds): number {
  const { start, width } = bounds;
  const capacity = bounds.limit - start;
  const limit = queue.fitLimit(start, bounds.limit);
  const chordColumns = queue.peekBefore(limit + 1).map((chord) => chord.column);

  function isWordBreak(column: number): boolean {
    if (isBlank(cells, column - 1) || isIdeographBoundary(cells, column)) return true;
    // A chord that follows a word without a space belongs to that word.
    return isBlank(cells, column) && !chordColumns.includes(column);
  }

  function isPhraseBreak(column: number): boolean {
    const followsPunctuation = PHRASE_END_PATTERN.test(cells[column - 1] ?? "");
    return followsPunctuation && isBlank(cells, column) && isWordBreak(column);
  }

  function isBarBreak(column: number): boolean {
    return cells[column] === "|" && column < width - 1;
  }

  // A break in this range leaves a remainder that fills one more row, and neither row is very short.
  const minRowWidth = Math.floor(capacity * MIN_ROW_SHARE);
  const balancedStart = Math.max(start + minRowWidth, width - capacity + CONTINUATION_INDENT);
  const balancedLimit = Math.min(limit, width - minRowWidth);
  return (
    findLastBreak(start + minRowWidth, limit, isBarBreak) ??
    findLastBreak(balancedStart, balancedLimit, isPhraseBreak) ??
    findLastBreak(balancedStart, balancedLimit, isWordBreak) ??
    findLastBreak(start, limit, isWordBreak) ??
    findLastBreak(start, limit, (column) => cells[column] !== "") ??
    limit
  );
}

function isBlank(cells: Cells, column: number): boolean {
  return column >= cells.length || cells[column] === " ";
}

/** Chinese and Japanese have no spaces, and wrap after any character. */
function isIdeographBoundary(cells: Cells, column: number): boolean {
  return cells[column - 1] === "" && !CLOSING_PUNCTUATION_PATTERN.test(cells[column] ?? "");
}
