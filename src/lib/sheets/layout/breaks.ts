import { getEndColumn, measureChord, measureText } from "@/lib/sheets/columns";
import type { PositionedChord } from "@/lib/sheets/types";

export const CONTINUATION_INDENT = 2;

/** Returns the last column in `(start, limit]` before which a row may end. */
export function findLastBreak(
  start: number,
  limit: number,
  isBreak: (column: number) => boolean,
): number | undefined {
  for (let column = limit; column > start; column -= 1) {
    if (isBreak(column)) return column;
  }
  return undefined;
}

/** Returns the first column in `(start, limit]` before which a row may end. */
export function findFirstBreak(
  start: number,
  limit: number,
  isBreak: (column: number) => boolean,
): number | undefined {
  for (let column = start + 1; column <= limit; column += 1) {
    if (isBreak(column)) return column;
  }
  return undefined;
}

/** Yields the chords of a line from left to right, so that wrapping takes linear time. */
export class ChordQueue {
  private index = 0;

  constructor(private readonly chords: PositionedChord[]) {}

  getNextColumn(): number {
    return this.chords[this.index]?.column ?? Infinity;
  }

  /** Lists the remaining chords that start before `column`. */
  peekBefore(column: number): PositionedChord[] {
    let end = this.index;
    while ((this.chords[end]?.column ?? Infinity) < column) end += 1;
    return this.chords.slice(this.index, end);
  }

  takeBefore(column: number): PositionedChord[] {
    const chords = this.peekBefore(column);
    this.index += chords.length;
    return chords;
  }

  /** Lowers a row's `limit` to the start of the chord that would cross it. */
  fitLimit(start: number, limit: number): number {
    const last = this.peekBefore(limit).at(-1);
    return last && last.column > start && getEndColumn(last) > limit ? last.column : limit;
  }
}

/** Cuts any chord or annotation that is wider than a whole row into adjacent pieces. */
export function splitWideChords(chords: PositionedChord[], maxWidth: number): PositionedChord[] {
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
