import type { Hand } from "@/lib/voicings";

import type { DrawingOptions, Shape } from "./drawing";
import { drawFretboard } from "./fretboard";
import { drawKeyboard } from "./keyboard";
import type { Variation } from "./variations";

/** Returns the shapes of a diagram, back to front. */
export function drawVariation(
  variation: Variation,
  options: DrawingOptions,
  handLabels?: Record<Hand, string>,
): Shape[] {
  return variation.kind === "piano"
    ? drawKeyboard(variation, options, handLabels)
    : drawFretboard(variation, options);
}
