import { type Chord, parseChord, toPitchClass } from "@/lib/chords";
import { hasNonChordBass } from "@/lib/voicings/tones";
import type { Tuning } from "@/lib/voicings/tunings";
import type { FrettedQuery } from "@/lib/voicings/types";

import { getLowestFret, MUTED, OPEN } from "./frets";
import { GUITAR_SHAPE_TABLES } from "./guitarShapes";
import { parseShape } from "./shapeTable";
import { UKULELE_SHAPE_TABLE } from "./ukuleleShapes";

type ShapeKind = "fixed" | "movable";

export interface FamiliarShape {
  kind: ShapeKind;
  symbol: string;
  tuning: Tuning;
  fingers: number[];
  /** Subtracted from the cost of a voicing with this shape. */
  bonus: number;
}

const BONUSES = {
  fixed: { usual: 12, alternative: 7 },
  movable: { usual: 5, alternative: 3 },
};
/** Greater than the number of distinct fret values. */
const KEY_RADIX = 32;

/**
 * Encodes `frets` as an integer with one digit for each string, 0 for muted. The leading 1 keeps
 * string counts distinct. A movable shape has the same key at every position.
 */
function getShapeKey(frets: number[], kind: ShapeKind): number {
  const originFret = kind === "movable" ? getLowestFret(frets) : OPEN;
  let key = 1;
  for (const fret of frets) {
    const digit = fret === MUTED ? 0 : fret - originFret + 1;
    key = key * KEY_RADIX + digit;
  }
  return key;
}

function indexShapes(kind: ShapeKind): Map<number, FamiliarShape[]> {
  const shapesByKey = new Map<number, FamiliarShape[]>();
  for (const table of [...GUITAR_SHAPE_TABLES, UKULELE_SHAPE_TABLE]) {
    for (const [symbol, notations] of Object.entries(table[kind])) {
      notations.map(parseShape).forEach(({ frets, fingers }, index) => {
        const key = getShapeKey(frets, kind);
        const bonus = index === 0 ? BONUSES[kind].usual : BONUSES[kind].alternative;
        const shape = { kind, symbol, tuning: table.tuning, fingers, bonus };
        shapesByKey.set(key, [...(shapesByKey.get(key) ?? []), shape]);
      });
    }
  }
  return shapesByKey;
}

const SHAPE_INDEXES = { fixed: indexShapes("fixed"), movable: indexShapes("movable") };

/** Whether the two tunings differ by one interval, octaves aside, on every sounding string. */
function areTuningsParallel(first: Tuning, second: Tuning, frets: number[]): boolean {
  const offsets = first
    .map((pitch, index) => toPitchClass(pitch - (second[index] ?? 0)))
    .filter((_, index) => frets[index] !== MUTED);
  return offsets.every((offset) => offset === offsets[0]);
}

function countNotes(chord: Chord): number {
  return chord.tones.length + (hasNonChordBass(chord) ? 1 : 0);
}

/**
 * False for a shape that is taught for a chord with more or fewer tones, as Am7/G is for Am/G.
 * On ukulele a slash note is one more tone, so there Am7 is the shape of Am/G.
 */
function isTaughtForChord(
  shape: FamiliarShape,
  { chord, instrument, tuning }: FrettedQuery,
): boolean {
  const shapeChord = parseChord(shape.symbol);
  const noteCount = Math.min(countNotes(chord), tuning.length);
  if (!shapeChord || countNotes(shapeChord) !== noteCount) return false;
  return instrument === "ukulele" || shapeChord.tones.length === chord.tones.length;
}

function findShapeOfKind(
  frets: number[],
  query: FrettedQuery,
  kind: ShapeKind,
): FamiliarShape | undefined {
  const shapes = SHAPE_INDEXES[kind].get(getShapeKey(frets, kind));
  return shapes?.find(
    (shape) =>
      areTuningsParallel(shape.tuning, query.tuning, frets) && isTaughtForChord(shape, query),
  );
}

function findExactShape(frets: number[], query: FrettedQuery): FamiliarShape | undefined {
  const fixedShape = findShapeOfKind(frets, query, "fixed");
  if (fixedShape || frets.includes(OPEN)) return fixedShape;
  return findShapeOfKind(frets, query, "movable");
}

/** Mutes the open bass strings one by one: D/A x00232 gives the entry of D xx0232. */
function findShapeAboveOpenBass(frets: number[], query: FrettedQuery): FamiliarShape | undefined {
  const upperQuery = { ...query, chord: { ...query.chord, bass: null } };
  const upperFrets = [...frets];
  const bassIndex = frets.findIndex((fret) => fret !== MUTED);
  for (let index = bassIndex; frets[index] === OPEN; index++) {
    upperFrets[index] = MUTED;
    const shape = findExactShape(upperFrets, upperQuery);
    if (shape) return shape;
  }
  return undefined;
}

/** The table entry for `frets`. A guitar slash chord may add open bass strings to an entry. */
export function findFamiliarShape(frets: number[], query: FrettedQuery): FamiliarShape | undefined {
  const shape = findExactShape(frets, query);
  if (shape || !query.chord.bass || query.instrument !== "guitar") return shape;
  return findShapeAboveOpenBass(frets, query);
}
