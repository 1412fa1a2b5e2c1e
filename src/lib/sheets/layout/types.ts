import type { PositionedChord, Segment } from "@/lib/sheets/types";

interface BaseRow {
  isChorus: boolean;
}

interface BlankRow extends BaseRow {
  kind: "blank";
}

interface TextRow extends BaseRow {
  kind: "heading" | "comment";
  text: string;
}

/** A chord line and the lyric line below it. One of the two may be empty. */
export interface PlainPairRow extends BaseRow {
  kind: "pair";
  chords: PositionedChord[];
  /** With the row's indentation, and the padding that keeps chords apart. */
  lyrics: string;
  direction: "ltr" | "rtl";
  /** False if the lyrics need a fallback font, where `column` does not locate a glyph. */
  isMonospace: boolean;
}

export interface PairRow extends PlainPairRow {
  /** The same row in reading order, for a renderer that stacks each chord on its own text. */
  segments: Segment[];
}

/** One system of a staff. */
export interface TabRow extends BaseRow {
  kind: "tab";
  /** The chord line above the system; may be empty. */
  chords: PositionedChord[];
  /** The strings, then any lyrics or beat marks below them. */
  lines: string[];
}

/** A list item on screen, and a block that a page break must not split in print. */
export type SheetRow = BlankRow | TextRow | PairRow | TabRow;

/** A row without segments, which plain text does not need. */
export type PlainRow = BlankRow | TextRow | PlainPairRow | TabRow;
