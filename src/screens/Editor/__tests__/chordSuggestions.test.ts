import { suggestChords } from "../chordSuggestions";

test.each([
  ["G", ["G", "Am", "Bm", "C", "D", "Em"]],
  ["Bb", ["Bb", "Cm", "Dm", "Eb", "F", "Gm"]],
  ["e minor", ["Em", "G", "Am", "Bm", "C", "D"]],
  ["D#", ["Eb", "Fm", "Gm", "Ab", "Bb", "Cm"]],
  ["", ["C", "Dm", "Em", "F", "G", "Am"]],
])("an empty song in the key %j gets that key's chords", (key, expectedSymbols) => {
  expect(suggestChords("", key)).toEqual(expectedSymbols);
});

test("the song's own chords come first", () => {
  expect(suggestChords("[D7]Row [C]on", "G")).toEqual(["D7", "C", "G", "Am", "Bm", "D", "Em"]);
});

test("without a key, the key is estimated from the chords", () => {
  expect(suggestChords("E    B    E\nRow on home", "")).toEqual([
    "E",
    "B",
    "F#m",
    "G#m",
    "A",
    "C#m",
  ]);
});

test("a song in German notation gets H for B", () => {
  expect(suggestChords("[Em]Row [H7]on [Am]home", "Em")).toEqual([
    "Em",
    "H7",
    "Am",
    "G",
    "Hm",
    "C",
    "D",
  ]);
});
