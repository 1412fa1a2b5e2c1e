export { applyDefinition } from "./definedVoicings";
export {
  type FrettedCaption,
  getFrettedCaption,
  listKeyNotes,
  listMidiNotes,
  listStringNotes,
  type SoundingNote,
} from "./describeVoicing";
export { buildDefinedFrettedVoicing } from "./fretted/definedFrettedVoicing";
export { getChordShape } from "./getChordShape";
export { buildDefinedPianoVoicing } from "./piano/definedPianoVoicing";
export { type CapoRating, rateCapoPositions } from "./rateCapoPositions";
export * from "./tunings";
export * from "./types";
