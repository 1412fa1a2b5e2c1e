import { getEndColumn, shiftColumns } from "@/lib/sheets/columns";
import type { PositionedChord } from "@/lib/sheets/types";

import { groupByBar } from "./alignChordLines";
import { CONTINUATION_INDENT } from "./breaks";
import type { AlignedLine } from "./pairRows";
import { wrapLine } from "./wrapLine";

/** Wraps a line without lyrics at its bar lines, and between chords where a measure is too wide. */
export function wrapChordLine(chords: PositionedChord[], columnCount: number): AlignedLine[] {
  if (getEndColumn(chords.at(-1)) <= columnCount) return [{ chords, lyrics: "" }];
  const rows = wrapAtBars(chords, columnCount);
  return rows.flatMap((row) => wrapLine({ chords: row, lyrics: "" }, columnCount));
}

function wrapAtBars(chords: PositionedChord[], columnCount: number): PositionedChord[][] {
  const measures = attachEnding(groupByBar(chords));
  const rows: PositionedChord[][] = [];
  let row: PositionedChord[] = [];
  let shift = 0;

  measures.forEach((measure, index) => {
    const [bar, ...rest] = measure;
    const lastToken = measures[index + 1]?.[0] ?? measure.at(-1);
    if (bar && row.length > 0 && getEndColumn(lastToken) + shift > columnCount) {
      rows.push(shiftColumns([...row, getClosingBar(bar)], shift));
      const openingBar = getOpeningBar(bar);
      shift = CONTINUATION_INDENT - openingBar.column;
      row = [openingBar, ...rest];
    } else {
      row = row.concat(measure);
    }
  });
  return [...rows, shiftColumns(row, shift)];
}

/** Keeps a final bar line, with any repeat count after it, in the last measure. */
function attachEnding(measures: PositionedChord[][]): PositionedChord[][] {
  const hasFinalChord = measures.at(-1)?.some((token) => token.symbol !== null);
  return hasFinalChord ? measures : [...measures.slice(0, -2), measures.slice(-2).flat()];
}

/** A bar line at a break shows on both rows. Repeat dots stay on the side of their measure. */
function getClosingBar(bar: PositionedChord): PositionedChord {
  return { ...bar, text: bar.text.replace(/:$/, "") };
}

function getOpeningBar(bar: PositionedChord): PositionedChord {
  if (!bar.text.startsWith(":")) return bar;
  return { ...bar, text: bar.text.slice(1), column: bar.column + 1 };
}
