import { Interval, Note } from "tonal";

import { type SpelledNote, toPitchClass } from "./pitchClasses";

const INTERVAL_NAMES = {
  root: "1P",
  second: "2M",
  minorThird: "3m",
  third: "3M",
  fourth: "4P",
  flatFifth: "5d",
  fifth: "5P",
  sharpFifth: "5A",
  flatSixth: "6m",
  sixth: "6M",
  diminishedSeventh: "7d",
  seventh: "7m",
  majorSeventh: "7M",
  flatNinth: "9m",
  ninth: "9M",
  sharpNinth: "9A",
  eleventh: "11P",
  sharpEleventh: "11A",
  flatThirteenth: "13m",
  thirteenth: "13M",
};

const DEGREE_ORDER = Object.keys(INTERVAL_NAMES);

export type Degree = keyof typeof INTERVAL_NAMES;

export interface ChordTone extends SpelledNote {
  /** Semitones above the root, 0..11. */
  interval: number;
  degree: Degree;
  /** Whether a voicing may omit the tone and still be this chord. */
  isOptional: boolean;
}

export function compareDegrees(first: Degree, second: Degree): number {
  return DEGREE_ORDER.indexOf(first) - DEGREE_ORDER.indexOf(second);
}

export function hasThird(tones: readonly ChordTone[]): boolean {
  return tones.some(({ degree }) => degree === "third" || degree === "minorThird");
}

export function createTone(root: SpelledNote, degree: Degree, isOptional: boolean): ChordTone {
  const intervalName = INTERVAL_NAMES[degree];
  const interval = Interval.get(intervalName).chroma;
  return {
    note: Note.transpose(root.note, intervalName),
    pitchClass: toPitchClass(root.pitchClass + interval),
    interval,
    degree,
    isOptional,
  };
}
