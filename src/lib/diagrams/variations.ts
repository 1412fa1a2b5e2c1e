import {
  listKeyNotes,
  listMidiNotes,
  listStringNotes,
  type ChordShape,
  type FrettedVoicing,
  type Hand,
  type PianoVoicing,
  type SoundingNote,
  type Tuning,
} from "@/lib/voicings";

export interface FrettedVariation {
  kind: "fretted";
  voicing: FrettedVoicing;
  midiNotes: number[];
  tuning: Tuning;
  /** Null for a muted string. */
  stringNotes: (SoundingNote | null)[];
}

export interface PressedKey extends SoundingNote {
  finger: number;
  hand: Hand;
}

export interface PianoVariation {
  kind: "piano";
  voicing: PianoVoicing;
  midiNotes: number[];
  pressedKeys: PressedKey[];
}

/** A voicing with all that is needed to draw, describe and sound it. */
export type Variation = FrettedVariation | PianoVariation;

export function listVariations(shape: ChordShape): Variation[] {
  if (shape.instrument === "piano") {
    return shape.variations.map((voicing) => ({
      kind: "piano",
      voicing,
      midiNotes: voicing.keys,
      pressedKeys: listKeyNotes(shape, voicing).map((note, index) => ({
        ...note,
        finger: voicing.fingers[index] ?? 0,
        hand: voicing.hands[index] ?? "right",
      })),
    }));
  }
  return shape.variations.map((voicing) => ({
    kind: "fretted",
    voicing,
    midiNotes: listMidiNotes(shape, voicing),
    tuning: shape.tuning,
    stringNotes: listStringNotes(shape, voicing),
  }));
}
