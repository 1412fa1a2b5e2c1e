export interface SheetChord {
  /** The text to display, such as `(Hm)`. */
  text: string;
  /** The standard symbol for the diagram, such as `Bm`; null for `N.C.`, `x2`, `|` and remarks. */
  symbol: string | null;
}

export interface PositionedChord extends SheetChord {
  /** Zero-based monospace column of the first character. */
  column: number;
}

/** A chord and the lyric text from that chord up to the next one. */
export interface Segment {
  chord: SheetChord | null;
  text: string;
}

export interface TabStaff {
  /** The chord line above the staff. */
  chords: PositionedChord[];
  /** One line a string, with its name. */
  strings: string[];
  /** Lyrics or beat marks aligned below the staff, or an empty string. */
  caption: string;
}

export type LineContent =
  | { kind: "blank" }
  | { kind: "heading"; text: string }
  | { kind: "comment"; text: string }
  | { kind: "lyrics"; segments: Segment[] }
  | { kind: "chords"; chords: PositionedChord[] }
  | { kind: "tab"; staff: TabStaff };

export interface SheetLine {
  content: LineContent;
  isChorus: boolean;
}

export interface SheetMetadata {
  title: string | null;
  artist: string | null;
  /** The key of the written shapes in standard notation, such as `G` or `F#m`. */
  key: string | null;
  /** Fret number; 0 for no capo. */
  capo: number;
}

interface FretDefinition {
  symbol: string;
  /** Absolute frets, one a string, with -1 for muted. */
  frets: number[];
  /** 1..4, or 0 for none. */
  fingers?: number[];
}

interface KeyboardDefinition {
  symbol: string;
  /** Semitones above the chord's root, as ChordPro defines them. */
  keys: number[];
}

export type ChordDefinition = FretDefinition | KeyboardDefinition;

export interface Sheet {
  metadata: SheetMetadata;
  definitions: ChordDefinition[];
  lines: SheetLine[];
  hasTabs: boolean;
  /** Whether the sheet writes B as `H` and B flat as `B`. */
  isGermanNotation: boolean;
}
