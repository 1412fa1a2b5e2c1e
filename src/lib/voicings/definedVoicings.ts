import { buildDefinedFrettedVoicing } from "./fretted/definedFrettedVoicing";
import { buildDefinedPianoVoicing } from "./piano/definedPianoVoicing";
import {
  type ChordShape,
  MAX_VARIATION_COUNT,
  type Voicing,
  type VoicingDefinition,
} from "./types";

/** Identifies a voicing among the variations of one chord, instrument and tuning. */
function getVoicingId(voicing: Voicing): string {
  return ("keys" in voicing ? voicing.keys : voicing.frets).join(",");
}

function prependVoicing<Item extends Voicing>(voicing: Item | null, variations: Item[]): Item[] {
  if (!voicing) return variations;
  const others = variations.filter((other) => getVoicingId(other) !== getVoicingId(voicing));
  return [voicing, ...others].slice(0, MAX_VARIATION_COUNT);
}

/** Puts the voicing of `definition` first among the variations, if it fits the instrument. */
export function applyDefinition(shape: ChordShape, definition: VoicingDefinition): ChordShape {
  if (shape.instrument === "piano") {
    const voicing = buildDefinedPianoVoicing(shape.chord, definition);
    return { ...shape, variations: prependVoicing(voicing, shape.variations) };
  }
  const voicing = buildDefinedFrettedVoicing(shape, definition);
  return { ...shape, variations: prependVoicing(voicing, shape.variations) };
}
