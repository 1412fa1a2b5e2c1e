import type { SpelledNote } from "@/lib/chords";
import { isPowerChord } from "@/lib/voicings/tones";
import type { FrettedQuery } from "@/lib/voicings/types";

import { listRequiredNoteSets } from "./requiredNotes";

export interface SearchRules {
  requiredNotes: SpelledNote[];
  minStringCount: number;
  maxFret: number;
  /** The highest fret of a voicing with an open string on the treble side of a pressed one. */
  maxFretWithOpenTreble: number;
  /** If false, the only inner string that may be muted is the one after a pressed bass. */
  canMuteAnyInnerString: boolean;
}

type SearchLimits = Omit<SearchRules, "requiredNotes">;

/** Where the neck of a typical acoustic instrument meets its body. */
const NECK_JOINT_FRETS = { guitar: 14, ukulele: 12 };

const RELAXED_LIMITS: SearchLimits = {
  minStringCount: 3,
  maxFret: 15,
  maxFretWithOpenTreble: 15,
  canMuteAnyInnerString: true,
};

function getIdiomaticLimits({ chord, instrument }: FrettedQuery): SearchLimits {
  return {
    minStringCount: isPowerChord(chord) ? 3 : 4,
    maxFret: NECK_JOINT_FRETS[instrument],
    maxFretWithOpenTreble: 5,
    canMuteAnyInnerString: false,
  };
}

/** Successively weaker rules. Most chords have enough variations after the first. */
export function listSearchRules(query: FrettedQuery): SearchRules[] {
  const limitLevels = [getIdiomaticLimits(query), RELAXED_LIMITS];
  if (isPowerChord(query.chord)) limitLevels.push({ ...RELAXED_LIMITS, minStringCount: 2 });
  return listRequiredNoteSets(query).flatMap((requiredNotes) =>
    limitLevels.map((limits) => ({ requiredNotes, ...limits })),
  );
}
