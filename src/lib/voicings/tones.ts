import {
  type Chord,
  type ChordTone,
  type Degree,
  type SpelledNote,
  toPitchClass,
} from "@/lib/chords";

const POWER_CHORD_TONE_COUNT = 2;
const MIN_EXTENDED_TONE_COUNT = 5;

/** Optional degrees, and the extensions a semitone away from them. */
const DISSONANT_DEGREES: Partial<Record<Degree, Degree[]>> = {
  third: ["eleventh"],
  fifth: ["sharpEleventh", "flatThirteenth"],
};

export function isPowerChord(chord: Chord): boolean {
  return chord.tones.length === POWER_CHORD_TONE_COUNT;
}

export function isExtendedChord(chord: Chord): boolean {
  return chord.tones.length >= MIN_EXTENDED_TONE_COUNT;
}

export function hasNonChordBass({ bass, tones }: Chord): boolean {
  return bass !== null && tones.every((tone) => tone.pitchClass !== bass.pitchClass);
}

/** Whether players normally omit `tone`, as they do the third of a dominant eleventh. */
export function isAvoidedTone(tone: ChordTone, chord: Chord): boolean {
  if (!tone.isOptional) return false;
  const dissonantDegrees = DISSONANT_DEGREES[tone.degree] ?? [];
  return chord.tones.some(({ degree }) => dissonantDegrees.includes(degree));
}

/** The chord tone or slash note that `pitch` sounds, if any. */
export function findChordNote(chord: Chord, pitch: number): SpelledNote | undefined {
  const notes = chord.bass ? [chord.bass, ...chord.tones] : chord.tones;
  return notes.find((note) => note.pitchClass === toPitchClass(pitch));
}

export function listOmittedTones(chord: Chord, pitches: number[]): ChordTone[] {
  const pitchClasses = pitches.map(toPitchClass);
  return chord.tones.filter((tone) => !pitchClasses.includes(tone.pitchClass));
}
