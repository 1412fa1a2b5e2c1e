import { Key, Note } from "tonal";

import { MAX_BODY_LENGTH } from "@/lib/limits";
import { arrangeSheet, formatGermanSymbol, listChordSymbols, parseSheet } from "@/lib/sheets";

const DEFAULT_KEY = "C";
const MAX_SUGGESTION_COUNT = 40;
/** A key signature with more, such as that of D#, is replaced by its enharmonic key. */
const MAX_ACCIDENTAL_COUNT = 6;

/** The major and minor triads of `key`, from its tonic up. */
function listKeyChords(key: string): string[] {
  const isMinor = key.endsWith("m");
  const { tonic, alteration } = isMinor ? Key.minorKey(key.slice(0, -1)) : Key.majorKey(key);
  const usualTonic = Math.abs(alteration) > MAX_ACCIDENTAL_COUNT ? Note.enharmonic(tonic) : tonic;
  const { triads } = isMinor ? Key.minorKey(usualTonic).natural : Key.majorKey(usualTonic);
  return triads.filter((symbol) => !symbol.endsWith("dim"));
}

/** The song's chords, then the other chords of its key, in the notation that the song uses. */
export function suggestChords(body: string, key: string): string[] {
  const sheet = parseSheet(body.slice(0, MAX_BODY_LENGTH));
  const { shapeKey } = arrangeSheet(sheet, { key, offset: 0, capo: null, supportsCapo: true });
  const symbols = new Set([...listChordSymbols(sheet), ...listKeyChords(shapeKey ?? DEFAULT_KEY)]);
  const suggestions = [...symbols].slice(0, MAX_SUGGESTION_COUNT);
  return sheet.isGermanNotation ? suggestions.map(formatGermanSymbol) : suggestions;
}
