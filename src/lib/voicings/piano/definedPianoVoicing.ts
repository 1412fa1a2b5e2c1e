import { type Chord, SEMITONES_PER_OCTAVE } from "@/lib/chords";
import type { PianoVoicing, VoicingDefinition } from "@/lib/voicings/types";

import { getThumbKey } from "./inversions";
import { MAX_KEYS_PER_HAND } from "./pianoFingers";
import { createPianoVoicing } from "./pianoVoicings";

const MAX_INTERVAL_SEMITONES = 36;

function isValidInterval(interval: number): boolean {
  return Number.isInteger(interval) && Math.abs(interval) <= MAX_INTERVAL_SEMITONES;
}

function fitsOneHand(keys: number[]): boolean {
  const lowestKey = Math.min(...keys);
  return (
    keys.length <= MAX_KEYS_PER_HAND && keys.every((key) => key - lowestKey <= SEMITONES_PER_OCTAVE)
  );
}

/** Returns null if `definition` has no keys, or two hands cannot hold them. */
export function buildDefinedPianoVoicing(
  chord: Chord,
  definition: VoicingDefinition,
): PianoVoicing | null {
  const intervals = [...new Set(definition.keys)];
  if (!intervals.every(isValidInterval)) return null;
  const rootKey = getThumbKey(chord.root);
  const keys = intervals
    .map((interval) => rootKey + interval)
    .sort((first, second) => first - second);
  const splitIndex = keys.findIndex(
    (_, index) => fitsOneHand(keys.slice(0, index)) && fitsOneHand(keys.slice(index)),
  );
  if (splitIndex < 0) return null;
  return createPianoVoicing(chord, keys.slice(0, splitIndex), keys.slice(splitIndex));
}
