import { SEMITONES_PER_OCTAVE, toPitchClass } from "@/lib/chords";

import type { Point } from "./drawing";

const WHITE_KEYS_PER_OCTAVE = 7;

/** Each pitch class's center in white-key widths from C. Black keys lean away from their group's middle. */
const KEY_CENTERS = [0.5, 0.903, 1.5, 2.097, 2.5, 3.5, 3.854, 4.5, 5, 5.5, 6.146, 6.5];
const BLACK_PITCH_CLASSES = [1, 3, 6, 8, 10];
/** C and F. A keyboard cut just below one of them shows only whole groups of black keys. */
const GROUP_START_PITCH_CLASSES = [0, 5];
/** From C to the E above the next C. Groups of two and of three black keys then both show. */
const MIN_KEY_COUNT = 17;

/** A piano's white keys are 23.5 by 150 mm, and its black keys 13.7 by 95 mm. */
const WHITE_KEY_ASPECT_RATIO = 150 / 23.5;
const BLACK_KEY_SCALE = { width: 13.7 / 23.5, height: 95 / 150 };

/** `x` is the key's center line and `y` its top. */
export interface KeyGeometry extends Point {
  midiNote: number;
  isBlack: boolean;
  width: number;
  height: number;
}

export interface KeyboardGeometry {
  keys: KeyGeometry[];
  whiteKeyWidth: number;
  top: number;
  bottom: number;
}

function isGroupStart(midiNote: number): boolean {
  return GROUP_START_PITCH_CLASSES.includes(toPitchClass(midiNote));
}

function isBlackKey(midiNote: number): boolean {
  return BLACK_PITCH_CLASSES.includes(toPitchClass(midiNote));
}

function getKeyCenter(midiNote: number): number {
  const octave = Math.floor(midiNote / SEMITONES_PER_OCTAVE);
  return octave * WHITE_KEYS_PER_OCTAVE + (KEY_CENTERS[toPitchClass(midiNote)] ?? 0);
}

function findKeyRange(pressedKeys: number[]): { firstKey: number; keyCount: number } {
  let firstKey = Math.min(...pressedKeys);
  while (!isGroupStart(firstKey)) {
    firstKey -= 1;
  }
  let keyCount = Math.max(Math.max(...pressedKeys) - firstKey + 1, MIN_KEY_COUNT);
  while (!isGroupStart(firstKey + keyCount)) {
    keyCount += 1;
  }
  return { firstKey, keyCount };
}

/** Fits a keyboard around `pressedKeys` into `area`. Keys too long for it are cut at the back. */
export function computeKeyboardGeometry(
  pressedKeys: number[],
  area: Point & { width: number; height: number },
): KeyboardGeometry {
  const { firstKey, keyCount } = findKeyRange(pressedKeys);
  const midiNotes = Array.from({ length: keyCount }, (_, index) => firstKey + index);
  const whiteKeyWidth = area.width / midiNotes.filter((midiNote) => !isBlackKey(midiNote)).length;
  const whiteKeyHeight = Math.min(area.height, whiteKeyWidth * WHITE_KEY_ASPECT_RATIO);
  const top = area.y + (area.height - whiteKeyHeight) / 2;

  const keys = midiNotes.map((midiNote) => {
    const isBlack = isBlackKey(midiNote);
    return {
      midiNote,
      isBlack,
      x: area.x + (getKeyCenter(midiNote) - getKeyCenter(firstKey) + 0.5) * whiteKeyWidth,
      y: top,
      width: whiteKeyWidth * (isBlack ? BLACK_KEY_SCALE.width : 1),
      height: whiteKeyHeight * (isBlack ? BLACK_KEY_SCALE.height : 1),
    };
  });
  return { keys, whiteKeyWidth, top, bottom: top + whiteKeyHeight };
}
