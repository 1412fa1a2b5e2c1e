import {
  type Cells,
  getEndColumn,
  measureChord,
  measureText,
  shiftColumns,
  sliceCells,
  splitCells,
} from "@/lib/sheets/columns";
import type { PositionedChord } from "@/lib/sheets/types";

import { CONTINUATION_INDENT } from "./breaks";
import { ChordQueue } from "./ChordQueue";
import { findRowEnd } from "./findRowEnd";
import type { AlignedLine } from "./pairRows";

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
    const end = width <= limit ? width : findRowEnd({ cells, queue, width }, start, limit);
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

/** Cuts any chord or annotation that is wider than a whole row into adjacent pieces. */
function splitWideChords(chords: PositionedChord[], maxWidth: number): PositionedChord[] {
  if (chords.every((chord) => measureChord(chord) <= maxWidth)) return chords;

  return chords.flatMap(({ text, symbol, column }) => {
    let piece: PositionedChord = { text: "", symbol, column };
    const pieces = [piece];
    for (const character of text) {
      if (measureText(piece.text + character) > maxWidth) {
        piece = { text: "", symbol, column: getEndColumn(piece) };
        pieces.push(piece);
      }
      piece.text += character;
    }
    return pieces;
  });
}
