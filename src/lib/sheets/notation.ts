import { hasLowercaseRoot } from "./chordTokens";
import { parseKey } from "./keys";
import { forEachChord, listChordSequence, mapChords } from "./sheetChords";
import type { Sheet, SheetLine } from "./types";

/** Conventions that only the whole sheet reveals. */
export interface Notation {
  /** `H` occurs, so `H` is B and `B` is B flat. */
  isGerman: boolean;
  /** Roots occur in both cases, so `a` is A minor. */
  isLowercaseMinor: boolean;
}

const H_NOTE_PATTERN = /(^|\/)H/g;
const B_NOTE_PATTERN = /(^|\/)B(?![b#♭♯])/g;
/** A root that is followed by no quality, as in `A`, `F#7` and `D/F`. */
const BARE_ROOT_PATTERN = /^[A-H][#b♯♭]?(?=$|[/679]|11|13|add)/;

export function detectNotation(lines: SheetLine[]): Notation {
  let isGerman = false;
  let hasLowercase = false;
  let hasUppercase = false;
  forEachChord(lines, (text, symbol) => {
    const isLowercase = text !== symbol && hasLowercaseRoot(text);
    isGerman ||= symbol.includes("H");
    hasLowercase ||= isLowercase;
    hasUppercase ||= !isLowercase;
  });
  return { isGerman, isLowercaseMinor: hasLowercase && hasUppercase };
}

/** Gives every chord its standard symbol, and keeps its text. */
export function applyNotation(lines: SheetLine[], notation: Notation): SheetLine[] {
  if (!notation.isGerman && !notation.isLowercaseMinor) return lines;
  return mapChords(lines, (text, symbol) => ({
    text,
    symbol: standardizeSymbol(text, symbol, notation),
  }));
}

export function standardizeSymbol(text: string, symbol: string, notation: Notation): string {
  const isMinor = notation.isLowercaseMinor && hasLowercaseRoot(text);
  const qualified = isMinor ? symbol.replace(BARE_ROOT_PATTERN, "$&m") : symbol;
  if (!notation.isGerman) return qualified;
  return qualified.replace(B_NOTE_PATTERN, "$1Bb").replace(H_NOTE_PATTERN, "$1B");
}

/** Writes B as `H`. B flat stays `Bb`, which no reader mistakes, even if no `H` remains. */
export function formatGermanSymbol(symbol: string): string {
  return symbol.replace(B_NOTE_PATTERN, "$1H");
}

/** Standardizes a song's key. In German notation, `B` is whichever of B and Bb is played first. */
export function resolveKey(
  text: string | null | undefined,
  { lines, isGermanNotation }: Pick<Sheet, "lines" | "isGermanNotation">,
): string | null {
  const key = text ? parseKey(text) : null;
  if (!key || !isGermanNotation || !text?.trim().startsWith("B")) return key;
  const germanKey = key.replace(B_NOTE_PATTERN, "Bb");
  return listChordSequence(lines).find((symbol) => symbol === germanKey || symbol === key) ?? key;
}
