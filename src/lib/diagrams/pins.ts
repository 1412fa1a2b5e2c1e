import { transposeChordSymbol } from "@/lib/chords";
import { listPositions, type Instrument } from "@/lib/voicings";

import type { InstrumentSetup } from "./instrumentSetup";
import type { Variation } from "./variations";

/** The variation that a player chose for one chord of a song, on one instrument and tuning. */
export interface PinnedVoicing {
  /** Spelled with sharps, so that the pin holds when the song's spelling changes. */
  symbol: string;
  instrument: Instrument;
  /** Null for piano. */
  tuningId: string | null;
  /** The voicing's frets, or its MIDI keys. */
  positions: number[];
}

function spellWithSharps(symbol: string): string {
  return transposeChordSymbol(symbol, 0, "sharp");
}

export function findPin(
  pins: PinnedVoicing[],
  symbol: string,
  setup: InstrumentSetup,
): PinnedVoicing | undefined {
  const pinnedSymbol = spellWithSharps(symbol);
  return pins.find(
    (pin) =>
      pin.symbol === pinnedSymbol &&
      pin.instrument === setup.instrument &&
      pin.tuningId === setup.tuningId,
  );
}

/** Returns `pins` with `variation` as the pin of `symbol`, or with no such pin if it is undefined. */
export function replacePin(
  pins: PinnedVoicing[],
  symbol: string,
  setup: InstrumentSetup,
  variation: Variation | undefined,
): PinnedVoicing[] {
  const previousPin = findPin(pins, symbol, setup);
  const otherPins = pins.filter((pin) => pin !== previousPin);
  if (!variation) {
    return otherPins;
  }
  const { instrument, tuningId } = setup;
  const positions = listPositions(variation.voicing);
  return [...otherPins, { symbol: spellWithSharps(symbol), instrument, tuningId, positions }];
}
