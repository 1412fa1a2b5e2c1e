import { useMemo } from "react";

import {
  getChordVariations,
  getInstrumentSetup,
  type ChordVariations,
  type InstrumentSetup,
  type SongVoicings,
} from "@/lib/diagrams";
import type { Instrument } from "@/lib/voicings";

import { useSettings } from "./useSettings";

/** `instrument` in the tuning that the player chose for it. */
export function useInstrumentSetup(instrument: Instrument): InstrumentSetup {
  const { guitarTuningId, ukuleleTuningId } = useSettings();
  return useMemo(
    () => getInstrumentSetup(instrument, guitarTuningId, ukuleleTuningId),
    [instrument, guitarTuningId, ukuleleTuningId],
  );
}

export function useChordVariations(
  symbol: string,
  instrument: Instrument,
  song?: SongVoicings,
): ChordVariations | null {
  const setup = useInstrumentSetup(instrument);
  return useMemo(() => getChordVariations(symbol, setup, song), [symbol, setup, song]);
}
