import { parseChord } from "@/lib/chords";
import type { Fingering, FrettedQuery } from "@/lib/voicings/types";

import { assignFingers } from "./assignFingers";
import { type FamiliarShape, findFamiliarShape } from "./familiarShapes";
import { isOpenPosition } from "./frets";
import { getHandCost } from "./handCost";
import { getLayoutCost, getPositionCost } from "./neckCost";
import { listPlacements } from "./placements";
import { getSoundCost } from "./soundCost";

export interface Candidate extends Fingering {
  /** The cost of the shape at any position, however familiar. */
  shapeCost: number;
  /** The sort key: `shapeCost`, plus the position, minus the bonus. */
  cost: number;
  familiarShape: FamiliarShape | undefined;
}

/** Slash chords mostly connect open chords, so open position competes with the movable forms. */
const OPEN_SLASH_CHORD_BONUS = 3;
const SUBSTITUTE_SHAPE_BONUS = 2;

function getOpenPositionBonus(frets: number[], { chord, instrument }: FrettedQuery): number {
  return chord.bass && instrument === "guitar" && isOpenPosition(frets)
    ? OPEN_SLASH_CHORD_BONUS
    : 0;
}

/** A table entry with more or fewer tones than the chord, such as Am7/G for Am/G, is a substitute. */
function getFamiliarBonus(
  shape: FamiliarShape | undefined,
  { chord, tuning }: FrettedQuery,
): number {
  const shapeChord = shape && parseChord(shape.symbol);
  if (!shapeChord) return 0;
  const toneCount = Math.min(chord.tones.length, tuning.length);
  return shapeChord.tones.length === toneCount ? shape.bonus : SUBSTITUTE_SHAPE_BONUS;
}

function createCandidate(frets: number[], query: FrettedQuery): Candidate | null {
  const familiarShape = findFamiliarShape(frets, query);
  const fingers = familiarShape?.fingers ?? assignFingers(frets);
  if (!fingers) return null;
  const handCost = getHandCost(listPlacements({ frets, fingers }));
  const bonus = Math.max(
    getFamiliarBonus(familiarShape, query),
    getOpenPositionBonus(frets, query),
  );
  const shapeCost = handCost + getLayoutCost(frets, query.instrument) + getSoundCost(frets, query);
  const cost = shapeCost + getPositionCost(frets, query.instrument) - bonus;
  return { frets, fingers, shapeCost, cost, familiarShape };
}

/** Assigns fingers to each of `fretCombinations`, drops the unplayable, and sorts by cost. */
export function rankCandidates(fretCombinations: number[][], query: FrettedQuery): Candidate[] {
  return fretCombinations
    .map((frets) => createCandidate(frets, query))
    .filter((candidate) => candidate !== null)
    .sort((first, second) => first.cost - second.cost);
}
