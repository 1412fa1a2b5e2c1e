export { getChordVariations, type ChordVariations, type SongVoicings } from "./chordVariations";
export { NECK_ORIENTATIONS, type DrawingOptions, type Shape } from "./drawing";
export { drawVariation } from "./drawVariation";
export { getInstrumentSetup, type InstrumentSetup } from "./instrumentSetup";
export { replacePin, type PinnedVoicing } from "./pins";
export { formatVariationSvg, getPaintColor, type Palette } from "./svgMarkup";
export type { FrettedVariation, PianoVariation, Variation } from "./variations";
