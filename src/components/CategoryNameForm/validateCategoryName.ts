import { string } from "yup";

import { MAX_CATEGORY_NAME_LENGTH } from "@/lib/limits";
import { removeUnstorableCharacters } from "@/lib/songs/validation";

interface CategoryNameValidation {
  /** The text as it is stored: composed characters, single spaces, none at either end. */
  name: string;
  error: "empty" | "tooLong" | "duplicate" | null;
}

const nameSchema = string()
  .defined()
  .transform((text: string) => removeUnstorableCharacters(text).normalize().replace(/\s+/g, " "))
  .trim();

/** A name is a duplicate if it equals one of `otherNames` in anything but case. */
export function validateCategoryName(text: string, otherNames: string[]): CategoryNameValidation {
  const lowercaseNames = otherNames.map((name) => name.toLowerCase());
  const rules = [
    { error: "empty", schema: nameSchema.required() },
    { error: "tooLong", schema: nameSchema.max(MAX_CATEGORY_NAME_LENGTH) },
    { error: "duplicate", schema: nameSchema.lowercase().notOneOf(lowercaseNames) },
  ] as const;
  const failedRule = rules.find(({ schema }) => !schema.isValidSync(text));
  return { name: nameSchema.cast(text), error: failedRule?.error ?? null };
}
