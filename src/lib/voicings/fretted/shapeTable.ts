import type { Tuning } from "@/lib/voicings/tunings";
import type { Fingering } from "@/lib/voicings/types";

import { MUTED, OPEN } from "./frets";

/**
 * Shapes by chord symbol, the usual one first. "x32010 321" gives the fret of each string, then
 * the finger of each pressed string.
 */
export type ShapesBySymbol = Record<string, string[]>;

export interface ShapeTable {
  tuning: Tuning;
  /** Shapes that are taught at these frets. */
  fixed: ShapesBySymbol;
  /** Shapes without open strings that are taught at every fret. */
  movable: ShapesBySymbol;
}

export function parseShape(notation: string): Fingering {
  const [fretDigits = "", fingerDigits = ""] = notation.split(" ");
  const frets = Array.from(fretDigits, (digit) => (digit === "x" ? MUTED : Number(digit)));
  const remainingFingers = Array.from(fingerDigits, Number);
  const fingers = frets.map((fret) => (fret > OPEN ? (remainingFingers.shift() ?? 0) : 0));
  return { frets, fingers };
}
