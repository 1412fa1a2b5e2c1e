import { getEndColumn } from "@/lib/sheets/columns";
import type { PositionedChord } from "@/lib/sheets/types";

/** Yields the chords of a line from left to right, so that wrapping takes linear time. */
export class ChordQueue {
  private index = 0;

  constructor(private readonly chords: PositionedChord[]) {}

  getNextColumn(): number {
    return this.chords[this.index]?.column ?? Infinity;
  }

  hasChordAt(column: number): boolean {
    return this.chords[this.findIndexFrom(column)]?.column === column;
  }

  /** Removes and returns the chords that start before `column`. */
  takeBefore(column: number): PositionedChord[] {
    const start = this.index;
    this.index = this.findIndexFrom(column);
    return this.chords.slice(start, this.index);
  }

  /** Lowers a row's `limit` to the start of the chord that would cross it. */
  fitLimit(start: number, limit: number): number {
    const last = this.chords[this.findIndexFrom(limit) - 1];
    return last && last.column > start && getEndColumn(last) > limit ? last.column : limit;
  }

  /** Returns the index of the first remaining chord that starts at or after `column`. */
  private findIndexFrom(column: number): number {
    let index = this.index;
    while ((this.chords[index]?.column ?? Infinity) < column) index += 1;
    return index;
  }
}
