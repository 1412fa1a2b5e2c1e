import { parseChord } from "@/lib/chords";

import { listFrettedVoicings } from "./fretted/frettedVoicings";
import { listPianoVoicings } from "./piano/pianoVoicings";
import { STANDARD_TUNINGS, type Tuning } from "./tunings";
import type { ChordShape, Instrument } from "./types";

/**
 * Three to eight variations of `symbol`, the usual one first. Returns null if it is not a chord or
 * has no playable voicing. `tuning` defaults to standard, and is ignored for piano.
 */
export function getChordShape(
  symbol: string,
  instrument: Instrument,
  tuning?: Tuning,
): ChordShape | null {
  const chord = parseChord(symbol);
  if (!chord) return null;
  if (instrument === "piano") {
    return { name: symbol, chord, instrument, variations: listPianoVoicings(chord) };
  }
  const query = { chord, instrument, tuning: tuning ?? STANDARD_TUNINGS[instrument] };
  const variations = listFrettedVoicings(query);
  return variations.length > 0 ? { name: symbol, ...query, variations } : null;
}
