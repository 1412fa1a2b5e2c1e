import type { Tuning } from "@/lib/voicings/tunings";

export const MUTED = -1;
export const OPEN = 0;
export const LAST_OPEN_POSITION_FRET = 4;

/** The lowest pressed fret, or 0 if none is pressed. */
export function getLowestFret(frets: number[]): number {
  let lowestFret = getHighestFret(frets);
  for (const fret of frets) {
    if (fret > OPEN && fret < lowestFret) lowestFret = fret;
  }
  return lowestFret;
}

/** The highest pressed fret, or 0 if none is pressed. */
export function getHighestFret(frets: number[]): number {
  return Math.max(OPEN, ...frets);
}

export function getFretSpan(frets: number[]): number {
  return getHighestFret(frets) - getLowestFret(frets);
}

export function isOpenPosition(frets: number[]): boolean {
  return frets.includes(OPEN) && getHighestFret(frets) <= LAST_OPEN_POSITION_FRET;
}

/** The MIDI note number of each sounding string, in string order. */
export function listPitches(frets: number[], tuning: Tuning): number[] {
  const pitches: number[] = [];
  tuning.forEach((openPitch, stringIndex) => {
    const fret = frets[stringIndex] ?? MUTED;
    if (fret !== MUTED) pitches.push(openPitch + fret);
  });
  return pitches;
}
