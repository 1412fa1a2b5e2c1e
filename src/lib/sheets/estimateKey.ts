import { parseChord, toPitchClass } from "@/lib/chords";

import { listChordSequence } from "./sheetChords";
import type { Sheet } from "./types";

interface Triad {
  /** The key that has this triad as its tonic, such as `F#m`. */
  key: string;
  pitchClass: number;
  isMinor: boolean;
  /** The share of the song's chords, 0..1. */
  share: number;
  isFirst: boolean;
  isLast: boolean;
}

const MINOR_THIRD = 3;
const MAJOR_THIRD = 4;
/** The roots of a key's own triads, in semitones above the tonic. Minor includes the major V. */
const MAJOR_KEY_ROOTS = { major: [0, 5, 7], minor: [2, 4, 9, 11] };
const MINOR_KEY_ROOTS = { major: [3, 7, 8, 10], minor: [0, 2, 5, 7] };
/** Added to the share of chords that belong to the key, which is 0..1. */
const FIRST_CHORD_WEIGHT = 0.2;
const LAST_CHORD_WEIGHT = 0.2;
const TONIC_SHARE_WEIGHT = 0.4;

/**
 * Guesses the key from the chords: the tonic that most of them fit, and that opens or closes the
 * song.
 */
export function estimateKey(sheet: Sheet): string | null {
  const triads = listTriads(listChordSequence(sheet.lines));
  const tonics = [...new Map(triads.map((triad) => [triad.key, triad])).values()];
  const candidates = tonics.map((tonic) => ({ key: tonic.key, score: scoreKey(tonic, triads) }));
  candidates.sort((first, second) => second.score - first.score);
  return candidates[0]?.key ?? null;
}

/** Reduces each distinct symbol to its root and third. */
function listTriads(sequence: string[]): Triad[] {
  const countsBySymbol = new Map<string, number>();
  for (const symbol of sequence) countsBySymbol.set(symbol, (countsBySymbol.get(symbol) ?? 0) + 1);

  return [...countsBySymbol].flatMap(([symbol, count]) => {
    const chord = parseChord(symbol);
    if (!chord) return [];
    const { note, pitchClass } = chord.root;
    const intervals = chord.tones.map((tone) => toPitchClass(tone.pitchClass - pitchClass));
    const isMinor = intervals.includes(MINOR_THIRD) && !intervals.includes(MAJOR_THIRD);
    return {
      key: isMinor ? `${note}m` : note,
      pitchClass,
      isMinor,
      share: count / sequence.length,
      isFirst: symbol === sequence[0],
      isLast: symbol === sequence.at(-1),
    };
  });
}

function scoreKey(tonic: Triad, triads: Triad[]): number {
  let score = 0;
  for (const triad of triads) {
    if (isInKey(triad, tonic)) score += triad.share;
    if (triad.key !== tonic.key) continue;
    score += triad.share * TONIC_SHARE_WEIGHT;
    if (triad.isFirst) score += FIRST_CHORD_WEIGHT;
    if (triad.isLast) score += LAST_CHORD_WEIGHT;
  }
  return score;
}

function isInKey(triad: Triad, tonic: Triad): boolean {
  const keyRoots = tonic.isMinor ? MINOR_KEY_ROOTS : MAJOR_KEY_ROOTS;
  const roots = triad.isMinor ? keyRoots.minor : keyRoots.major;
  return roots.includes(toPitchClass(triad.pitchClass - tonic.pitchClass));
}
