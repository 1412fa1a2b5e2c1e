import { formatSheetText, listChordSymbols, parseSheet, transposeSheet } from "@/lib/sheets";

const transposeSymbols = (body, offset, options?) =>
  listChordSymbols(transposeSheet(parseSheet(body), offset, options));

test("a slash bass moves, but the 9 of 6/9 does not", () => {
  expect(transposeSymbols("[G/B]wet [C6/9]slate", 2)).toEqual(["A/C#", "D6/9"]);
});

test("symbols are distinct and have no decorations", () => {
  expect(transposeSymbols("[C]a [(G)]b [C*]c [G]d", 2)).toEqual(["D", "A"]);
});

describe("spelling", () => {
  test.each(["F", "Dm", "Eb"])("the key of %s gives flats", (key) => {
    expect(transposeSymbols(`{key: ${key}}\n[F]wet [C]slate`, 1)).toEqual(["Gb", "Db"]);
  });

  test("without a key, each chord decides for itself", () => {
    expect(transposeSymbols("[C]oh [G]oh [Bb]oh", 3)).toEqual(["D#", "A#", "Db"]);
  });

  test("offset 0 keeps chords as typed", () => {
    expect(transposeSymbols("{key: F}\n[A#]wet [Cb]slate", 0)).toEqual(["A#", "Cb"]);
  });

  test("the song's key takes precedence over the body's", () => {
    expect(transposeSymbols("{key: C}\n[C]oh", 1, { key: "F" })).toEqual(["Db"]);
  });

  test("the player's spelling takes precedence over the key", () => {
    expect(transposeSymbols("{key: F}\n[F]oh", 1, { spelling: "sharp" })).toEqual(["F#"]);
  });

  test("the player's spelling applies at offset 0", () => {
    expect(transposeSymbols("[A#]oh", 0, { spelling: "flat" })).toEqual(["Bb"]);
  });
});

describe("notation", () => {
  test.each([
    ["[H7]figs [B]dates", ["B7", "Bb"]],
    ["[G/H]figs [B]dates [Bb]nuts", ["G/B", "Bb"]],
    ["[B]figs", ["B"]],
    ["[C]figs [a]dates [e7]nuts", ["C", "Am", "Em7"]],
    ["[c]figs [am]dates", ["C", "Am"]],
  ])("%s has the diagrams %j", (body, symbols) => {
    expect(transposeSymbols(body, 0)).toEqual(symbols);
  });

  test("German and lowercase chords display as typed", () => {
    expect(formatSheetText(parseSheet("H7  B  a"))).toBe("H7  B  a");
  });

  test("a transposed German sheet keeps writing B as H", () => {
    expect(formatSheetText(transposeSheet(parseSheet("B   A   h"), 1))).toBe("H   A#  Cm");
  });

  test("the key B of a German sheet is B flat", () => {
    expect(parseSheet("{key: B}\n[B]figs [Hdim]dates").metadata.key).toBe("Bb");
  });

  test("the key B stays B if a German sheet plays H before B", () => {
    expect(parseSheet("{key: B}\n[H]figs [B]dates").metadata.key).toBe("B");
  });
});
