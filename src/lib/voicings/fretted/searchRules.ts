import type { SpelledNote } from "@/lib/chords";
import type { FrettedQuery } from "@/lib/voicings/types";

import { listRequiredNoteSets } from "./requiredNotes";

export const MAX_FRET = 15;

export interface SearchRules {
  requiredNotes: SpelledNote[];
  minStringCount: number;
  /** The highest fret of a voicing with an open string on the treble side of a pressed one. */
  maxFretWithOpenTreble: number;
  /** If false, the only inner string that may be muted is the one after a pressed bass. */
  canMuteAnyInnerString: boolean;
}

const POWER_CHORD_TONE_COUNT = 2;
const IDIOMATIC_LIMITS = {
  minStringCount: 4,
  maxFretWithOpenTreble: 5,
  canMuteAnyInnerString: false,
};
const POWER_CHORD_LIMITS = { ...IDIOMATIC_LIMITS, minStringCount: 3 };
const RELAXED_LIMITS = {
  minStringCount: 3,
  maxFretWithOpenTreble: MAX_FRET,
  canMuteAnyInnerString: true,
};

/** Successively weaker rules. Most chords have enough variations after the first. */
export function listSearchRules(query: FrettedQuery): SearchRules[] {
  const isPowerChord = query.chord.tones.length === POWER_CHORD_TONE_COUNT;
  const strictLimits = isPowerChord ? POWER_CHORD_LIMITS : IDIOMATIC_LIMITS;
  return listRequiredNoteSets(query).flatMap((requiredNotes) => [
    { requiredNotes, ...strictLimits },
    { requiredNotes, ...RELAXED_LIMITS },
  ]);
}
