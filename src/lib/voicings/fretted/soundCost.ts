import { type Chord, type ChordTone, toPitchClass } from "@/lib/chords";
import { hasNonChordBass, isAvoidedTone, isPowerChord } from "@/lib/voicings/tones";
import type { FrettedQuery } from "@/lib/voicings/types";

import { listPitches, MUTED } from "./frets";

const OMITTED_OPTIONAL_TONE_COST = 0.5;
const OMITTED_REQUIRED_TONE_COST = 1;
const AVOIDED_TONE_COST = 1;
const DOUBLED_NON_CHORD_BASS_COST = 0.7;
const UNISON_COST = 0.8;
const DESCENDING_INTERVAL_COST = 2;
const NO_TREBLE_COST = 1.5;
const TREBLE_STRING_COUNT = 2;
const SEMITONE_COST = 1;
const LOW_SECOND_COST = 2;
const WIDE_INTERVAL_COST = 1.5;
/** C3. A second that starts below it sounds indistinct. */
const LOW_INTERVAL_LIMIT_PITCH = 48;
const MAJOR_SECOND_SEMITONES = 2;
const MAJOR_TENTH_SEMITONES = 16;

function getToneCost(tone: ChordTone, chord: Chord, isSounding: boolean): number {
  if (isAvoidedTone(tone, chord)) return isSounding ? AVOIDED_TONE_COST : 0;
  if (isSounding) return 0;
  return tone.isOptional ? OMITTED_OPTIONAL_TONE_COST : OMITTED_REQUIRED_TONE_COST;
}

/** A slash note outside the chord changes the harmony if an upper string repeats it. */
function getBassDoublingCost(chord: Chord, [bass, ...upperPitchClasses]: number[]): number {
  const isDoubled =
    hasNonChordBass(chord) && upperPitchClasses.some((pitchClass) => pitchClass === bass);
  return isDoubled ? DOUBLED_NON_CHORD_BASS_COST : 0;
}

function getIntervalCost(pitch: number, nextPitch: number): number {
  const semitones = nextPitch - pitch;
  if (semitones < 0) return DESCENDING_INTERVAL_COST;
  if (semitones > MAJOR_TENTH_SEMITONES) return WIDE_INTERVAL_COST;
  if (semitones === 0) return UNISON_COST;
  const isSecond = semitones <= MAJOR_SECOND_SEMITONES;
  if (isSecond && pitch < LOW_INTERVAL_LIMIT_PITCH) return LOW_SECOND_COST;
  return semitones === 1 ? SEMITONE_COST : 0;
}

function getSpacingCost(pitches: number[]): number {
  let cost = 0;
  let previousPitch: number | undefined;
  for (const pitch of pitches) {
    if (previousPitch !== undefined) cost += getIntervalCost(previousPitch, pitch);
    previousPitch = pitch;
  }
  return cost;
}

function getRegisterCost(chord: Chord, frets: number[]): number {
  const hasTreble = frets.slice(-TREBLE_STRING_COUNT).some((fret) => fret !== MUTED);
  return hasTreble || isPowerChord(chord) ? 0 : NO_TREBLE_COST;
}

/** How far `frets` is from a complete, evenly spaced voicing of the chord. */
export function getSoundCost(frets: number[], { chord, instrument, tuning }: FrettedQuery): number {
  const pitches = listPitches(frets, tuning);
  const pitchClasses = pitches.map(toPitchClass);
  let cost = 0;
  for (const tone of chord.tones) {
    cost += getToneCost(tone, chord, pitchClasses.includes(tone.pitchClass));
  }
  // A ukulele has no bass register, and unisons are part of its ordinary shapes.
  if (instrument === "ukulele") return cost;
  return (
    cost +
    getSpacingCost(pitches) +
    getRegisterCost(chord, frets) +
    getBassDoublingCost(chord, pitchClasses)
  );
}
