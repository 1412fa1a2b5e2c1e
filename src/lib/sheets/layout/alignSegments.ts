import { measureText } from "@/lib/sheets/columns";
import type { PositionedChord, Segment } from "@/lib/sheets/types";

import type { AlignedLine } from "./pairRows";

const CHORD_GAP_COLUMNS = 1;
/** Letters of the scripts in which a hyphen can extend a word: Latin, Greek, Cyrillic and Hebrew. */
const WORD_CHARACTER_PATTERN = /[A-Za-z'’\u00c0-\u05ea\u1e00-\u1fff]/;

/** Puts each chord above its text, and stretches the text where chords would otherwise touch. */
export function alignSegments(segments: Segment[]): AlignedLine {
  const chords: PositionedChord[] = [];
  const nextCharacters = listNextCharacters(segments);
  let lyrics = "";
  let column = 0;
  let lastCharacter = "";

  segments.forEach(({ chord, text }, index) => {
    if (chord) chords.push({ text: chord.text, symbol: chord.symbol, column });
    lastCharacter = text.at(-1) ?? lastCharacter;
    const textWidth = measureText(text);
    const isFollowedByChord = chord !== null && index < segments.length - 1;
    const minWidth = isFollowedByChord ? measureText(chord.text) + CHORD_GAP_COLUMNS : 0;

    if (textWidth >= minWidth) {
      lyrics += text;
    } else {
      const isInsideWord = isWordCharacter(lastCharacter) && isWordCharacter(nextCharacters[index]);
      lyrics += text + (isInsideWord ? "-" : " ").repeat(minWidth - textWidth);
    }
    column += Math.max(textWidth, minWidth);
  });
  return { chords, lyrics: lyrics.trimEnd() };
}

/** For each segment, the first lyric character after it. */
function listNextCharacters(segments: Segment[]): string[] {
  const characters: string[] = [];
  let next = "";
  for (let index = segments.length - 1; index >= 0; index -= 1) {
    characters.push(next);
    next = segments[index]?.text[0] ?? next;
  }
  return characters.reverse();
}

function isWordCharacter(character = ""): boolean {
  return WORD_CHARACTER_PATTERN.test(character);
}
