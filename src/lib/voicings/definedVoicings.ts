import { hasPositions, listPositions } from "./describeVoicing";
import { buildDefinedFrettedVoicing, hasOnlyChordNotes } from "./fretted/definedFrettedVoicing";
import { buildDefinedPianoVoicing } from "./piano/definedPianoVoicing";
import {
  type ChordShape,
  MAX_VARIATION_COUNT,
  type Voicing,
  type VoicingDefinition,
} from "./types";

function prependVoicing<Item extends Voicing>(voicing: Item | null, variations: Item[]): Item[] {
  if (!voicing) return variations;
  const otherVariations = variations.filter(
    (other) => !hasPositions(other, listPositions(voicing)),
  );
  return [voicing, ...otherVariations].slice(0, MAX_VARIATION_COUNT);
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

/**
 * Adds stored `frets` that the ranking does not select, if they sound only notes of the chord.
 * They replace the last variation, so every index stays valid with or without them.
 */
export function restoreFrets(shape: ChordShape, frets: number[]): ChordShape {
  if (shape.instrument === "piano") return shape;
  if (shape.variations.some((voicing) => hasPositions(voicing, frets))) return shape;
  const voicing = buildDefinedFrettedVoicing(shape, { frets });
  if (!voicing || !hasOnlyChordNotes(frets, shape)) return shape;
  return { ...shape, variations: [...shape.variations.slice(0, -1), voicing] };
}
