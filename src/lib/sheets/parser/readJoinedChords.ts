import { hasLowercaseRoot, isMarker, readChordToken } from "@/lib/sheets/chordTokens";
import type { SheetChord } from "@/lib/sheets/types";

const PARENTHESIZED_CHORD = "\\([A-H][^()]{0,12}\\)";
const PUNCTUATION = "[-–,~>…]+|\\.+";
/** A single slash inside a token belongs to a bass note. */
const BEAT_SLASHES = "/{2,}|/$";
const JOINER_PATTERN = new RegExp(`(${PARENTHESIZED_CHORD}|${PUNCTUATION}|${BEAT_SLASHES})`);
const DA_CAPO_PATTERN = /^\(?D\.C\.?\)?$/;

/** Reads chords and markers that spaces separate. Returns null if there is a word among them. */
export function readChordList(text: string): SheetChord[] | null {
  const groups = text.split(/ +/).map(readJoinedChords);
  return groups.every((group) => group !== null) ? groups.flat() : null;
}

/** Reads a chord, a marker, or several without spaces (`G-D-Em`). Returns null for a word. */
export function readJoinedChords(text: string): SheetChord[] | null {
  const token = readChordOrMarker(text);
  if (token) return [token];
  if (hasLowercaseRoot(text) || !JOINER_PATTERN.test(text) || DA_CAPO_PATTERN.test(text))
    return null;

  const parts = text.split(JOINER_PATTERN).filter((part) => part !== "");
  if (parts.some(hasLowercaseRoot)) return null;
  const tokens = parts.map(readChordOrMarker);
  return tokens.every((part) => part !== null) ? tokens : null;
}

function readChordOrMarker(text: string): SheetChord | null {
  return readChordToken(text) ?? (isMarker(text) ? { text, symbol: null } : null);
}
