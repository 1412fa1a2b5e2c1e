import type { PositionedChord } from "@/lib/sheets/types";

import type { PlainPairRow } from "./types";

/** Chords at their columns above a line of text. */
export interface AlignedLine {
  chords: PositionedChord[];
  lyrics: string;
}

/** Anything but Latin, Greek, Cyrillic, punctuation and currency signs. */
const FALLBACK_GLYPH_PATTERN = /[^ -\u052f\u1e00-\u20bf]/;
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LETTER_PATTERN = /\p{L}/u;

/** Makes the rows of one wrapped line. They share the direction of the line's first letter. */
export function createPairRows(parts: AlignedLine[], isChorus: boolean): PlainPairRow[] {
  const isMonospace = !parts.some(({ lyrics }) => FALLBACK_GLYPH_PATTERN.test(lyrics));
  const direction = isMonospace ? "ltr" : getDirection(parts);
  return parts.map(({ chords, lyrics }) => ({
    kind: "pair",
    isChorus,
    chords,
    lyrics,
    direction,
    isMonospace,
  }));
}

function getDirection(parts: AlignedLine[]): PlainPairRow["direction"] {
  const firstLetter = LETTER_PATTERN.exec(parts.map(({ lyrics }) => lyrics).join(""))?.[0] ?? "";
  return RIGHT_TO_LEFT_PATTERN.test(firstLetter) ? "rtl" : "ltr";
}
