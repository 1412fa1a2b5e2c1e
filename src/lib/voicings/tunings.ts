import { spellPitchClass } from "@/lib/chords";

/** The MIDI note number of each open string, in diagram order: E A D G B e, or G C E A. */
export type Tuning = readonly number[];

export const GUITAR_TUNING_IDS = [
  "standard",
  "dropD",
  "halfStepDown",
  "dadgad",
  "openG",
  "openD",
] as const;
export const UKULELE_TUNING_IDS = ["standard", "lowG", "d", "baritone"] as const;

export type GuitarTuningId = (typeof GUITAR_TUNING_IDS)[number];
export type UkuleleTuningId = (typeof UKULELE_TUNING_IDS)[number];

export const GUITAR_TUNINGS: Record<GuitarTuningId, Tuning> = {
  standard: [40, 45, 50, 55, 59, 64],
  dropD: [38, 45, 50, 55, 59, 64],
  halfStepDown: [39, 44, 49, 54, 58, 63],
  dadgad: [38, 45, 50, 55, 57, 62],
  openG: [38, 43, 50, 55, 59, 62],
  openD: [38, 45, 50, 54, 57, 62],
};

export const UKULELE_TUNINGS: Record<UkuleleTuningId, Tuning> = {
  standard: [67, 60, 64, 69],
  lowG: [55, 60, 64, 69],
  d: [69, 62, 66, 71],
  baritone: [50, 55, 59, 64],
};

export const STANDARD_TUNINGS = {
  guitar: GUITAR_TUNINGS.standard,
  ukulele: UKULELE_TUNINGS.standard,
};

/** Uses flats if the first string has an accidental (Eb Ab Db Gb Bb Eb), else sharps (D A D F# A D). */
export function listStringNames(tuning: Tuning): string[] {
  const sharpNames = tuning.map((midiNote) => spellPitchClass(midiNote, "sharp"));
  if (!sharpNames[0]?.endsWith("#")) return sharpNames;
  return tuning.map((midiNote) => spellPitchClass(midiNote, "flat"));
}
