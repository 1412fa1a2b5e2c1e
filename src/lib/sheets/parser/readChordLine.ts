import { hasLowercaseRoot, isMarker, isNoChord, readChordToken } from "@/lib/sheets/chordTokens";
import { measureChord } from "@/lib/sheets/columns";
import type { PositionedChord, SheetChord } from "@/lib/sheets/types";

const TOKEN_PATTERN = / +|:?\|+[:\]]?|:|[^ |:]+/g;
const JOINER_PATTERN = /(\([A-H][^()]{0,12}\)|[-–,~>…]+|\.+|\/{2,}|\/$)/;
const LABEL_PATTERN = /^[^:|]{1,40}:(?= )/;
const PARENTHESES_PATTERN = /\([^()]{1,60}\)/g;
/** In a remark these are words, although they parse as chords. */
const AMBIGUOUS_WORD_PATTERN = /^\(?(?:Am?$|[a-h])/;
/** A symbol with an unknown suffix, such as `A7/x`, which is no evidence of lyrics. */
const UNKNOWN_CHORD_PATTERN = /^[A-H][#b]?m?\d/;
/** `Do` and `Go` are diminished chords only in a line that has other chords. */
const DIMINISHED_WORD_PATTERN = /^\(?[a-h]o\b/i;
const CHART_SPACING_PATTERN = /\S {2}|\|/;
const UNMISTAKABLE_CHORD_PATTERN = /[\d#/]/;
const FINGERING_PATTERN = /[\dx]{4}|(?:[\dx][- ]){5}[\dx]/i;
const TUNING_PATTERN = /\b(?:tuning|tuned?|afinação)\b|\b[DE]b? +Ab? +Db? +Gb? +[ABH]b? +[DE]b?$/i;
/** With single spaces, a line needs this many chords for each word to count as a chord line. */
const MIN_CHORDS_PER_WORD = 4;

/**
 * Reads a line of chords, bars and markers, which may hold a label or a few words of remarks.
 * Returns null for lyrics, and for tunings and fingering legends, which must not be transposed.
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
    const isMostlyWords = wordCount > tokens.length / 2 + 1;
    if (isMostlyWords) return null;
  }

  return isChordLine(line, tokens, wordCount) && !isChordLegend(line) ? tokens : null;
}

/** Replaces words in parentheses, such as `(let ring)`, with as many spaces. */
function maskRemarks(line: string): string {
  if (!line.includes("(")) return line;
  return line.replace(PARENTHESES_PATTERN, (text) => {
    const hasWords = text.split(/ +/).some((word) => !readJoinedChords(word));
    return hasWords ? " ".repeat(text.length) : text;
  });
}

/**
 * Whether a line gives a fingering (`G 320003`) or a tuning, where note names are not to be
 * played.
 */
export function isChordLegend(line: string): boolean {
  return FINGERING_PATTERN.test(line) || TUNING_PATTERN.test(line);
}

/** Reads a chord, a marker, or several without spaces (`G-D-Em`). Returns null for a word. */
export function readJoinedChords(text: string): SheetChord[] | null {
  const token = readChordOrMarker(text);
  if (token) return [token];
  if (hasLowercaseRoot(text) || !JOINER_PATTERN.test(text)) return null;

  const parts = text.split(JOINER_PATTERN).filter((part) => part !== "");
  if (parts.some(hasLowercaseRoot)) return null;
  const tokens = parts.map((part) => readChordOrMarker(part));
  return tokens.every((part) => part !== null) ? tokens : null;
}

function readChordOrMarker(text: string): SheetChord | null {
  return readChordToken(text) ?? (isMarker(text) ? { text, symbol: null } : null);
}

function isChordLine(line: string, tokens: SheetChord[], wordCount: number): boolean {
  const chords = tokens.filter((token) => token.symbol !== null || isNoChord(token.text));
  if (chords.length === 0) return false;
  if (chords.every((chord) => DIMINISHED_WORD_PATTERN.test(chord.text))) return false;

  const hasChartSpacing = CHART_SPACING_PATTERN.test(line);
  const isUnmistakable = chords.some((chord) => UNMISTAKABLE_CHORD_PATTERN.test(chord.text));
  const uppercaseCount = chords.filter((chord) => !hasLowercaseRoot(chord.text)).length;
  if (wordCount === 0) {
    return hasChartSpacing || isUnmistakable || uppercaseCount * 2 >= chords.length;
  }
  if (!hasChartSpacing) return uppercaseCount >= wordCount * MIN_CHORDS_PER_WORD;
  return isUnmistakable ? uppercaseCount >= wordCount : uppercaseCount > wordCount;
}
