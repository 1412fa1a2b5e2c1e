import { transposeChordSymbol } from "@/lib/chords";

import { estimateKey } from "./estimateKey";
import { getSignatureSpelling } from "./keys";
import { listChordSymbols } from "./sheetChords";
import { type TransposeOptions, transposeSheet } from "./transposeSheet";
import type { Sheet } from "./types";

export interface ArrangementOptions extends TransposeOptions {
  offset: number;
  /** The player's capo fret; null for the sheet's own. */
  capo: number | null;
  /** False for the piano, which plays the sounding chords. */
  supportsCapo: boolean;
}

export interface Arrangement {
  /** The shapes to finger. */
  sheet: Sheet;
  /** The capo fret in force; 0 for none. */
  capo: number;
  /** The key of the shapes. Both keys are estimated if none is given, and null without chords. */
  shapeKey: string | null;
  soundingKey: string | null;
  /** The distinct chords as they sound, in order of first appearance. */
  soundingSymbols: string[];
}

interface SheetInKey {
  sheet: Sheet;
  key: string | null;
}

/**
 * Arranges a song for a player. A song's key and chords are its written shapes, so G shapes with
 * `{capo: 2}` sound in A. `offset` moves the sounding key; `capo` changes only the shapes.
 */
export function arrangeSheet(sheet: Sheet, options: ArrangementOptions): Arrangement {
  const keyedSheet = transposeSheet(sheet, 0, { key: options.key });
  const written = { sheet: keyedSheet, key: keyedSheet.metadata.key ?? estimateKey(sheet) };
  const capo = options.supportsCapo ? (options.capo ?? sheet.metadata.capo) : 0;

  const sounding = transposeForCapo(written, 0, options);
  const shapes = capo === 0 ? sounding : transposeForCapo(written, capo, options);
  return {
    sheet: { ...shapes.sheet, metadata: { ...shapes.sheet.metadata, capo } },
    capo,
    shapeKey: shapes.key,
    soundingKey: sounding.key,
    soundingSymbols: listChordSymbols(sounding.sheet),
  };
}

function transposeForCapo(
  written: SheetInKey,
  capo: number,
  options: ArrangementOptions,
): SheetInKey {
  const capoDistance = written.sheet.metadata.capo - capo;
  const offset = options.offset + capoDistance;
  // The transposition rule follows the written key. A moved capo leads to an unrelated key, which
  // takes its usual spelling: E flat with capo 1 is fingered with F#m, not Gbm.
  const isCapoKey = capoDistance !== 0 && offset !== 0;
  const capoSpelling =
    isCapoKey && written.key ? getSignatureSpelling(written.key, offset) : undefined;
  const spelling = options.spelling ?? capoSpelling;

  const sheet = transposeSheet(written.sheet, offset, { spelling });
  const estimatedKey = written.key && transposeChordSymbol(written.key, offset, spelling);
  return { sheet, key: sheet.metadata.key ?? estimatedKey };
}
