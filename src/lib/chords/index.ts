export { type ChordTone, type Degree, hasThird } from "./degrees";
export { listNameParts } from "./nameParts";
export { type Chord, parseChord } from "./parseChord";
export {
  getPitchClass,
  SEMITONES_PER_OCTAVE,
  type SpelledNote,
  type Spelling,
  spellPitchClass,
  toPitchClass,
} from "./pitchClasses";
export { transposeChordSymbol } from "./transposeChordSymbol";
