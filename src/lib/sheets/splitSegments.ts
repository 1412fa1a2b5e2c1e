import { sliceCells, splitCells } from "./columns";
import type { PositionedChord, Segment } from "./types";

/** Attaches each chord of a chord line to the text below it. */
export function splitSegments(chords: PositionedChord[], lyrics: string): Segment[] {
  const cells = splitCells(lyrics);
  const segments: Segment[] = [];
  let chord: Segment["chord"] = null;
  let start = 0;

  for (const { text, symbol, column } of chords) {
    // A chord above the right half of a wide character belongs to that character.
    const end = cells[column] === "" ? column - 1 : column;
    const padding = " ".repeat(Math.max(0, end - Math.max(start, cells.length)));
    if (chord || end > start) {
      segments.push({ chord, text: sliceCells(cells, start, end) + padding });
    }
    chord = { text, symbol };
    start = end;
  }
  segments.push({ chord, text: sliceCells(cells, start) });
  return segments;
}
