import { parseChord, SEMITONES_PER_OCTAVE, transposeChordSymbol } from "@/lib/chords";

import { isOpenPosition } from "./fretted/frets";
import { findFirstFrettedVoicing } from "./fretted/frettedVoicings";
import { getPositionCost } from "./fretted/neckCost";
import { getEffort } from "./fretted/rankCandidates";
import { STANDARD_TUNINGS, type Tuning } from "./tunings";
import type { FrettedInstrument, FrettedVoicing } from "./types";

export interface CapoRating {
  /** The capo's fret; 0 is no capo. */
  capo: number;
  /** The sum over the first variation of each distinct chord. Lower is easier. */
  difficulty: number;
  barreChordCount: number;
  /** True for exactly one position. */
  isEasiest: boolean;
}

const CLOSED_SHAPE_DIFFICULTY = 2;
/** Above these frets a capo leaves the hand too little room. */
const MAX_RECOMMENDED_CAPO: Record<FrettedInstrument, number> = { guitar: 7, ukulele: 5 };
/** Fractions added to the difficulty, so that a capo is recommended only for a clear gain. */
const CAPO_PENALTY = 0.15;
const CAPO_PENALTY_PER_FRET = 0.05;

function getDifficulty(voicing: FrettedVoicing, instrument: FrettedInstrument): number {
  const effort = getEffort(voicing, instrument) + getPositionCost(voicing.frets, instrument);
  return effort + (isOpenPosition(voicing.frets) ? 0 : CLOSED_SHAPE_DIFFICULTY);
}

function isBarreChord({ frets, barres }: FrettedVoicing): boolean {
  return barres.length > 0 && !isOpenPosition(frets);
}

function findEasiestCapo(difficulties: number[], instrument: FrettedInstrument): number {
  const scores = difficulties
    .slice(0, MAX_RECOMMENDED_CAPO[instrument] + 1)
    .map((difficulty, capo) => {
      const penalty = capo === 0 ? 0 : CAPO_PENALTY + capo * CAPO_PENALTY_PER_FRET;
      return difficulty * (1 + penalty);
    });
  return scores.indexOf(Math.min(...scores));
}

/** The first variation of each distinct chord, indexed by capo fret. */
function listVoicingsByCapo(
  soundingSymbols: readonly string[],
  instrument: FrettedInstrument,
  tuning: Tuning,
): FrettedVoicing[][] {
  const symbolsByCapo = Array.from({ length: SEMITONES_PER_OCTAVE }, (_, capo) => [
    ...new Set(soundingSymbols.map((symbol) => transposeChordSymbol(symbol, -capo, "sharp"))),
  ]);
  // Chords of one quality share their twelve transpositions, so each is searched once.
  const voicingsBySymbol = new Map<string, FrettedVoicing | null>();
  for (const symbol of new Set(symbolsByCapo.flat())) {
    const chord = parseChord(symbol);
    voicingsBySymbol.set(symbol, chord && findFirstFrettedVoicing({ chord, instrument, tuning }));
  }
  return symbolsByCapo.map((symbols) =>
    symbols.flatMap((symbol) => voicingsBySymbol.get(symbol) ?? []),
  );
}

/** Rates capo frets 0..11 for playing `soundingSymbols` at pitch. Non-chords are ignored. */
export function rateCapoPositions(
  soundingSymbols: readonly string[],
  instrument: FrettedInstrument,
  tuning: Tuning = STANDARD_TUNINGS[instrument],
): CapoRating[] {
  const ratings = listVoicingsByCapo(soundingSymbols, instrument, tuning).map((voicings, capo) => ({
    capo,
    difficulty: voicings.reduce((sum, voicing) => sum + getDifficulty(voicing, instrument), 0),
    barreChordCount: voicings.filter(isBarreChord).length,
  }));
  const easiestCapo = findEasiestCapo(
    ratings.map((rating) => rating.difficulty),
    instrument,
  );
  return ratings.map((rating) => ({ ...rating, isEasiest: rating.capo === easiestCapo }));
}
