import { hasLowercaseRoot, isNoChord } from "@/lib/sheets/chordTokens";
import { measureChord } from "@/lib/sheets/columns";
import type { PositionedChord, SheetChord } from "@/lib/sheets/types";

import { isLegend } from "./isLegend";
import { readChordList, readJoinedChords } from "./readJoinedChords";

/** Spaces, a bar line, a colon, or the text between them. */
const TOKEN_PATTERN = / +|:?\|+[:\]]?|:|[^ |:]+/g;
const LABEL_PATTERN = /^[^:|]{1,40}:(?= )/;
const PARENTHESES_PATTERN = /\([^()]{1,60}\)/g;
const FINAL_INSTRUCTION_PATTERN = / (?:twice|\d times|repeat(?: (?:and|to) fade)?|fade out)$/i;
/** In a remark these are words, although they parse as chords. */
const AMBIGUOUS_WORD_PATTERN = /^\(?(?:Am?$|[a-h])/;
/** A symbol with an unknown suffix, such as `A7/x`, which is no evidence of lyrics. */
const UNKNOWN_CHORD_PATTERN = /^[A-H][#b]?m?\d/;
/** `Do` and `Go` are diminished chords only in a line that has other chords. */
const DIMINISHED_WORD_PATTERN = /^\(?[a-h]o\b/i;
const CHART_SPACING_PATTERN = /\S {2}|\|/;
/** Characters that no word has. */
const UNAMBIGUOUS_CHORD_PATTERN = /[\d#/]/;
/** With single spaces, a line needs this many chords for each word to count as a chord line. */
const MIN_CHORDS_PER_WORD = 4;

/**
 * Reads a line of chords, bars and markers, which may hold a label or a few words of remarks.
 * Returns null for lyrics, and for a legend, which must not be transposed.
 */
export function readChordLine(line: string): PositionedChord[] | null {
  const labelLength = LABEL_PATTERN.exec(line)?.[0].length ?? 0;
  const maskedLine = maskRemarks(line);
  const tokens: PositionedChord[] = [];
  let wordCount = 0;
  let nextIndex = 0;
  let column = 0;

  for (const text of line.match(TOKEN_PATTERN) ?? []) {
    const index = nextIndex;
    nextIndex += text.length;
    if (text.startsWith(" ")) {
      column += text.length;
      continue;
    }
    const isLabel = index < labelLength;
    const isRemark = maskedLine[index] === " ";
    const isText = isLabel || (isRemark && AMBIGUOUS_WORD_PATTERN.test(text));
    const parts = isText ? null : readJoinedChords(text);
    if (!parts && !isLabel && !isRemark && !UNKNOWN_CHORD_PATTERN.test(text)) wordCount += 1;

    for (const part of parts ?? [{ text, symbol: null }]) {
      tokens.push({ text: part.text, symbol: part.symbol, column });
      column += measureChord(part);
    }
    // Ends the scan of a lyric line after its first few words.
    const isMostlyWords = wordCount > tokens.length / 2 + 1;
    if (isMostlyWords) return null;
  }

  return isChordLine(line, tokens, wordCount) && !isLegend(line) ? tokens : null;
}

/** Replaces remarks, such as `(let ring)` and a final `twice`, with as many spaces. */
function maskRemarks(line: string): string {
  return line
    .replace(PARENTHESES_PATTERN, (text) => (readChordList(text) ? text : maskText(text)))
    .replace(FINAL_INSTRUCTION_PATTERN, maskText);
}

function maskText(text: string): string {
  return " ".repeat(text.length);
}

function isChordLine(line: string, tokens: SheetChord[], wordCount: number): boolean {
  const chords = tokens.filter((token) => token.symbol !== null || isNoChord(token.text));
  if (chords.length === 0) return false;
  if (chords.every((chord) => DIMINISHED_WORD_PATTERN.test(chord.text))) return false;

  const hasChartSpacing = CHART_SPACING_PATTERN.test(line);
  const hasUnambiguousChord = chords.some((chord) => UNAMBIGUOUS_CHORD_PATTERN.test(chord.text));
  const uppercaseCount = chords.filter((chord) => !hasLowercaseRoot(chord.text)).length;
  const lowercaseCount = chords.length - uppercaseCount;
  if (wordCount === 0) {
    return hasChartSpacing || hasUnambiguousChord || uppercaseCount >= lowercaseCount;
  }
  if (!hasChartSpacing) return uppercaseCount >= wordCount * MIN_CHORDS_PER_WORD;
  return hasUnambiguousChord ? uppercaseCount >= wordCount : uppercaseCount > wordCount;
}
