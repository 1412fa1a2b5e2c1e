import { measureChord, measureText } from "@/lib/sheets/columns";
import type { PositionedChord, Segment } from "@/lib/sheets/types";

import { areArabicLettersConnected } from "./joinArabicLetters";
import type { AlignedLine } from "./pairRows";

const CHORD_GAP_COLUMNS = 1;
/** The stroke that extends an Arabic word. */
const TATWEEL = "\u0640";
/**
 * Letters of the scripts in which a hyphen can extend a word: Latin, Greek, Cyrillic and Hebrew.
 */
const WORD_CHARACTER_PATTERN = /[A-Za-z'’\u00c0-\u05ea\u1e00-\u1fff]/;

/** Puts each chord above its text, and stretches the text where chords would otherwise touch. */
export function alignSegments(segments: Segment[]): AlignedLine {
  const chords: PositionedChord[] = [];
  let lyrics = "";
  let previousText = "";
  let lyricsWidth = 0;
  let minChordColumn = 0;

  for (const { chord, text } of segments) {
    const column = Math.max(lyricsWidth, minChordColumn);
    if (chord) {
      chords.push({ text: chord.text, symbol: chord.symbol, column });
      minChordColumn = column + measureChord(chord) + CHORD_GAP_COLUMNS;
    }
    if (text === "") continue;

    if (column > lyricsWidth) lyrics += getPadding(previousText, text).repeat(column - lyricsWidth);
    lyrics += text;
    lyricsWidth = column + measureText(text);
    previousText = text;
  }
  return { chords, lyrics: lyrics.trimEnd() };
}

function getPadding(textBefore: string, textAfter: string): string {
  if (areArabicLettersConnected(textBefore, textAfter)) return TATWEEL;
  const isInsideWord =
    WORD_CHARACTER_PATTERN.test(textBefore.slice(-1)) &&
    WORD_CHARACTER_PATTERN.test(textAfter.charAt(0));
  return isInsideWord ? "-" : " ";
}
