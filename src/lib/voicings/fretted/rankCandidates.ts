import type { Fingering, FrettedQuery } from "@/lib/voicings/types";

import { assignFingers } from "./assignFingers";
import { type FamiliarShape, findFamiliarShape, isTaughtForChord } from "./familiarShapes";
import { getFretSpan, isOpenPosition } from "./frets";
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
const MAX_OPEN_SLASH_CHORD_SPAN = 2;
/** A ukulele's short frets and soft strings halve the effort of stretches and barres. */
const HAND_COST_WEIGHTS = { guitar: 1, ukulele: 0.5 };

function getOpenPositionBonus(frets: number[], { chord, instrument }: FrettedQuery): number {
  if (!chord.bass || instrument !== "guitar" || !isOpenPosition(frets)) return 0;
  return getFretSpan(frets) <= MAX_OPEN_SLASH_CHORD_SPAN ? OPEN_SLASH_CHORD_BONUS : 0;
}

function createCandidate(frets: number[], query: FrettedQuery): Candidate | null {
  const { instrument } = query;
  const tableShape = findFamiliarShape(frets, query);
  const fingers = tableShape?.fingers ?? assignFingers(frets);
  if (!fingers) return null;
  const familiarShape = tableShape && isTaughtForChord(tableShape, query) ? tableShape : undefined;
  const bonus = familiarShape?.bonus ?? getOpenPositionBonus(frets, query);
  const handCost = getHandCost(listPlacements({ frets, fingers })) * HAND_COST_WEIGHTS[instrument];
  const shapeCost = handCost + getLayoutCost(frets, instrument) + getSoundCost(frets, query);
  const cost = shapeCost + getPositionCost(frets, instrument) - bonus;
  return { frets, fingers, shapeCost, cost, familiarShape };
}

/** Assigns fingers to each of `fretCombinations`, drops the unplayable, and sorts by cost. */
export function rankCandidates(fretCombinations: number[][], query: FrettedQuery): Candidate[] {
  return fretCombinations
    .map((frets) => createCandidate(frets, query))
    .filter((candidate) => candidate !== null)
    .sort((first, second) => first.cost - second.cost);
}
