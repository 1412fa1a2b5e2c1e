import type { Fingering, FrettedInstrument, FrettedQuery } from "@/lib/voicings/types";

import { assignFingers } from "./assignFingers";
import { type FamiliarShape, findFamiliarShape } from "./familiarShapes";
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

/** The part of a candidate that needs no finger assignment. */
interface Estimate {
  frets: number[];
  familiarShape: FamiliarShape | undefined;
  minCost: number;
}

/** Slash chords mostly connect open chords, so open position competes with the movable forms. */
const OPEN_SLASH_CHORD_BONUS = 3;
const MAX_OPEN_SLASH_CHORD_SPAN = 2;
/** A ukulele's short frets and soft strings halve the effort of stretches and barres. */
const HAND_COST_WEIGHTS = { guitar: 1, ukulele: 0.5 };

/** The physical cost of `fingering` at any position. */
export function getEffort(fingering: Fingering, instrument: FrettedInstrument): number {
  const handCost = getHandCost(listPlacements(fingering)) * HAND_COST_WEIGHTS[instrument];
  return handCost + getLayoutCost(fingering.frets, instrument);
}

function getOpenPositionBonus(frets: number[], { chord, instrument }: FrettedQuery): number {
  if (!chord.bass || instrument !== "guitar" || !isOpenPosition(frets)) return 0;
  return getFretSpan(frets) <= MAX_OPEN_SLASH_CHORD_SPAN ? OPEN_SLASH_CHORD_BONUS : 0;
}

function estimateCandidate(frets: number[], query: FrettedQuery): Estimate {
  const familiarShape = findFamiliarShape(frets, query);
  const bonus = familiarShape?.bonus ?? getOpenPositionBonus(frets, query);
  const minCost = getPositionCost(frets, query.instrument) - bonus;
  return { frets, familiarShape, minCost };
}

function createCandidate(estimate: Estimate, query: FrettedQuery): Candidate | null {
  const { frets, familiarShape, minCost } = estimate;
  const fingers = familiarShape?.fingers ?? assignFingers(frets);
  if (!fingers) return null;
  const shapeCost = getEffort({ frets, fingers }, query.instrument) + getSoundCost(frets, query);
  return { frets, fingers, shapeCost, cost: minCost + shapeCost, familiarShape };
}

/** Assigns fingers to each of `fretCombinations`, drops the unplayable, and sorts by cost. */
export function rankCandidates(fretCombinations: number[][], query: FrettedQuery): Candidate[] {
  return fretCombinations
    .map((frets) => createCandidate(estimateCandidate(frets, query), query))
    .filter((candidate) => candidate !== null)
    .sort((first, second) => first.cost - second.cost);
}

/** The first result of rankCandidates, without fingering the combinations that cannot be it. */
export function findCheapestCandidate(
  fretCombinations: number[][],
  query: FrettedQuery,
): Candidate | null {
  let cheapest: Candidate | null = null;
  let lowestCost = Infinity;
  for (const frets of fretCombinations) {
    const estimate = estimateCandidate(frets, query);
    if (estimate.minCost >= lowestCost) continue;
    const candidate = createCandidate(estimate, query);
    if (!candidate || candidate.cost >= lowestCost) continue;
    cheapest = candidate;
    lowestCost = candidate.cost;
  }
  return cheapest;
}
