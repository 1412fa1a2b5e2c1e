import { readChordToken } from "@/lib/sheets/chordTokens";
import { type Notation, standardizeSymbol } from "@/lib/sheets/notation";
import type { ChordDefinition } from "@/lib/sheets/types";

const MUTED_FRET = -1;
const MAX_FRET = 24;
const MIN_STRING_COUNT = 4;
const KEYWORDS = new Set([
  "base-fret",
  "base_fret",
  "frets",
  "fingers",
  "keys",
  "display",
  "diagram",
  "format",
]);
const MUTED_PATTERN = /^(?:[xn-]|-1)$/i;
const FINGER_PATTERN = /^[1-4]$/;

/** Reads the value of `{define}`. Returns null if it names no chord or gives no usable voicing. */
export function readDefinition(value: string, notation: Notation): ChordDefinition | null {
  const [name = "", ...words] = value.split(/:? +/);
  const chord = readChordToken(name);
  if (!chord?.symbol) return null;
  const symbol = standardizeSymbol(chord.text, chord.symbol, notation);
  const fields = groupByKeyword(words);

  const keys = fields.get("keys")?.map(Number);
  if (keys) return keys.length > 0 && keys.every(Number.isInteger) ? { symbol, keys } : null;

  const baseFret = Number((fields.get("base-fret") ?? fields.get("base_fret"))?.[0]) || 1;
  const frets = splitStringValues(fields.get("frets")).map((fret) => readFret(fret, baseFret));
  if (frets.length < MIN_STRING_COUNT || !frets.every(isValidFret)) return null;

  const fingers = splitStringValues(fields.get("fingers")).map(readFinger);
  return fingers.length === frets.length ? { symbol, frets, fingers } : { symbol, frets };
}

function groupByKeyword(words: string[]): Map<string, string[]> {
  const fields = new Map<string, string[]>();
  let values: string[] = [];
  for (const word of words) {
    if (KEYWORDS.has(word)) {
      values = [];
      fields.set(word, values);
    } else {
      values.push(word);
    }
  }
  return fields;
}

/** Accepts `x 0 2 2 1 0` and `x02210`. */
function splitStringValues(values: string[] = []): string[] {
  return values.length === 1 ? values.join("").split("") : values;
}

function readFret(text: string, baseFret: number): number {
  if (MUTED_PATTERN.test(text)) return MUTED_FRET;
  const fret = Number(text);
  return fret === 0 ? 0 : fret + baseFret - 1;
}

function readFinger(text: string): number {
  return FINGER_PATTERN.test(text) ? Number(text) : 0;
}

function isValidFret(fret: number): boolean {
  return Number.isInteger(fret) && fret >= MUTED_FRET && fret <= MAX_FRET;
}
