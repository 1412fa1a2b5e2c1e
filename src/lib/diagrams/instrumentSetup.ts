import {
  GUITAR_TUNINGS,
  UKULELE_TUNINGS,
  type GuitarTuningId,
  type Instrument,
  type Tuning,
  type UkuleleTuningId,
} from "@/lib/voicings";

/** An instrument as the player has tuned it. A piano has no tuning. */
export interface InstrumentSetup {
  instrument: Instrument;
  tuningId: GuitarTuningId | UkuleleTuningId | null;
  tuning?: Tuning;
}

export function getInstrumentSetup(
  instrument: Instrument,
  guitarTuningId: GuitarTuningId,
  ukuleleTuningId: UkuleleTuningId,
): InstrumentSetup {
  switch (instrument) {
    case "guitar":
      return { instrument, tuningId: guitarTuningId, tuning: GUITAR_TUNINGS[guitarTuningId] };
    case "ukulele":
      return { instrument, tuningId: ukuleleTuningId, tuning: UKULELE_TUNINGS[ukuleleTuningId] };
    case "piano":
      return { instrument, tuningId: null };
  }
}
