import { Note } from "tonal";

export type Spelling = "sharp" | "flat";

export interface SpelledNote {
  /** An English letter with ASCII accidentals, such as "F#". */
  note: string;
  pitchClass: number;
}

export const SEMITONES_PER_OCTAVE = 12;

const NOTE_NAMES = {
  sharp: ["C", "C#", "D", "D#", "E", "F", "F#", "G", "G#", "A", "A#", "B"],
  flat: ["C", "Db", "D", "Eb", "E", "F", "Gb", "G", "Ab", "A", "Bb", "B"],
};

const NOTE_NAME_PATTERN = /^(?:[A-Ha-h](?:[#♯＃]{1,2}|[b♭]{1,2})?|[ACDFGacdfg]is)$/;

/** Reduces a MIDI note number or a signed semitone count to 0..11. */
export function toPitchClass(semitones: number): number {
  return ((semitones % SEMITONES_PER_OCTAVE) + SEMITONES_PER_OCTAVE) % SEMITONES_PER_OCTAVE;
}

/** Reads "f♯" and "Fis" as F#, and "H" as B. Returns null if `noteName` is not a note. */
export function parseNote(noteName: string): SpelledNote | null {
  if (!NOTE_NAME_PATTERN.test(noteName)) return null;
  const letter = noteName.charAt(0).toUpperCase().replace("H", "B");
  const accidentals = noteName
    .slice(1)
    .replace(/[♯＃]|is/g, "#")
    .replace(/♭/g, "b");
  const note = letter + accidentals;
  return { note, pitchClass: Note.get(note).chroma };
}

/** `getPitchClass("Bb")` is 10. Returns null if `noteName` is not a note. */
export function getPitchClass(noteName: string): number | null {
  return parseNote(noteName)?.pitchClass ?? null;
}

/** `spellPitchClass(10, "flat")` is "Bb". Any integer is reduced modulo 12. */
export function spellPitchClass(pitchClass: number, spelling: Spelling): string {
  return NOTE_NAMES[spelling][toPitchClass(pitchClass)] ?? "";
}
