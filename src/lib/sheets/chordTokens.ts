import { parseChord } from "@/lib/chords";
import { memoizeByText } from "@/lib/memoizeByText";

import type { SheetChord } from "./types";

/** The pattern source for `x2` and `2x`. */
export const REPEAT_COUNT = "(?:[x×] ?\\d{1,2}|\\d{1,2} ?[x×])";

const MAX_CHORD_LENGTH = 32;
const ROOT_PATTERN = /^\(?[A-Ha-h]/;
const LOWERCASE_ROOT_PATTERN = /^\(?[a-h]/;
const LOWERCASE_NOTE_PATTERN = /^[a-h]|\/[a-h](?=[#b♯♭]?$)/g;
/** A neck position such as `(III)` or a repeat count, then footnote marks, punctuation or strums. */
const MARKS = `(?:\\((?:[IVX]+|${REPEAT_COUNT})\\))?[*~'†!?,.↓↑]*`;
const BALANCED_TEXT = "(?:[^()]|\\([^()]*\\))+?";
const DECORATED_PATTERN = new RegExp(`^(\\(?)(${BALANCED_TEXT})(${MARKS}(?:\\)${MARKS})?)$`);
const UNDECORATED_PATTERN = /^[\w#/]+$/;
const BAR_PATTERN = /^:?\|+[:.\]]?$/;
const NO_CHORD_PATTERN = /^\(?n\.?c\.?\)?$/i;
const REPEAT_COUNT_PATTERN = new RegExp(`^[([]?${REPEAT_COUNT}[)\\]]?$`, "i");
const PUNCTUATION_PATTERN = /^[-–—|:/\\.,%*~=_^<>()…→]+$/;

interface DecoratedChord {
  prefix: string;
  core: string;
  suffix: string;
}

/** Separates parentheses and marks from a chord: the core of `(Em)*` and of `(Em` is `Em`. */
export function splitDecorations(text: string): DecoratedChord {
  const match = UNDECORATED_PATTERN.test(text) ? null : DECORATED_PATTERN.exec(text);
  return { prefix: match?.[1] ?? "", core: match?.[2] ?? text, suffix: match?.[3] ?? "" };
}

function buildChord(text: string): SheetChord | null {
  if (!ROOT_PATTERN.test(text)) return null;
  const { core, suffix } = splitDecorations(text);
  const isSentenceEnd = hasLowercaseRoot(text) && suffix.includes(".");
  if (isSentenceEnd) return null;
  const symbol = core.replace(LOWERCASE_NOTE_PATTERN, (note) => note.toUpperCase());
  return parseChord(symbol) ? { text, symbol } : null;
}

const getCachedChord = memoizeByText(buildChord);

/** Reads a token as a chord, with its root and bass in either case. Returns null for other text. */
export function readChordToken(text: string): SheetChord | null {
  return text.length > MAX_CHORD_LENGTH ? null : getCachedChord(text);
}

export function hasLowercaseRoot(text: string): boolean {
  return LOWERCASE_ROOT_PATTERN.test(text);
}

export function isBar(token: SheetChord): boolean {
  return token.symbol === null && BAR_PATTERN.test(token.text);
}

export function isNoChord(text: string): boolean {
  return NO_CHORD_PATTERN.test(text);
}

export function isPunctuation(token: SheetChord): boolean {
  return token.symbol === null && PUNCTUATION_PATTERN.test(token.text);
}

export function isRepeatCount(text: string): boolean {
  return REPEAT_COUNT_PATTERN.test(text);
}

/** Whether a token belongs among chords without being one: `N.C.`, `x2`, a bar, a beat slash. */
export function isMarker(text: string): boolean {
  return PUNCTUATION_PATTERN.test(text) || isRepeatCount(text) || isNoChord(text);
}

/** Whether a token is a marker that is also written among words: any but `N.C.`. */
export function isInlineMarker({ text }: SheetChord): boolean {
  return isMarker(text) && !isNoChord(text);
}
