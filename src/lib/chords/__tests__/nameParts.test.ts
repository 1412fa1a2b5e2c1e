import { listNameParts, parseChord } from "@/lib/chords";
import music from "@/locales/en/music.json";

test.each([
  ["D/F#", "major"],
  ["Bm", "minor"],
  ["E7", "dominant seventh"],
  ["C7M", "major seventh"],
  ["Am6", "minor sixth"],
  ["AmM7", "minor major seventh"],
  ["Bø", "half-diminished seventh"],
  ["B°7", "diminished seventh"],
  ["G+", "augmented"],
  ["G7+", "dominant seventh sharp five"],
  ["E5", "power chord"],
  ["D4", "suspended fourth"],
  ["Dadd4", "major add four"],
  ["A9sus4", "dominant ninth suspended fourth"],
  ["C2", "major add nine"],
  ["C6/9", "major sixth add nine"],
  ["Dm11", "minor eleventh"],
  ["G13b9", "dominant thirteenth flat nine"],
  ["C7no3", "dominant seventh with no third"],
])("%s is named %s", (symbol, expected) => {
  const words = listNameParts(parseChord(symbol)).map((part) => music.nameParts[part]);
  expect(words.join(" ")).toBe(expected);
});
