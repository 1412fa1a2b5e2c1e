import { isMarker, isRepeatCount, readChordToken } from "@/lib/sheets/chordTokens";

import { isSectionName } from "./sectionNames";

const BRACKETED_LINE_PATTERN = /^\[([^[\]*][^[\]]*)\]$/;
const LABEL_PATTERN = /^(?:\[([^[\]]{3,40})\]:?|\(([^()]{3,40})\):?|([^:[(]{3,40}):)/;

export interface Heading {
  text: string;
  /** What follows the heading on its line, such as the chords of `Intro: G D`. */
  remainder: string;
}

/** Reads `[Any label]`, or a section name that is bare, in parentheses or before a colon. */
export function readHeading(line: string): Heading | null {
  const text = line.trim();
  const bareText = text.endsWith(":") ? text.slice(0, -1).trimEnd() : text;
  if (isSectionName(bareText)) return { text: bareText, remainder: "" };

  const bracketedText = BRACKETED_LINE_PATTERN.exec(bareText)?.[1]?.trim();
  if (bracketedText && isLabel(bracketedText)) return { text: bracketedText, remainder: "" };

  const match = LABEL_PATTERN.exec(text);
  if (!match) return null;
  const label = (match[1] ?? match[2] ?? match[3] ?? "").trim();
  if (!isSectionName(label)) return null;

  const remainder = text.slice(match[0].length).trim();
  if (isRepeatCount(remainder)) return { text: `${label} ${remainder}`, remainder: "" };
  return { text: label, remainder };
}

function isLabel(text: string): boolean {
  return text.split(/ +/).some((word) => !isMarker(word) && !readChordToken(word));
}
