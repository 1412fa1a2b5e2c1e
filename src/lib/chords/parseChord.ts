import { memoizeByText } from "@/lib/memoizeByText";

import { type ChordTone, createTone } from "./degrees";
import { buildFormula } from "./formula";
import { parseNote, type SpelledNote } from "./pitchClasses";
import { splitSymbol } from "./splitSymbol";
import { tokenizeSuffix } from "./tokenizeSuffix";

export interface Chord {
  /** As typed, with its decoration. */
  readonly symbol: string;
  readonly root: SpelledNote;
  /** The slash note, or null without one. */
  readonly bass: SpelledNote | null;
  /** Ascending by degree from the root. A slash note adds no tone. */
  readonly tones: readonly ChordTone[];
}

const MAX_SYMBOL_LENGTH = 32;
const MIN_TONE_COUNT = 2;
const SYMBOL_START = /^\(?[A-H]/;
/** Words that the grammar matches only because H is a root. */
const EXCLUDED_WORDS = ["Ho", "Halt", "HALT"];

function buildChord(symbol: string): Chord | null {
  const parts = splitSymbol(symbol);
  if (!parts || EXCLUDED_WORDS.includes(parts.root + parts.suffix)) return null;
  const root = parseNote(parts.root);
  const bass = parseNote(parts.bass);
  const modifiers = tokenizeSuffix(parts.suffix);
  if (!root || !modifiers || (parts.slash && !bass)) return null;
  const { degrees, optionalDegrees } = buildFormula(modifiers);
  if (degrees.length < MIN_TONE_COUNT) return null;
  const tones = degrees.map((degree) => createTone(root, degree, optionalDegrees.includes(degree)));
  return { symbol, root, bass, tones };
}

const getCachedChord = memoizeByText(buildChord);

/** Parses a whole token, such as "F#m7/E" or "(G)". Returns null if `symbol` is not a chord. */
export function parseChord(symbol: string): Chord | null {
  if (symbol.length > MAX_SYMBOL_LENGTH || !SYMBOL_START.test(symbol)) return null;
  return getCachedChord(symbol);
}
