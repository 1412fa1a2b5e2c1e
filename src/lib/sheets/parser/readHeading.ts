import { isMarker, isRepeatCount, readChordToken } from "@/lib/sheets/chordTokens";

import { readChordLine } from "./readChordLine";
import { findLeadingSectionName, isSectionName } from "./sectionNames";

/** `**Bridge**` or `--- Bridge ---`. */
const EMPHASIZED_LINE_PATTERN = /^[-–—*=_~]+ ?(\p{L}.{0,40}?):? ?[-–—*=_~]+$/u;
const BRACKETED_LINE_PATTERN = /^\[([^[\]*][^[\]]*)\]$/;
const BRACKETED_LABEL = "\\[([^[\\]]{3,40})\\]:?";
const PARENTHESIZED_LABEL = "\\(([^()]{3,40})\\):?";
const LABEL_BEFORE_COLON = "([^:[(]{3,40}):";
const LABEL_PATTERN = new RegExp(
  `^(?:${BRACKETED_LABEL}|${PARENTHESIZED_LABEL}|${LABEL_BEFORE_COLON})`,
);
/** A wider gap positions the chords above the next line. */
const NAME_SEPARATOR_PATTERN = /^ +[-–—] +|^ {1,2}(?! )/;
/** A single letter names a part, as in `Bridge A`. */
const MIN_CHORD_COUNT = 2;

interface Heading {
  text: string;
  /** What follows the heading on its line, such as the chords of `Intro: G D`. */
  remainder: string;
}

/** Reads `[Any label]`, or a section name with the text that follows it on its line. */
export function readHeading(line: string): Heading | null {
  const text = line.trim();
  return readWholeLine(text) ?? readLabel(text) ?? readNameBeforeChords(text);
}

function readWholeLine(line: string): Heading | null {
  const text = line.endsWith(":") ? line.slice(0, -1).trimEnd() : line;
  const name = EMPHASIZED_LINE_PATTERN.exec(text)?.[1] ?? text;
  if (isSectionName(name)) return { text: name, remainder: "" };

  const label = BRACKETED_LINE_PATTERN.exec(text)?.[1]?.trim();
  return label && hasWord(label) ? { text: label, remainder: "" } : null;
}

function hasWord(text: string): boolean {
  return text.split(/ +/).some((token) => !isMarker(token) && !readChordToken(token));
}

/** Reads a section name in brackets, in parentheses or before a colon. */
function readLabel(line: string): Heading | null {
  const match = LABEL_PATTERN.exec(line);
  if (!match) return null;
  const label = (match[1] ?? match[2] ?? match[3] ?? "").trim();
  if (!isSectionName(label)) return null;

  const remainder = line.slice(match[0].length).trim();
  if (isRepeatCount(remainder)) return { text: `${label} ${remainder}`, remainder: "" };
  return { text: label, remainder };
}

/** Reads `Intro G D` and `Intro - G D`. */
function readNameBeforeChords(line: string): Heading | null {
  const name = findLeadingSectionName(line);
  if (!name) return null;
  const separator = NAME_SEPARATOR_PATTERN.exec(line.slice(name.length))?.[0];
  if (!separator) return null;

  const remainder = line.slice(name.length + separator.length);
  const chords = readChordLine(remainder)?.filter((token) => token.symbol !== null) ?? [];
  return chords.length >= MIN_CHORD_COUNT ? { text: name, remainder } : null;
}
