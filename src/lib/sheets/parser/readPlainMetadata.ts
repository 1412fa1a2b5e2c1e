import { parseKey } from "@/lib/sheets/keys";

import { createDirective } from "./readDirective";
import type { Statement } from "./types";

const ROMAN_FRETS = ["i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix", "x", "xi", "xii"];
const MAX_CAPO_FRET = ROMAN_FRETS.length;
const MAX_SETUP_LINE_LENGTH = 100;

const KEYWORD_PATTERN = /:|capo|key/i;
/** A value with a bracketed chord is a lyric. */
const NAME_VALUE = " ?:(?!.*\\[[A-H][^\\]]{0,5}\\])(.+)$";
const TITLE_PATTERN = new RegExp(`^(?:title|song)${NAME_VALUE}`, "i");
const ARTIST_PATTERN = new RegExp(`^(?:author/)?artist${NAME_VALUE}`, "i");
const FIELD_START = "(?:^[*([]*|[,;|·(-] ?| {2})";
const FIELD_END = "(?=$| ?[,.;|·*()\\]]| {2}| capo| fret)";
const KEY_LABEL = "(?:key|tom|tono|tonart)(?: ?[:=-] *| of | )";
const KEY_VALUE = "[A-H][#b♯♭]?(?: ?m[a-z]*)?";
const KEY_PATTERN = new RegExp(`${FIELD_START}${KEY_LABEL}\\[?(${KEY_VALUE})\\]?${FIELD_END}`, "i");
const CAPO_LABEL = "capo[ :=-]*(?:(?:on|at|the|fret) )*";
const CAPO_VALUE = `\\d{1,2}|\\b(?:[ivx]{1,4}|none|no capo|no)${FIELD_END}`;
const CAPO_UNIT = "(?:st|nd|rd|th)?\\b(?: fret)?";
const CAPO_PATTERN = new RegExp(`${FIELD_START}${CAPO_LABEL}(${CAPO_VALUE})${CAPO_UNIT}`, "i");
/** Share text states the sounding key, then the written one: `Key Bb · Capo 3 · G shapes`. */
const SHAPES_PATTERN = new RegExp(` ?· (${KEY_VALUE}) shapes$`);
const NO_CAPO_PATTERN = /^\(?no capo\)?$/i;
const WORD_PATTERN = /[\p{L}\d]/u;

/** Reads a fret written as `3`, `3rd fret` or `III`. Returns 0 for anything else. */
export function parseCapo(text: string): number {
  const fret = Number.parseInt(text, 10) || ROMAN_FRETS.indexOf(text.toLowerCase()) + 1;
  return fret > 0 && fret <= MAX_CAPO_FRET ? fret : 0;
}

/**
 * Reads lines such as `Title: Name`, `Key: G` and `Capo on 2nd fret` as directives. A line that
 * says more also stays as a comment. Returns null for a line without metadata.
 */
export function readPlainMetadata(line: string): Statement[] | null {
  if (!KEYWORD_PATTERN.test(line)) return null;
  const text = line.trim();

  const title = TITLE_PATTERN.exec(text)?.[1];
  if (title) return [createDirective("title", title.trim())];
  const artist = ARTIST_PATTERN.exec(text)?.[1];
  if (artist) return [createDirective("artist", artist.trim())];
  if (NO_CAPO_PATTERN.test(text)) return [createDirective("capo", "0")];
  return text.length <= MAX_SETUP_LINE_LENGTH ? readKeyAndCapo(text) : null;
}

function readKeyAndCapo(text: string): Statement[] | null {
  const statements: Statement[] = [];
  const shapeKey = SHAPES_PATTERN.exec(text)?.[1];
  let remainder = text.replace(SHAPES_PATTERN, "");

  const key = KEY_PATTERN.exec(remainder)?.[1];
  if (key && parseKey(key)) {
    statements.push(createDirective("key", shapeKey ?? key));
    remainder = remainder.replace(KEY_PATTERN, "").trim();
  }
  const capo = CAPO_PATTERN.exec(remainder)?.[1];
  if (capo) {
    statements.push(createDirective("capo", String(parseCapo(capo))));
    remainder = remainder.replace(CAPO_PATTERN, "");
  }

  if (statements.length === 0) return null;
  return WORD_PATTERN.test(remainder) ? [...statements, { kind: "comment", text }] : statements;
}
