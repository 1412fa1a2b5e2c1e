export { ChordDiagram } from "./ChordDiagram";
export {
  describeVariation,
  formatChordName,
  formatChordQuality,
  formatTuningName,
  formatVariationCaption,
} from "./chordTexts";
