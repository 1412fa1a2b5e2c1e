import { formatChordLine, type PairRow, type Segment, type SheetRow } from "@/lib/sheets";

import { formatTextBlock } from "./html";

function formatStack(chordLine: string, text: string): string {
  return formatTextBlock("chords", chordLine) + formatTextBlock("text", text);
}

function formatSegment({ chord, text }: Segment): string {
  // The space keeps a chord without lyrics on the chord line.
  return `<div class="segment">${formatStack(chord?.text ?? "", text || " ")}</div>`;
}

function formatPair({ isMonospace, chords, lyrics, direction, segments }: PairRow): string {
  return isMonospace
    ? formatStack(formatChordLine(chords), lyrics)
    : `<div class="segments" dir="${direction}">${segments.map(formatSegment).join("")}</div>`;
}

function formatContent(row: SheetRow): string {
  switch (row.kind) {
    case "blank":
      return "";
    case "pair":
      return formatPair(row);
    case "tab":
      return formatStack(formatChordLine(row.chords), row.lines.join("\n"));
    default:
      return formatTextBlock("text", row.text);
  }
}

/** A block that a page break does not split. */
export function formatRow(row: SheetRow): string {
  const chorusClass = row.isChorus ? " chorus" : "";
  return `<div class="row ${row.kind}${chorusClass}">${formatContent(row)}</div>`;
}
