import { listOmittedTones } from "@/lib/voicings/tones";
import {
  type Fingering,
  type FrettedQuery,
  type FrettedVoicing,
  MIN_VARIATION_COUNT,
} from "@/lib/voicings/types";

import { getHighestFret, getLowestFret, LAST_OPEN_POSITION_FRET, listPitches } from "./frets";
import { isBarre, listPlacements } from "./placements";
import { type Candidate, findCheapestCandidate, rankCandidates } from "./rankCandidates";
import { searchFrets } from "./searchFrets";
import { listSearchRules } from "./searchRules";
import { fillSelection, selectVariations } from "./selectVariations";

export function createFrettedVoicing(
  { frets, fingers }: Fingering,
  query: FrettedQuery,
): FrettedVoicing {
  return {
    frets,
    fingers: [...fingers],
    baseFret: getHighestFret(frets) <= LAST_OPEN_POSITION_FRET ? 1 : getLowestFret(frets),
    barres: listPlacements({ frets, fingers }).filter(isBarre),
    omittedTones: listOmittedTones(query.chord, listPitches(frets, query.tuning)),
  };
}

export function listFrettedVoicings(query: FrettedQuery): FrettedVoicing[] {
  let selection: Candidate[] = [];
  for (const rules of listSearchRules(query)) {
    const candidates = rankCandidates(searchFrets(query, rules), query);
    selection =
      selection.length === 0 ? selectVariations(candidates) : fillSelection(selection, candidates);
    if (selection.length >= MIN_VARIATION_COUNT) break;
  }
  return selection.map((candidate) => createFrettedVoicing(candidate, query));
}

/** The first result of listFrettedVoicings, at a fraction of its cost. */
export function findFirstFrettedVoicing(query: FrettedQuery): FrettedVoicing | null {
  for (const rules of listSearchRules(query)) {
    const candidate = findCheapestCandidate(searchFrets(query, rules), query);
    if (candidate) return createFrettedVoicing(candidate, query);
  }
  return null;
}
