import { getPitchClass, type Spelling, toPitchClass } from "@/lib/chords";

const RELATIVE_MAJOR_INTERVAL = 3;
const KEY_PATTERN = /^([A-H]) ?(#|♯|sharp|b|♭|flat)?[ -]?(m|mi|min|minor|moll|maj|major|dur)?$/i;
const FLAT_PATTERN = /^(?:b|♭|flat)$/i;
const MINOR_WORD_PATTERN = /^(?:mi|min|minor|moll)$/i;
const NATURAL_KEYS_WITH_FLATS = new Set(["F", "Dm", "Gm", "Cm", "Fm"]);
/** The tonics of Db, Eb, F, Ab and Bb major. */
const FLAT_MAJOR_PITCH_CLASSES = new Set([1, 3, 5, 8, 10]);

/** Standardizes a key: `e minor` gives `Em` and `H` gives `B`. Returns null for any other text. */
export function parseKey(text: string): string | null {
  const match = KEY_PATTERN.exec(text.trim());
  if (!match) return null;

  const [, letter = "", accidental, mode = ""] = match;
  let key = letter.toUpperCase().replace("H", "B");
  if (accidental) key += FLAT_PATTERN.test(accidental) ? "b" : "#";
  return mode === "m" || MINOR_WORD_PATTERN.test(mode) ? `${key}m` : key;
}

export function hasFlatSignature(key: string): boolean {
  return key.includes("b") || NATURAL_KEYS_WITH_FLATS.has(key);
}

/** Returns the usual spelling of the key `offset` semitones above `key`: flat for G + 3 (Bb). */
export function getSignatureSpelling(key: string, offset: number): Spelling {
  const isMinor = key.endsWith("m");
  const tonic = getPitchClass(isMinor ? key.slice(0, -1) : key) ?? 0;
  const majorTonic = tonic + offset + (isMinor ? RELATIVE_MAJOR_INTERVAL : 0);
  return FLAT_MAJOR_PITCH_CLASSES.has(toPitchClass(majorTonic)) ? "flat" : "sharp";
}
