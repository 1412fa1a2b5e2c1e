import { isBar } from "@/lib/sheets/chordTokens";
import { getEndColumn, shiftColumns } from "@/lib/sheets/columns";
import type { PositionedChord } from "@/lib/sheets/types";

/** A wider measure is an outlier, and does not stretch the other lines of its chart. */
const MAX_ALIGNED_MEASURE_WIDTH = 24;
const OPENING_PATTERN = /^\(+$/;
const CLOSING_PATTERN = /^[),:]+$/;

/**
 * Moves tokens right where a longer chord would touch the next one; the others keep their columns.
 */
export function separateChords(chords: PositionedChord[]): PositionedChord[] {
  let previous: PositionedChord | undefined;
  return chords.map(({ text, symbol, column }) => {
    const mayTouch = !previous || OPENING_PATTERN.test(previous.text) || CLOSING_PATTERN.test(text);
    const minColumn = getEndColumn(previous) + (mayTouch ? 0 : 1);
    previous = { text, symbol, column: Math.max(column, minColumn) };
    return previous;
  });
}

/** Aligns consecutive chord lines at the left edge, with their nth bar lines in one column. */
export function alignChordLines(lines: PositionedChord[][]): PositionedChord[][] {
  const measuresByLine = lines.map(splitMeasures);
  const alignedWidths: number[] = [];
  for (const measures of measuresByLine) {
    measures.forEach(({ width }, index) => {
      const sharedWidth = width <= MAX_ALIGNED_MEASURE_WIDTH ? width : 0;
      alignedWidths[index] = Math.max(alignedWidths[index] ?? 0, sharedWidth);
    });
  }
  return measuresByLine.map((measures) => joinMeasures(measures, alignedWidths));
}

interface Measure {
  /** From the opening bar line, with columns counted from it. */
  tokens: PositionedChord[];
  /** The distance to the next bar line; 0 for the last part of a line. */
  width: number;
}

function splitMeasures(line: PositionedChord[]): Measure[] {
  const groups = groupByBar(line);
  return groups.map((group, index) => {
    const start = group[0]?.column ?? 0;
    const nextBar = groups[index + 1]?.slice(0, 1) ?? [];
    const tokens = separateChords(shiftColumns([...group, ...nextBar], -start));
    return { tokens: tokens.slice(0, group.length), width: tokens[group.length]?.column ?? 0 };
  });
}

/** Splits a line before each bar line. */
export function groupByBar(line: PositionedChord[]): PositionedChord[][] {
  const groups: PositionedChord[][] = [];
  for (const token of line) {
    if (groups.length === 0 || isBar(token)) groups.push([]);
    groups.at(-1)?.push(token);
  }
  return groups;
}

function joinMeasures(measures: Measure[], alignedWidths: number[]): PositionedChord[] {
  const line: PositionedChord[] = [];
  let column = 0;
  measures.forEach(({ tokens, width }, index) => {
    for (const token of shiftColumns(tokens, column)) line.push(token);
    column += Math.max(width, alignedWidths[index] ?? 0);
  });
  return line;
}
