import { MAX_VARIATION_COUNT, MIN_VARIATION_COUNT } from "@/lib/voicings/types";

import { getHighestFret, MUTED } from "./frets";
import type { Candidate } from "./rankCandidates";

/** A generated voicing above this shape cost is offered only to reach MIN_VARIATION_COUNT. */
const MAX_COMFORTABLE_COST = 4.3;
const MAX_VOICINGS_PER_POSITION = 2;
const POSITION_RADIUS_FRETS = 1;
const MIN_DIFFERENT_STRING_COUNT = 2;

type Filter = (candidate: Candidate, selection: Candidate[]) => boolean;

/** Counts the strings that both voicings sound at different frets. */
function countRefrettedStrings(first: Candidate, second: Candidate): number {
  return first.frets.filter((fret, index) => {
    const otherFret = second.frets[index];
    return fret !== otherFret && fret !== MUTED && otherFret !== MUTED;
  }).length;
}

function isReductionOf(reduction: Candidate, original: Candidate): boolean {
  return reduction.frets.every((fret, index) => fret === original.frets[index] || fret === MUTED);
}

/** Muting strings makes no new variation, except for a taught reduction such as F xx3211. */
function isSameShape(candidate: Candidate, other: Candidate): boolean {
  if (!isReductionOf(candidate, other) && !isReductionOf(other, candidate)) return false;
  if (candidate.familiarShape?.kind !== "fixed") return true;
  const differentFrets = candidate.frets.filter((fret, index) => fret !== other.frets[index]);
  return differentFrets.length < MIN_DIFFERENT_STRING_COUNT;
}

function isNewShape(candidate: Candidate, selection: Candidate[]): boolean {
  return !selection.some((other) => isSameShape(candidate, other));
}

function isInNewPosition(candidate: Candidate, selection: Candidate[]): boolean {
  const highestFret = getHighestFret(candidate.frets);
  const neighbors = selection.filter(
    ({ frets }) => Math.abs(getHighestFret(frets) - highestFret) <= POSITION_RADIUS_FRETS,
  );
  return (
    neighbors.length < MAX_VOICINGS_PER_POSITION &&
    selection.every(
      (other) => countRefrettedStrings(candidate, other) >= MIN_DIFFERENT_STRING_COUNT,
    )
  );
}

function isNewFamiliarShape(candidate: Candidate, selection: Candidate[]): boolean {
  return candidate.familiarShape !== undefined && isNewShape(candidate, selection);
}

function isComfortableAlternative(candidate: Candidate, selection: Candidate[]): boolean {
  return candidate.shapeCost <= MAX_COMFORTABLE_COST && isInNewPosition(candidate, selection);
}

function extendSelection(
  selection: Candidate[],
  candidates: Candidate[],
  isAccepted: Filter,
  maxCount: number,
): Candidate[] {
  const extended = [...selection];
  for (const candidate of candidates) {
    if (extended.length >= maxCount) break;
    if (isAccepted(candidate, extended)) extended.push(candidate);
  }
  return extended;
}

/** Appends the cheapest distinct `candidates` until `selection` has MIN_VARIATION_COUNT. */
export function fillSelection(selection: Candidate[], candidates: Candidate[]): Candidate[] {
  return extendSelection(selection, candidates, isNewShape, MIN_VARIATION_COUNT);
}

/** From `candidates` sorted by cost: the cheapest, the familiar forms, then other positions. */
export function selectVariations(candidates: Candidate[]): Candidate[] {
  let selection = candidates.slice(0, 1);
  for (const isAccepted of [isNewFamiliarShape, isComfortableAlternative]) {
    selection = extendSelection(selection, candidates, isAccepted, MAX_VARIATION_COUNT);
  }
  return fillSelection(selection, candidates);
}
