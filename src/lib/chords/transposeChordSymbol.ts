import { type Chord, parseChord } from "./parseChord";
import { type Spelling, spellPitchClass } from "./pitchClasses";
import { splitSymbol } from "./splitSymbol";

const LEADING_ACCIDENTAL = /^[#♯b♭]\d+/;

/** "G" with the suffix "b5" becomes "G(b5)", because "Gb5" has another root. */
function joinRootAndSuffix(root: string, suffix: string): string {
  const isNatural = root.length === 1;
  return root + (isNatural ? suffix.replace(LEADING_ACCIDENTAL, "($&)") : suffix);
}

function getWrittenSpelling({ root, bass }: Chord): Spelling {
  return root.note.endsWith("b") || bass?.note.endsWith("b") ? "flat" : "sharp";
}

/**
 * Shifts the root and bass by `offset` semitones: "(Em7/D)" at 2 is "(F#m7/E)". A non-chord is
 * returned unchanged. Without `spelling`, a symbol written with a flat uses flats, any other uses
 * sharps, and offset 0 returns `symbol` as typed.
 */
export function transposeChordSymbol(symbol: string, offset: number, spelling?: Spelling): string {
  if (offset === 0 && !spelling) return symbol;
  const chord = parseChord(symbol);
  const parts = chord && splitSymbol(symbol);
  if (!chord || !parts) return symbol;
  const targetSpelling = spelling ?? getWrittenSpelling(chord);
  const root = spellPitchClass(chord.root.pitchClass + offset, targetSpelling);
  const bass = chord.bass ? spellPitchClass(chord.bass.pitchClass + offset, targetSpelling) : "";
  return parts.opening + joinRootAndSuffix(root, parts.suffix) + parts.slash + bass + parts.closing;
}
