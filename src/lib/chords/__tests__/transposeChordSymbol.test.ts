import { transposeChordSymbol } from "@/lib/chords";

test.each([
  ["Am7", 4, "C#m7"],
  ["Eb", 3, "Gb"],
  ["C/Bb", 1, "Db/B"],
  ["C", -1, "B"],
  ["(D/f#)*", 2, "(E/G#)*"],
  ["A7(9-)", 1, "A#7(9-)"],
  ["C6/9", 2, "D6/9"],
  ["Hm", 1, "Cm"],
  ["Fis/Ais", 1, "G/B"],
  ["D/F＃", 2, "E/G#"],
  ["H♭/f", 0, "H♭/f"],
  ["Bridge", 2, "Bridge"],
])("%s at offset %i is %s", (symbol, offset, expected) => {
  expect(transposeChordSymbol(symbol, offset)).toBe(expected);
});

test("an explicit spelling applies at offset 0", () => {
  expect(transposeChordSymbol("A#m/C#", 0, "flat")).toBe("Bbm/Db");
});

test("a suffix's accidental does not attach to a natural root", () => {
  expect(transposeChordSymbol("F#b5", 1)).toBe("G(b5)");
});
