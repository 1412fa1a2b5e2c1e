import type { Barre, Fingering } from "@/lib/voicings/types";

import { OPEN } from "./frets";

/** The strings that one finger holds at one fret. It is a barre if it covers several. */
export type Placement = Barre;

export const INDEX_FINGER = 1;
export const FINGERS = [1, 2, 3, 4];

export function countStrings(placement: Placement): number {
  return placement.lastStringIndex - placement.firstStringIndex + 1;
}

export function isBarre(placement: Placement): boolean {
  return countStrings(placement) > 1;
}

/** One placement for each finger in use, in finger order. */
export function listPlacements({ frets, fingers }: Fingering): Placement[] {
  return FINGERS.filter((finger) => fingers.includes(finger)).map((finger) => {
    const firstStringIndex = fingers.indexOf(finger);
    const lastStringIndex = fingers.lastIndexOf(finger);
    return { fret: frets[firstStringIndex] ?? OPEN, finger, firstStringIndex, lastStringIndex };
  });
}

/** Whether `placement` crosses no muted, open or lower-fretted string. */
export function isUnobstructed(placement: Placement, frets: number[]): boolean {
  const coveredFrets = frets.slice(placement.firstStringIndex, placement.lastStringIndex + 1);
  return coveredFrets.every((fret) => fret >= placement.fret);
}
