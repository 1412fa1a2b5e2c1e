import { validateCategoryName } from "../validateCategoryName";

test.each([
  ["", "empty"],
  [" \t ", "empty"],
  ["a".repeat(40), null],
  ["a".repeat(41), "tooLong"],
  [" CAFÉ  set", "duplicate"],
  ["Cafe\u0301 set", "duplicate"],
  ["Café set 2", null],
])("%j has the error %s", (text, expectedError) => {
  expect(validateCategoryName(text, ["Café set"]).error).toBe(expectedError);
});

test("whitespace is trimmed and collapsed", () => {
  expect(validateCategoryName("  Open \n mic ", []).name).toBe("Open mic");
});

test("a NUL character is removed", () => {
  expect(validateCategoryName("Open\0 mic", []).name).toBe("Open mic");
});
