import { insertBrackets, insertChord } from "../chordInsertion";

/** Applies `edit` to a text in which "|" marks the caret. */
function applyEdit(markedText, edit) {
  const input = { text: markedText.replace("|", ""), caretIndex: markedText.indexOf("|") };
  const { text, caretIndex } = edit(input);
  return `${text.slice(0, caretIndex)}|${text.slice(caretIndex)}`;
}

test.each([
  ["|", "[Am]|"],
  ["Row |on", "Row [Am]|on"],
  ["Row [|]on", "Row [Am]|on"],
  ["[G|7]Row", "[G7][Am]|Row"],
  ["[G]Row |[C]on", "[G]Row [Am]|[C]on"],
  ["[ Row|\n[C]on", "[ Row[Am]|\n[C]on"],
])("inserting Am into %j gives %j", (markedText, expected) => {
  expect(applyEdit(markedText, (input) => insertChord(input, "Am"))).toBe(expected);
});

test("inserting brackets puts the caret between them", () => {
  expect(applyEdit("Row |on", insertBrackets)).toBe("Row [|]on");
});

test("inserting brackets inside a chord moves the caret past it", () => {
  expect(applyEdit("[F#m|]Row", insertBrackets)).toBe("[F#m]|Row");
});
