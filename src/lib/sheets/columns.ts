import { eastAsianWidth } from "get-east-asian-width";

import type { PositionedChord, SheetChord } from "./types";

/**
 * Text indexed by monospace column. A wide character is followed by an empty cell, and a combining
 * mark shares the cell of its base. Text with one code unit a column is its own index.
 */
export type Cells = string | string[];

const IRREGULAR_WIDTH_PATTERN = /[^ -\u02ff\u0370-\u0482\u2010-\u2027]/;
const ZERO_WIDTH_PATTERN = /[\p{Mn}\p{Me}\p{Cf}]/u;

export function splitCells(text: string): Cells {
  if (!IRREGULAR_WIDTH_PATTERN.test(text)) return text;

  const cells: string[] = [];
  let baseIndex = -1;
  for (const character of text) {
    if (baseIndex >= 0 && ZERO_WIDTH_PATTERN.test(character)) {
      cells[baseIndex] += character;
      continue;
    }
    baseIndex = cells.length;
    cells.push(character);
    if (eastAsianWidth(character.codePointAt(0) ?? 0) === 2) cells.push("");
  }
  return cells;
}

export function sliceCells(cells: Cells, start: number, end?: number): string {
  return typeof cells === "string" ? cells.slice(start, end) : cells.slice(start, end).join("");
}

/** Counts monospace columns: 2 for `空`, 0 for a combining accent. */
export function measureText(text: string): number {
  return splitCells(text).length;
}

/** A chord symbol has only narrow characters, while an annotation may hold any text. */
export function measureChord({ text, symbol }: SheetChord): number {
  return symbol === null ? measureText(text) : text.length;
}

export function measureIndent(text: string): number {
  return text.length - text.trimStart().length;
}

/** Returns the column after the chord's last character, or 0 without a chord. */
export function getEndColumn(chord: PositionedChord | undefined): number {
  return chord ? chord.column + measureChord(chord) : 0;
}

export function shiftColumns(chords: PositionedChord[], distance: number): PositionedChord[] {
  if (distance === 0) return chords;
  return chords.map(({ text, symbol, column }) => ({
    text,
    symbol,
    column: Math.max(0, column + distance),
  }));
}

/** Writes chords at their columns, with spaces between them. */
export function formatChordLine(chords: PositionedChord[]): string {
  let line = "";
  let endColumn = 0;
  for (const chord of chords) {
    line += " ".repeat(Math.max(0, chord.column - endColumn)) + chord.text;
    endColumn = getEndColumn(chord);
  }
  return line;
}

/** Splits text into words that keep their columns, counted from `startColumn`. */
export function positionWords(text: string, startColumn = 0): PositionedChord[] {
  const words: PositionedChord[] = [];
  let column = startColumn;
  for (const word of text.split(" ")) {
    if (word !== "") words.push({ text: word, symbol: null, column });
    column += measureText(word) + 1;
  }
  return words;
}
