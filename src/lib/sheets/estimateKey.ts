import { parseChord, toPitchClass } from "@/lib/chords";

import { listChordSequence } from "./sheetChords";
import type { Sheet } from "./types";

interface Triad {
  /** The key that has this triad as its tonic, such as `F#m`. */
  key: string;
  pitchClass: number;
  isMinor: boolean;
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

/** Guesses the key from the chords: the tonic that most of them fit, and that opens or closes the song. */
export function estimateKey(sheet: Sheet): string | null {
  const sequence = listChordSequence(sheet.lines);
  const triadsBySymbol = new Map(
    [...new Set(sequence)].map((symbol) => [symbol, getTriad(symbol)]),
  );
  const triads = sequence.flatMap((symbol) => triadsBySymbol.get(symbol) ?? []);
  const tonics = new Map(triads.map((triad) => [triad.key, triad]));

  const candidates = [...tonics.values()].map((tonic) => ({
    tonic,
    score: scoreKey(tonic, triads),
  }));
  candidates.sort((first, second) => second.score - first.score);
  return candidates[0]?.tonic.key ?? null;
}

function getTriad(symbol: string): Triad | null {
  const chord = parseChord(symbol);
  if (!chord) return null;
  const { note, pitchClass } = chord.root;
  const intervals = chord.tones.map((tone) => toPitchClass(tone.pitchClass - pitchClass));
  const isMinor = intervals.includes(MINOR_THIRD) && !intervals.includes(MAJOR_THIRD);
  return { key: isMinor ? `${note}m` : note, pitchClass, isMinor };
}

function scoreKey(tonic: Triad, triads: Triad[]): number {
  const fittingCount = triads.filter((triad) => isInKey(triad, tonic)).length;
  const tonicCount = triads.filter((triad) => triad.key === tonic.key).length;
  let score = (fittingCount + tonicCount * TONIC_SHARE_WEIGHT) / triads.length;
  if (triads[0]?.key === tonic.key) score += FIRST_CHORD_WEIGHT;
  if (triads.at(-1)?.key === tonic.key) score += LAST_CHORD_WEIGHT;
  return score;
}

function isInKey(triad: Triad, tonic: Triad): boolean {
  const keyRoots = tonic.isMinor ? MINOR_KEY_ROOTS : MAJOR_KEY_ROOTS;
  const roots = triad.isMinor ? keyRoots.minor : keyRoots.major;
  return roots.includes(toPitchClass(triad.pitchClass - tonic.pitchClass));
}
