import { getPitchClass, spellPitchClass } from "@/lib/chords";

test.each([
  ["Cb", 11],
  ["E#", 5],
  ["b♭", 10],
  ["H", 11],
  ["Am", null],
])("the pitch class of %s is %s", (noteName, expected) => {
  expect(getPitchClass(noteName)).toBe(expected);
});

test.each([
  [10, "flat", "Bb"],
  [10, "sharp", "A#"],
  [-1, "flat", "B"],
])("pitch class %i spelled %s is %s", (pitchClass, spelling, expected) => {
  expect(spellPitchClass(pitchClass, spelling)).toBe(expected);
});
