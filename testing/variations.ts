import { getChordVariations, getInstrumentSetup } from "@/lib/diagrams";

export const GUITAR = getInstrumentSetup("guitar", "standard", "standard");
export const UKULELE = getInstrumentSetup("ukulele", "standard", "standard");
export const PIANO = getInstrumentSetup("piano", "standard", "standard");

/** The first variation of `symbol`, or the one that `definition` gives. */
export function getVariation(symbol: string, setup = GUITAR, definition = null) {
  const definitions = definition ? [{ symbol, ...definition }] : [];
  return getChordVariations(symbol, setup, { definitions, pins: [] }).preferredVariation;
}
