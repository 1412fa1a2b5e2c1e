import { countStrings, INDEX_FINGER, isBarre, type Placement } from "./placements";

const LITTLE_FINGER = 4;

const FINGER_COST = 0.3;
const LITTLE_FINGER_COST = 0.1;
const UNUSED_INDEX_COST = 0.2;
const BARRE_COST_PER_STRING = 0.28;
const UPPER_FINGER_BARRE_COST = 0.8;
const COMPRESSION_COST_PER_FRET = 0.15;
const INDEX_STRETCH_COST = 1;
const LITTLE_FINGER_STRETCH_COST = 1.5;
const RING_FINGER_STRETCH_COST = 3;
const REACH_COST_PER_STRING = 0.8;
/** Strings that a finger reaches at no cost, beyond one string for each finger of distance. */
const TREBLE_REACH_STRING_COUNT = 3;
const BASS_REACH_STRING_COUNT = 1;

/** One finger a fret costs nothing; two frets more than that is unplayable. */
function getStretchCost(lower: Placement, upper: Placement): number {
  const excessFretCount = upper.fret - lower.fret - (upper.finger - lower.finger);
  if (excessFretCount <= 0) return -excessFretCount * COMPRESSION_COST_PER_FRET;
  if (excessFretCount > 1) return Infinity;
  if (lower.finger === INDEX_FINGER) return INDEX_STRETCH_COST;
  return upper.finger === LITTLE_FINGER ? LITTLE_FINGER_STRETCH_COST : RING_FINGER_STRETCH_COST;
}

/** Fingers 2 to 4 separate little across the neck, and less toward the bass than the treble. */
function getReachCost(lower: Placement, upper: Placement): number {
  if (lower.finger === INDEX_FINGER && upper.finger !== LITTLE_FINGER) return 0;
  const fingerDistance = upper.finger - lower.finger;
  const trebleLimit = fingerDistance + TREBLE_REACH_STRING_COUNT;
  const bassLimit = fingerDistance + (upper.finger === LITTLE_FINGER ? 0 : BASS_REACH_STRING_COUNT);
  const stringDistance = upper.firstStringIndex - lower.firstStringIndex;
  const excessStringCount = Math.max(0, stringDistance - trebleLimit, -stringDistance - bassLimit);
  return excessStringCount * REACH_COST_PER_STRING;
}

function getPlacementCost(placement: Placement): number {
  const fingerCost = FINGER_COST + (placement.finger === LITTLE_FINGER ? LITTLE_FINGER_COST : 0);
  if (!isBarre(placement)) return fingerCost;
  const upperFingerCost = placement.finger === INDEX_FINGER ? 0 : UPPER_FINGER_BARRE_COST;
  return fingerCost + upperFingerCost + countStrings(placement) * BARRE_COST_PER_STRING;
}

/** The effort of holding `placements`, given in finger order. Infinity means unplayable. */
export function getHandCost(placements: Placement[]): number {
  let cost = 0;
  let previous: Placement | undefined;
  for (const placement of placements) {
    cost += getPlacementCost(placement);
    cost += previous
      ? getStretchCost(previous, placement) + getReachCost(previous, placement)
      : (placement.finger - INDEX_FINGER) * UNUSED_INDEX_COST;
    previous = placement;
  }
  return cost;
}
