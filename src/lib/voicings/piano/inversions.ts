import { type Chord, type ChordTone, hasThird, type SpelledNote, toPitchClass } from "@/lib/chords";
import type { PianoVoicingKind } from "@/lib/voicings/types";

import { isComfortableForRightHand, MAX_KEYS_PER_HAND } from "./pianoFingers";

/** A3. The right thumb stays within the octave above it, around middle C. */
const LOWEST_THUMB_KEY = 57;

const INVERSION_KINDS: PianoVoicingKind[] = [
  "rootPosition",
  "firstInversion",
  "secondInversion",
  "thirdInversion",
  "fourthInversion",
];

/** The tones in the order in which inversions put them lowest. An added fourth counts as an 11th. */
export function listTonesInInversionOrder({ tones }: Chord): ChordTone[] {
  const addedTones = tones.filter(({ degree }) => degree === "fourth" && hasThird(tones));
  return [...tones.filter((tone) => !addedTones.includes(tone)), ...addedTones];
}

export function getInversionKind(chord: Chord, lowestKey: number): PianoVoicingKind {
  const index = listTonesInInversionOrder(chord).findIndex(
    (tone) => tone.pitchClass === toPitchClass(lowestKey),
  );
  return INVERSION_KINDS[index] ?? "otherInversion";
}

export function getThumbKey(note: SpelledNote): number {
  return LOWEST_THUMB_KEY + toPitchClass(note.pitchClass - LOWEST_THUMB_KEY);
}

/** Ascending keys for `notes` within the octave that starts at `lowestKey`. */
export function stackNotes(notes: SpelledNote[], lowestKey: number): number[] {
  return notes
    .map((note) => lowestKey + toPitchClass(note.pitchClass - lowestKey))
    .sort((first, second) => first - second);
}

/** Drops optional tones, the fifth before the ninth, until the hand is comfortable. */
function buildInversion(tones: ChordTone[], lowestTone: ChordTone): number[] {
  let keys = stackNotes(tones, getThumbKey(lowestTone));
  for (const tone of tones) {
    if (isComfortableForRightHand(keys)) break;
    if (!tone.isOptional || tone === lowestTone) continue;
    keys = keys.filter((key) => toPitchClass(key) !== tone.pitchClass);
  }
  return keys;
}

/** Right-hand keys in close position with each of `tones` lowest, where five fingers suffice. */
export function listInversions(tones: ChordTone[]): number[][] {
  return tones
    .map((lowestTone) => buildInversion(tones, lowestTone))
    .filter((keys) => keys.length <= MAX_KEYS_PER_HAND);
}
