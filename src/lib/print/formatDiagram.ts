import {
  formatVariationSvg,
  getChordVariations,
  type DrawingOptions,
  type InstrumentSetup,
  type Palette,
  type SongVoicings,
} from "@/lib/diagrams";

import { escapeHtml } from "./html";

/** In CSS pixels. A diagram of this size has room for finger numbers. */
const DIAGRAM_SIZES = {
  fretted: { width: 110, height: 95 },
  piano: { width: 158, height: 70 },
};

export interface DiagramOptions extends Pick<DrawingOptions, "orientation" | "isLeftHanded"> {
  setup: InstrumentSetup;
  voicings: SongVoicings;
}

/** A `<figure>` of the player's preferred variation, or nothing for an unplayable chord. */
export function formatDiagram(
  symbol: string,
  { setup, voicings, ...drawingOptions }: DiagramOptions,
  palette: Palette,
): string {
  const variation = getChordVariations(symbol, setup, voicings)?.preferredVariation;
  if (!variation) {
    return "";
  }
  const options: DrawingOptions = {
    ...drawingOptions,
    ...DIAGRAM_SIZES[variation.kind],
    detail: "compact",
  };
  const svg = formatVariationSvg(variation, options, palette);
  return `<figure><figcaption>${escapeHtml(symbol)}</figcaption>${svg}</figure>`;
}
