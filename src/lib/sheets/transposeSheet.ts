import { type Spelling, toPitchClass, transposeChordSymbol } from "@/lib/chords";

import { splitDecorations } from "./chordTokens";
import { hasFlatSignature } from "./keys";
import { formatGermanSymbol, resolveKey } from "./notation";
import { mapChords } from "./sheetChords";
import type { Sheet } from "./types";

export interface TransposeOptions {
  /** The song's key from outside the body. It takes precedence over the sheet's `{key}`. */
  key?: string | null;
  /** The player's choice, which overrides the default rule, also at offset 0. */
  spelling?: Spelling | null;
}

/**
 * Shifts every chord and the key by `offset` semitones. The result has flats if the original key or
 * the chord itself has a flat, and sharps otherwise. Tab frets stay, and definitions are dropped.
 */
export function transposeSheet(
  sheet: Sheet,
  offset: number,
  options: TransposeOptions = {},
): Sheet {
  const key = resolveKey(options.key, sheet) ?? sheet.metadata.key;
  const isShifted = toPitchClass(offset) !== 0;
  if (!isShifted && !options.spelling) return { ...sheet, metadata: { ...sheet.metadata, key } };

  const spelling = options.spelling ?? (key && hasFlatSignature(key) ? "flat" : undefined);
  const lines = mapChords(sheet.lines, (text, writtenSymbol) => {
    const symbol = transposeChordSymbol(writtenSymbol, offset, spelling);
    if (symbol === writtenSymbol) return { text, symbol };
    const core = sheet.isGermanNotation ? formatGermanSymbol(symbol) : symbol;
    return { text: text === writtenSymbol ? core : replaceCore(text, core), symbol };
  });
  const definitions = (isShifted ? [] : sheet.definitions).map((definition) => ({
    ...definition,
    symbol: transposeChordSymbol(definition.symbol, offset, spelling),
  }));
  const metadata = { ...sheet.metadata, key: key && transposeChordSymbol(key, offset, spelling) };
  return { ...sheet, metadata, definitions, lines };
}

function replaceCore(text: string, core: string): string {
  const { prefix, suffix } = splitDecorations(text);
  return prefix + core + suffix;
}
