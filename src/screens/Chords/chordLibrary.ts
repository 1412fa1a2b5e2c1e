import { parseChord } from "@/lib/chords";

export const ROOTS = ["C", "C#", "D", "Eb", "E", "F", "F#", "G", "Ab", "A", "Bb", "B"] as const;

/** The most played first. */
const SUFFIXES = [
  "",
  "m",
  "7",
  "maj7",
  "m7",
  "sus4",
  "sus2",
  "add9",
  "6",
  "m6",
  "5",
  "7sus4",
  "dim",
  "dim7",
  "m7b5",
  "aug",
  "9",
  "m9",
  "maj9",
  "madd9",
  "6/9",
  "mMaj7",
  "7b5",
  "7#5",
  "7b9",
  "7#9",
  "9sus4",
  "11",
  "m11",
  "maj7#11",
  "13",
  "m13",
  "maj13",
];

export function listRootSymbols(root: string): string[] {
  return SUFFIXES.map((suffix) => root + suffix);
}

/** Accepts a chord as people type it on a phone: "f# m7" gives "F#m7". */
function normalizeTypedSymbol(text: string): string {
  const symbol = text.replace(/\s/g, "");
  return symbol.charAt(0).toUpperCase() + symbol.slice(1);
}

/** The chord that `text` names, if any, then the library's chords that start with it. */
export function listMatchingSymbols(text: string): string[] {
  const typedSymbol = normalizeTypedSymbol(text);
  const root = /^[A-H][#b♯♭]?/.exec(typedSymbol)?.[0];
  const completions = root
    ? listRootSymbols(root).filter((symbol) => symbol.startsWith(typedSymbol))
    : [];
  return parseChord(typedSymbol) ? [...new Set([typedSymbol, ...completions])] : completions;
}
