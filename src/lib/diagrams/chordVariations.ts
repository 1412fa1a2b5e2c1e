import type { Chord } from "@/lib/chords";
import {
  applyDefinition,
  getChordShape,
  hasPositions,
  restoreFrets,
  type VoicingDefinition,
} from "@/lib/voicings";

import type { InstrumentSetup } from "./instrumentSetup";
import { findPin, type PinnedVoicing } from "./pins";
import { listVariations, type Variation } from "./variations";

/** What a song adds to its chords: its `{define}` directives and the player's pins. */
export interface SongVoicings {
  definitions: readonly (VoicingDefinition & { symbol: string })[];
  pins: PinnedVoicing[];
}

const NO_SONG_VOICINGS: SongVoicings = { definitions: [], pins: [] };

export interface ChordVariations {
  chord: Chord;
  variations: Variation[];
  pinnedVariation: Variation | undefined;
  /** The pinned variation, else the first. */
  preferredVariation: Variation;
}

/** Returns null if `symbol` is not a chord, or cannot be played on the instrument. */
export function getChordVariations(
  symbol: string,
  setup: InstrumentSetup,
  song: SongVoicings = NO_SONG_VOICINGS,
): ChordVariations | null {
  const shape = getChordShape(symbol, setup.instrument, setup.tuning);
  if (!shape) {
    return null;
  }
  const definitions = song.definitions.filter((definition) => definition.symbol === symbol);
  const definedShape = definitions.reduce(applyDefinition, shape);
  const pin = findPin(song.pins, symbol, setup);
  const variations = listVariations(pin ? restoreFrets(definedShape, pin.positions) : definedShape);
  const pinnedVariation =
    pin && variations.find(({ voicing }) => hasPositions(voicing, pin.positions));
  const preferredVariation = pinnedVariation ?? variations[0];
  return preferredVariation
    ? { chord: shape.chord, variations, pinnedVariation, preferredVariation }
    : null;
}
