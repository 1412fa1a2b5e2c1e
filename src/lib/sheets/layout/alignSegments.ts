import { isPunctuation } from "@/lib/sheets/chordTokens";
import { getEndColumn, measureText } from "@/lib/sheets/columns";
import type { PositionedChord, Segment, SheetChord } from "@/lib/sheets/types";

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
  let lastChord: PositionedChord | undefined;

  for (const { chord, text } of segments) {
    const column = chord && lastChord ? getChordColumn(chord, lastChord, lyricsWidth) : lyricsWidth;
    if (chord) {
      lastChord = { text: chord.text, symbol: chord.symbol, column };
      chords.push(lastChord);
    }
    if (text === "") continue;

    if (column > lyricsWidth) lyrics += getPadding(previousText, text).repeat(column - lyricsWidth);
    lyrics += text;
    lyricsWidth = column + measureText(text);
    previousText = text;
  }
  return { chords, lyrics: lyrics.trimEnd() };
}

function getChordColumn(chord: SheetChord, previous: PositionedChord, textColumn: number): number {
  const endColumn = getEndColumn(previous);
  if (textColumn === endColumn && canTouch(previous, chord)) return textColumn;
  return Math.max(textColumn, endColumn + CHORD_GAP_COLUMNS);
}

/** Punctuation needs no gap, as in `|G-D`, but a chord after a slash would read as a bass note. */
function canTouch(first: SheetChord, second: SheetChord): boolean {
  return first.text !== "/" && (isPunctuation(first) || isPunctuation(second));
}

function getPadding(textBefore: string, textAfter: string): string {
  if (areArabicLettersConnected(textBefore, textAfter)) return TATWEEL;
  const isInsideWord =
    WORD_CHARACTER_PATTERN.test(textBefore.slice(-1)) &&
    WORD_CHARACTER_PATTERN.test(textAfter.charAt(0));
  return isInsideWord ? "-" : " ";
}
