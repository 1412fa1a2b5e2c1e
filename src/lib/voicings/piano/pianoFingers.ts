export const MAX_KEYS_PER_HAND = 5;

const WHOLE_TONE = 2;
const MINOR_THIRD = 3;
const MAJOR_THIRD = 4;
const PERFECT_FOURTH = 5;

/** Semitones between adjacent `keys`, from the little finger's side to the thumb's. */
function listGaps(keys: number[]): number[] {
  return keys
    .slice(1)
    .map((key, index) => key - (keys[index] ?? key))
    .reverse();
}

function assignThreeFingers([outerGap = 0]: number[]): number[] {
  if (outerGap <= WHOLE_TONE) return [1, 4, 5];
  return outerGap <= MAJOR_THIRD ? [1, 3, 5] : [1, 2, 5];
}

function assignFourFingers([outerGap = 0, middleGap = 0, thumbGap = 0]: number[]): number[] {
  if (outerGap + middleGap <= MAJOR_THIRD) return [1, 3, 4, 5];
  const isMiddleGapWide =
    middleGap > outerGap && (middleGap > MAJOR_THIRD || thumbGap <= WHOLE_TONE);
  return outerGap <= WHOLE_TONE || isMiddleGapWide ? [1, 2, 4, 5] : [1, 2, 3, 5];
}

/** Fingers for one to five ascending `keys` within an octave: C E G is 1 3 5, E G C is 1 2 5. */
export function assignRightHandFingers(keys: number[]): number[] {
  const gaps = listGaps(keys);
  switch (keys.length) {
    case 0:
      return [];
    case 1:
      return [5];
    case 2:
      return gaps.every((gap) => gap <= PERFECT_FOURTH) ? [1, 4] : [1, 5];
    case 3:
      return assignThreeFingers(gaps);
    case 4:
      return assignFourFingers(gaps);
    default:
      return [1, 2, 3, 4, 5];
  }
}

export function assignLeftHandFingers(keys: number[]): number[] {
  const mirroredKeys = keys.map((key) => -key).reverse();
  return assignRightHandFingers(mirroredKeys).reverse();
}

/** With all five fingers down, only the thumb can separate widely from its neighbor. */
export function isComfortableForRightHand(keys: number[]): boolean {
  if (keys.length !== MAX_KEYS_PER_HAND) return keys.length < MAX_KEYS_PER_HAND;
  const [littleGap = 0, ringGap = 0, middleGap = 0] = listGaps(keys);
  return littleGap <= MAJOR_THIRD && ringGap <= MINOR_THIRD && middleGap <= MAJOR_THIRD;
}
