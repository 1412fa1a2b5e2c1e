/** The rules for typed text. The server accepts every value that passes them. */
import { string, type StringSchema } from "yup";

import {
  MAX_ARTIST_LENGTH,
  MAX_BODY_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
} from "@/lib/limits";
import { parseKey } from "@/lib/sheets";

/** The server appends it to a title, and does not count it towards the limit. */
const CONFLICT_COPY_SUFFIX_PATTERN = / \(conflict copy\)$/;
/** Matches every surrogate, and captures those that form a pair. */
const SURROGATE_PATTERN = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;

export const SONG_FIELD_NAMES = ["title", "artist", "key", "body"] as const;

export type SongFieldName = (typeof SONG_FIELD_NAMES)[number];

/** What the user types. An absent artist or key is "". */
export type UserSongFields = Record<SongFieldName, string>;

export type FieldError =
  | { reason: "missingTitle" | "unknownKey" }
  | { reason: "tooLong"; limit: number };

export type SongFieldErrors = Partial<Record<SongFieldName, FieldError>>;

interface FieldRule {
  fieldName: SongFieldName;
  schema: StringSchema;
  error: FieldError;
}

function buildLengthRule(fieldName: SongFieldName, limit: number, schema = string()): FieldRule {
  return { fieldName, schema: schema.max(limit), error: { reason: "tooLong", limit } };
}

const titleWithoutSuffixSchema = string().transform((title: string) =>
  title.replace(CONFLICT_COPY_SUFFIX_PATTERN, ""),
);
const keySchema = string().test((key) => !key || parseKey(key) !== null);

const LENGTH_RULES = [
  buildLengthRule("title", MAX_TITLE_LENGTH, titleWithoutSuffixSchema),
  buildLengthRule("artist", MAX_ARTIST_LENGTH),
  buildLengthRule("body", MAX_BODY_LENGTH),
];
const CONTENT_RULES: FieldRule[] = [
  { fieldName: "title", schema: string().required(), error: { reason: "missingTitle" } },
  { fieldName: "key", schema: keySchema, error: { reason: "unknownKey" } },
];

/** Removes NUL and unpaired surrogates, which the server cannot store and no font draws. */
export function removeUnstorableCharacters(text: string): string {
  return text.replaceAll("\0", "").replace(SURROGATE_PATTERN, "$1");
}

/** Returns the fields as they are stored. The body keeps its spaces, which position its chords. */
export function normalizeSongFields(fields: UserSongFields): UserSongFields {
  return {
    title: removeUnstorableCharacters(fields.title).trim(),
    artist: removeUnstorableCharacters(fields.artist).trim(),
    key: removeUnstorableCharacters(fields.key).trim(),
    body: removeUnstorableCharacters(fields.body),
  };
}

function applyRules(rules: FieldRule[], fields: UserSongFields): SongFieldErrors {
  const failedRules = rules.filter(
    ({ fieldName, schema }) => !schema.isValidSync(fields[fieldName]),
  );
  return Object.fromEntries(failedRules.map(({ fieldName, error }) => [fieldName, error]));
}

/** The errors to show during typing, when a missing title or a partial key is not one yet. */
export function validateSongLengths(fields: UserSongFields): SongFieldErrors {
  return applyRules(LENGTH_RULES, fields);
}

export function validateSongFields(fields: UserSongFields): SongFieldErrors {
  return applyRules([...LENGTH_RULES, ...CONTENT_RULES], normalizeSongFields(fields));
}

/** A sync merge joins several notes, so the limit rises to the next multiple that holds them. */
export function getMaxNoteLength(storedText: string): number {
  return MAX_NOTE_LENGTH * Math.max(1, Math.ceil(storedText.length / MAX_NOTE_LENGTH));
}

export function isValidNote(text: string, maxLength: number): boolean {
  return string().max(maxLength).isValidSync(text);
}
