import { splitSegments } from "@/lib/sheets/splitSegments";
import type { PositionedChord, Sheet, SheetLine } from "@/lib/sheets/types";

import { alignChordLines } from "./alignChordLines";
import { alignSegments } from "./alignSegments";
import { joinArabicLetters } from "./joinArabicLetters";
import { layoutStaff } from "./layoutStaff";
import { createPairRows } from "./pairRows";
import type { PairRow, PlainPairRow, PlainRow, SheetRow } from "./types";
import { wrapChordLine } from "./wrapChordLine";
import { wrapLine, wrapText } from "./wrapLine";

/** The width of the rule and the gap at the left of a chorus. */
export const CHORUS_INSET_COLUMNS = 2;
/** Leaves room for notes beside the longest string label. */
const MIN_COLUMN_COUNT = 12;

interface LayoutOptions {
  /** Columns that chorus rows leave free for their rule. */
  chorusInset?: number;
  /**
   * Returns only the first rows, so that a first screen need not wait for a long sheet's layout.
   */
  maxRowCount?: number;
}

/** Breaks a sheet into rows of at most `columnCount` monospace columns. */
export function layoutSheet(
  sheet: Sheet,
  columnCount: number,
  options?: LayoutOptions,
): SheetRow[] {
  return layoutPlainRows(sheet, columnCount, options).map((row) =>
    row.kind === "pair" ? addSegments(row) : row,
  );
}

export function layoutPlainRows(
  sheet: Sheet,
  columnCount: number,
  options: LayoutOptions = {},
): PlainRow[] {
  const { chorusInset = CHORUS_INSET_COLUMNS, maxRowCount = Infinity } = options;
  const rows: PlainRow[] = [];
  let index = 0;
  let nextLine = sheet.lines[index];

  while (nextLine && rows.length < maxRowCount) {
    const lines = nextLine.content.kind === "chords" ? alignChart(sheet.lines, index) : [nextLine];
    for (const line of lines) {
      const freeColumnCount = Math.floor(columnCount) - (line.isChorus ? chorusInset : 0);
      const lineColumnCount =
        freeColumnCount >= MIN_COLUMN_COUNT ? freeColumnCount : MIN_COLUMN_COUNT;
      for (const row of layoutLine(line, lineColumnCount)) rows.push(row);
    }
    index += lines.length;
    nextLine = sheet.lines[index];
  }
  return rows.slice(0, maxRowCount);
}

/** Returns the run of chord lines from `start`, aligned with each other. */
function alignChart(lines: SheetLine[], start: number): SheetLine[] {
  const chart: PositionedChord[][] = [];
  let content = lines[start]?.content;
  while (content?.kind === "chords") {
    chart.push(content.chords);
    content = lines[start + chart.length]?.content;
  }
  return alignChordLines(chart).map((chords, index) => ({
    content: { kind: "chords", chords },
    isChorus: lines[start + index]?.isChorus ?? false,
  }));
}

function layoutLine({ content, isChorus }: SheetLine, columnCount: number): PlainRow[] {
  switch (content.kind) {
    case "blank":
      return [{ kind: "blank", isChorus }];
    case "lyrics":
      return createPairRows(wrapLine(alignSegments(content.segments), columnCount), isChorus);
    case "chords":
      return createPairRows(wrapChordLine(content.chords, columnCount), isChorus);
    case "tab":
      return layoutStaff(content.staff, columnCount, isChorus);
    default:
      return wrapText(content.text, columnCount).map((text) => ({
        kind: content.kind,
        isChorus,
        text,
      }));
  }
}

function addSegments(row: PlainPairRow): PairRow {
  const { kind, isChorus, chords, lyrics, direction, isMonospace } = row;
  const plainSegments = splitSegments(chords, lyrics);
  const segments = direction === "rtl" ? joinArabicLetters(plainSegments) : plainSegments;
  return { kind, isChorus, chords, lyrics, direction, isMonospace, segments };
}
