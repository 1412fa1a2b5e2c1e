import {
  formatChordLine,
  getEndColumn,
  measureText,
  positionWords,
  shiftColumns,
  sliceCells,
} from "@/lib/sheets/columns";
import type { PositionedChord, TabStaff } from "@/lib/sheets/types";

import { separateChords } from "./alignChordLines";
import { ChordQueue } from "./ChordQueue";
import { findSystemEnd } from "./findSystemEnd";
import { type AlignedLine, createPairRows } from "./pairRows";
import { splitStaffLines, type StaffLine } from "./splitStaffLines";
import type { PlainRow } from "./types";
import { wrapLine, wrapText } from "./wrapLine";

interface System {
  chords: PositionedChord[];
  strings: string[];
  captionWords: PositionedChord[];
}

/** Wraps a staff into systems that repeat the string names. Remarks beside it move below it. */
export function layoutStaff(staff: TabStaff, columnCount: number, isChorus: boolean): PlainRow[] {
  const chords = separateChords(staff.chords);
  const lines = staff.caption === "" ? staff.strings : [...staff.strings, staff.caption];
  const width = Math.max(getEndColumn(chords.at(-1)), ...lines.map(measureText));
  if (width <= columnCount) return [{ kind: "tab", isChorus, chords, lines }];

  const staffLines = splitStaffLines(staff.strings);
  const systems = splitSystems(staffLines, { ...staff, chords }, columnCount);
  const remarks = staffLines.flatMap(({ remark }) =>
    remark === "" ? [] : wrapText(remark, columnCount),
  );
  return [
    ...systems.flatMap((system) => createSystemRows(system, columnCount, isChorus)),
    ...remarks.map((text): PlainRow => ({ kind: "comment", isChorus, text })),
  ];
}

function splitSystems(
  lines: StaffLine[],
  { chords, caption }: TabStaff,
  columnCount: number,
): System[] {
  const labelWidth = lines[0]?.label.length ?? 0;
  const width = Math.max(...lines.map(({ cells }) => cells.length));
  const chordQueue = new ChordQueue(chords);
  const captionQueue = new ChordQueue(positionWords(caption));
  const systems: System[] = [];
  let start = 0;

  // `start`, `limit` and `end` index the notes; chord and caption columns also count the label.
  do {
    const limit = chordQueue.fitLimit(start + labelWidth, start + columnCount) - labelWidth;
    const end = width <= limit ? Infinity : findSystemEnd(lines, start, limit);
    systems.push({
      chords: shiftColumns(chordQueue.takeBefore(end + labelWidth), -start),
      strings: lines.map(({ label, cells }) => label + sliceCells(cells, start, end)),
      captionWords: shiftColumns(captionQueue.takeBefore(end + labelWidth), -start),
    });
    start = end;
  } while (start < width);
  return systems;
}

function createSystemRows(system: System, columnCount: number, isChorus: boolean): PlainRow[] {
  const chords = system.chords.filter((chord) => getEndColumn(chord) <= columnCount);
  const overflow = wrapTokens(system.chords.slice(chords.length), columnCount);
  const captionLines = wrapTokens(system.captionWords, columnCount).map((row) =>
    formatChordLine(row.chords),
  );
  return [
    { kind: "tab", isChorus, chords, lines: [...system.strings, ...captionLines] },
    ...createPairRows(overflow, isChorus),
  ];
}

function wrapTokens(tokens: PositionedChord[], columnCount: number): AlignedLine[] {
  return tokens.length === 0 ? [] : wrapLine({ chords: tokens, lyrics: "" }, columnCount);
}
