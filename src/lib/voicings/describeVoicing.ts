import { type Chord, spellPitchClass, toPitchClass } from "@/lib/chords";

import { getLowestFret, isOpenPosition, listPitches, MUTED } from "./fretted/frets";
import { INDEX_FINGER } from "./fretted/placements";
import { findChordNote } from "./tones";
import type { ChordShape, FrettedQuery, FrettedVoicing, PianoVoicing, Voicing } from "./types";

export interface SoundingNote {
  midiNote: number;
  /** Spelled as in the chord: E# in F#maj7. */
  note: string;
  isRoot: boolean;
}

interface FrettedCaption {
  kind: "openPosition" | "barre" | "position";
  /** The lowest pressed fret, or 0 if none is pressed. */
  fret: number;
}

function describeNote(chord: Chord, midiNote: number): SoundingNote {
  // A song's own definition may sound a note outside the chord.
  const note = findChordNote(chord, midiNote)?.note ?? spellPitchClass(midiNote, "sharp");
  return { midiNote, note, isRoot: toPitchClass(midiNote) === chord.root.pitchClass };
}

/** The note of each string, or null where it is muted. */
export function listStringNotes(
  { chord, tuning }: FrettedQuery,
  voicing: FrettedVoicing,
): (SoundingNote | null)[] {
  return tuning.map((openPitch, stringIndex) => {
    const fret = voicing.frets[stringIndex] ?? MUTED;
    return fret === MUTED ? null : describeNote(chord, openPitch + fret);
  });
}

/** The note of each of `voicing.keys`. */
export function listKeyNotes({ chord }: ChordShape, voicing: PianoVoicing): SoundingNote[] {
  return voicing.keys.map((key) => describeNote(chord, key));
}

/** The MIDI note numbers of a variation of `shape`, in strum order or ascending on piano. */
export function listMidiNotes(shape: ChordShape, voicing: Voicing): number[] {
  if ("keys" in voicing) return voicing.keys;
  if (shape.instrument === "piano")
    throw new TypeError("voicing has frets, but shape.instrument is piano");
  return listPitches(voicing.frets, shape.tuning);
}

/** The frets or keys, which identify a voicing for one chord, instrument and tuning. */
export function listPositions(voicing: Voicing): number[] {
  return "keys" in voicing ? voicing.keys : voicing.frets;
}

export function hasPositions(voicing: Voicing, positions: number[]): boolean {
  return listPositions(voicing).join() === positions.join();
}

export function getFrettedCaption({ frets, barres }: FrettedVoicing): FrettedCaption {
  const fret = getLowestFret(frets);
  if (isOpenPosition(frets)) return { kind: "openPosition", fret };
  const hasIndexBarre = barres.some((barre) => barre.finger === INDEX_FINGER);
  return { kind: hasIndexBarre ? "barre" : "position", fret };
}
