import type { Chord, ChordTone } from "@/lib/chords";

import type { Tuning } from "./tunings";

export const INSTRUMENTS = ["guitar", "piano", "ukulele"] as const;
export const MIN_VARIATION_COUNT = 3;
export const MAX_VARIATION_COUNT = 8;

export type Instrument = (typeof INSTRUMENTS)[number];
export type FrettedInstrument = Exclude<Instrument, "piano">;

export interface Barre {
  fret: number;
  finger: number;
  /** Inclusive indexes into `frets`. */
  firstStringIndex: number;
  lastStringIndex: number;
}

export interface Fingering {
  /** The absolute fret of each string: 0 is open and -1 is muted. */
  frets: number[];
  /** 1 (index) to 4 (little finger) for each string, or 0 for none. */
  fingers: number[];
}

export interface FrettedVoicing extends Fingering {
  /** The first fret of the diagram; 1 when it starts at the nut. */
  baseFret: number;
  barres: Barre[];
  omittedTones: ChordTone[];
}

export type Hand = "left" | "right";

export type PianoVoicingKind =
  | "rootPosition"
  | "firstInversion"
  | "secondInversion"
  | "thirdInversion"
  | "fourthInversion"
  | "otherInversion"
  | "twoHands";

export interface PianoVoicing {
  /** Ascending MIDI note numbers. */
  keys: number[];
  /** 1 (thumb) to 5 for each key. */
  fingers: number[];
  hands: Hand[];
  kind: PianoVoicingKind;
  omittedTones: ChordTone[];
}

export type Voicing = FrettedVoicing | PianoVoicing;

/** The content of a ChordPro `{define}` directive. */
export interface VoicingDefinition {
  /** Absolute frets, with -1 for muted. */
  frets?: readonly number[] | null;
  fingers?: readonly number[] | null;
  /** Semitones above the root. */
  keys?: readonly number[] | null;
}

export interface FrettedQuery {
  chord: Chord;
  instrument: FrettedInstrument;
  tuning: Tuning;
}

interface FrettedChordShape extends FrettedQuery {
  name: string;
  variations: FrettedVoicing[];
}

interface PianoChordShape {
  name: string;
  chord: Chord;
  instrument: "piano";
  variations: PianoVoicing[];
}

export type ChordShape = FrettedChordShape | PianoChordShape;
