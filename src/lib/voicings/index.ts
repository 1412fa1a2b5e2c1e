export { applyDefinition, restoreFrets } from "./definedVoicings";
export {
  getFrettedCaption,
  hasPositions,
  listKeyNotes,
  listMidiNotes,
  listPositions,
  listStringNotes,
  type SoundingNote,
} from "./describeVoicing";
export { MUTED, OPEN } from "./fretted/frets";
export { getChordShape } from "./getChordShape";
export { type CapoRating, rateCapoPositions } from "./rateCapoPositions";
export * from "./tunings";
export * from "./types";
