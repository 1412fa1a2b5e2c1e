import {
  getMaxNoteLength,
  normalizeSongFields,
  removeUnstorableCharacters,
  validateSongFields,
  validateSongLengths,
} from "../validation";

const FIELDS = { title: "Tide", artist: "", key: "", body: "" };

test("a title alone is a valid song", () => {
  expect(validateSongFields(FIELDS)).toEqual({});
});

test("a title of spaces is missing", () => {
  expect(validateSongFields({ ...FIELDS, title: "  " })).toEqual({
    title: { reason: "missingTitle" },
  });
});

describe.each([
  ["title", 200],
  ["artist", 200],
  ["body", 300_000],
])("the %s", (name, limit) => {
  test(`may have ${limit} characters`, () => {
    expect(validateSongFields({ ...FIELDS, [name]: "a".repeat(limit) })).toEqual({});
  });

  test("is refused one character past its limit", () => {
    expect(validateSongFields({ ...FIELDS, [name]: "a".repeat(limit + 1) })).toEqual({
      [name]: { reason: "tooLong", limit },
    });
  });
});

test("the suffix of a conflict copy does not count towards the title's limit", () => {
  expect(validateSongFields({ ...FIELDS, title: `${"a".repeat(200)} (conflict copy)` })).toEqual(
    {},
  );
});

test.each(["G", " Bb ", "f#m", "E minor"])("%j is a valid key", (key) => {
  expect(validateSongFields({ ...FIELDS, key })).toEqual({});
});

test("text that names no key is refused", () => {
  expect(validateSongFields({ ...FIELDS, key: "fast" })).toEqual({ key: { reason: "unknownKey" } });
});

test("a missing title and a partial key are not errors during typing", () => {
  expect(validateSongLengths({ ...FIELDS, title: "", key: "E mino" })).toEqual({});
});

test("normalizing trims every field but the body", () => {
  expect(
    normalizeSongFields({ title: " Tide ", artist: " Jo ", key: "G ", body: "  G\n" }),
  ).toEqual({ title: "Tide", artist: "Jo", key: "G", body: "  G\n" });
});

test("NUL and unpaired surrogates are removed, and an emoji is kept", () => {
  expect(removeUnstorableCharacters("a\0b\ud83c🎸\udfb8")).toBe("ab🎸");
});

test.each([
  [0, 5000],
  [5000, 5000],
  [5001, 10_000],
])("a stored note of %i characters may have %i", (length, expectedMaxLength) => {
  expect(getMaxNoteLength("a".repeat(length))).toBe(expectedMaxLength);
});
