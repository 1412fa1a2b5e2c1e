import {
  type Chord,
  type ChordTone,
  SEMITONES_PER_OCTAVE,
  type SpelledNote,
  toPitchClass,
} from "@/lib/chords";
import { isAvoidedTone, isExtendedChord, listOmittedTones } from "@/lib/voicings/tones";
import { MAX_VARIATION_COUNT, MIN_VARIATION_COUNT, type PianoVoicing } from "@/lib/voicings/types";

import {
  getInversionKind,
  listInversions,
  listTonesInInversionOrder,
  stackNotes,
} from "./inversions";
import { assignLeftHandFingers, assignRightHandFingers, MAX_KEYS_PER_HAND } from "./pianoFingers";

/** B3, the key below middle C. */
const HIGHEST_LEFT_HAND_KEY = 59;
const MIN_HAND_DISTANCE_SEMITONES = 3;
const TWO_HAND_VOICING_COUNT = 2;

/** `leftKeys` is empty for a one-hand voicing. Both lists ascend. */
export function createPianoVoicing(
  chord: Chord,
  leftKeys: number[],
  rightKeys: number[],
): PianoVoicing {
  const keys = [...leftKeys, ...rightKeys];
  return {
    keys,
    fingers: [...assignLeftHandFingers(leftKeys), ...assignRightHandFingers(rightKeys)],
    hands: keys.map((_, index) => (index < leftKeys.length ? "left" : "right")),
    kind: leftKeys.length > 0 ? "twoHands" : getInversionKind(chord, Math.min(...keys)),
    omittedTones: listOmittedTones(chord, keys),
  };
}

/** Shifts `leftKeys` by octaves to just below `rightKeys`. */
function combineHands(chord: Chord, leftKeys: number[], rightKeys: number[]): PianoVoicing {
  const maxKey = Math.min(
    HIGHEST_LEFT_HAND_KEY,
    Math.min(...rightKeys) - MIN_HAND_DISTANCE_SEMITONES,
  );
  const octaveShift = Math.floor((maxKey - Math.max(...leftKeys)) / SEMITONES_PER_OCTAVE);
  const shiftedKeys = leftKeys.map((key) => key + octaveShift * SEMITONES_PER_OCTAVE);
  return createPianoVoicing(chord, shiftedKeys, rightKeys);
}

function listOneHandVoicings(chord: Chord, tones: ChordTone[]): PianoVoicing[] {
  const { bass } = chord;
  const voicings = listInversions(tones).map((keys) => createPianoVoicing(chord, [], keys));
  if (!bass) return voicings.filter(({ kind }) => kind !== "otherInversion");
  return voicings.filter(({ keys }) => toPitchClass(Math.min(...keys)) === bass.pitchClass);
}

/** In an extended chord the right hand omits the bass, and the fifth if five tones remain. */
function listUpperTones(chord: Chord, tones: ChordTone[], bass: SpelledNote): ChordTone[] {
  if (!isExtendedChord(chord)) return tones;
  const upperTones = tones.filter((tone) => tone.pitchClass !== bass.pitchClass);
  if (upperTones.length < MAX_KEYS_PER_HAND) return upperTones;
  return upperTones.filter((tone) => tone.degree !== "fifth");
}

/** The bass under each right-hand inversion. A power chord also gets the bass in octaves. */
function listTwoHandVoicings(chord: Chord, tones: ChordTone[]): PianoVoicing[] {
  const bass = chord.bass ?? chord.root;
  const upperTones = listUpperTones(chord, tones, bass);
  const requiredTones = upperTones.filter((tone) => !tone.isOptional);
  // Required tones beyond the right hand's five fingers join the bass.
  const overflowTones = requiredTones.slice(0, -MAX_KEYS_PER_HAND);
  const leftKeys = stackNotes(
    [bass, ...overflowTones].slice(0, MAX_KEYS_PER_HAND),
    bass.pitchClass,
  );
  const inversions = listInversions(upperTones.filter((tone) => !overflowTones.includes(tone)));
  const voicings = inversions.map((rightKeys) => combineHands(chord, leftKeys, rightKeys));
  if (voicings.length >= MIN_VARIATION_COUNT) return voicings;
  const octaveKeys = [bass.pitchClass, bass.pitchClass + SEMITONES_PER_OCTAVE];
  return [
    ...voicings,
    ...inversions.map((rightKeys) => combineHands(chord, octaveKeys, rightKeys)),
  ];
}

/** Root position, each inversion, then two hands. A slash chord keeps its bass lowest in all. */
export function listPianoVoicings(chord: Chord): PianoVoicing[] {
  const tones = listTonesInInversionOrder(chord).filter((tone) => !isAvoidedTone(tone, chord));
  const oneHandVoicings = listOneHandVoicings(chord, tones);
  const voicings = [...oneHandVoicings, ...listTwoHandVoicings(chord, tones)];
  const hasInversions = oneHandVoicings.length > 1;
  const count = hasInversions ? oneHandVoicings.length + TWO_HAND_VOICING_COUNT : voicings.length;
  return voicings.slice(0, Math.min(count, MAX_VARIATION_COUNT));
}
