import { isMarker, readChordToken } from "@/lib/sheets/chordTokens";
import { measureChord, measureText, positionWords } from "@/lib/sheets/columns";
import type { LineContent, PositionedChord, Segment, SheetChord } from "@/lib/sheets/types";

import { readChordList } from "./readJoinedChords";

const CHORD = "[A-H][^[\\]]{0,12}";
const NEXT_CHORD = `\\] {0,3}\\[${CHORD}`;
/** Bracketed chords in parentheses: `([A] [Dm])`. */
const OPTIONAL_CHORDS_PATTERN = new RegExp(`\\(\\[(${CHORD}(?:${NEXT_CHORD}){0,8})\\]\\)`, "g");
/** Any letter but those of the markers `N.C.` and `x2`. */
const LYRIC_LETTER_PATTERN = /[abd-mo-wyz]/i;

/** Splits a line at its bracketed chords. Brackets that hold anything else stay in the text. */
export function splitAtBrackets(writtenLine: string): Segment[] {
  const line = writtenLine.includes("([") ? encloseParentheses(writtenLine) : writtenLine;
  const segments: Segment[] = [];
  let chord: SheetChord | null = null;
  let textStart = 0;
  let openIndex = line.indexOf("[");
  let closeIndex = line.indexOf("]", openIndex);

  while (openIndex >= 0 && closeIndex >= 0) {
    const nextOpenIndex = line.indexOf("[", openIndex + 1);
    const isInnermost = nextOpenIndex < 0 || nextOpenIndex > closeIndex;
    if (isInnermost) {
      for (const next of readBracket(line.slice(openIndex + 1, closeIndex))) {
        const text = line.slice(textStart, openIndex);
        if (chord || text !== "") segments.push({ chord, text });
        chord = next;
        textStart = closeIndex + 1;
      }
      closeIndex = line.indexOf("]", nextOpenIndex);
    }
    openIndex = nextOpenIndex;
  }

  segments.push({ chord, text: line.slice(textStart) });
  return segments;
}

/** Rewrites `([A] [Dm])` as `[(A] [Dm)]`, so that the parentheses show with the chords. */
function encloseParentheses(line: string): string {
  return line.replace(OPTIONAL_CHORDS_PATTERN, (text, content: string) => {
    const hasOnlyChords = content.split(/\] *\[/).every((token) => readChordToken(token));
    return hasOnlyChords ? `[(${content})]` : text;
  });
}

function readBracket(content: string): SheetChord[] {
  const chord = readChordToken(content);
  if (chord) return [chord];

  const text = content.trim();
  const isAnnotation = text.startsWith("*") && text.length > 1;
  if (isAnnotation) return [{ text: text.slice(1).trim(), symbol: null }];
  return readChordList(text) ?? [];
}

export function hasChordSymbols(segments: Segment[]): boolean {
  return segments.some((segment) => segment.chord?.symbol);
}

/** Unlike `hasChordSymbols`, counts annotations and markers too. */
export function hasChords(segments: Segment[]): boolean {
  return segments.some((segment) => segment.chord !== null);
}

/** Makes a lyric line, or a chord line if only markers stand between the chords: `| [G] . | x2`. */
export function createBracketedLine(segments: Segment[]): LineContent {
  if (segments.some(hasLyrics)) return { kind: "lyrics", segments };
  return { kind: "chords", chords: flattenSegments(segments) };
}

function hasLyrics({ text }: Segment): boolean {
  if (LYRIC_LETTER_PATTERN.test(text)) return true;
  return text.split(" ").some((word) => word !== "" && !isMarker(word));
}

/** Puts chords and their text on one line. A chord's closing bracket becomes a space. */
export function flattenSegments(segments: Segment[]): PositionedChord[] {
  const tokens: PositionedChord[] = [];
  let column = 0;
  for (const { chord, text } of segments) {
    if (chord) {
      tokens.push({ text: chord.text, symbol: chord.symbol, column });
      column += measureChord(chord) + (/^[),:]/.test(text) ? 0 : 1);
    }
    for (const word of positionWords(text, column)) tokens.push(word);
    column += measureText(text);
  }
  return tokens;
}
