import { parseChord } from "@/lib/chords";

import { listMatchingSymbols, listRootSymbols, ROOTS } from "../chordLibrary";

test("every symbol in the library is a chord", () => {
  expect(ROOTS.flatMap(listRootSymbols).filter((symbol) => !parseChord(symbol))).toEqual([]);
});

test("a typed chord comes before its completions", () => {
  expect(listMatchingSymbols("Am7")).toEqual(["Am7", "Am7b5"]);
});

test("a chord outside the library is found", () => {
  expect(listMatchingSymbols("D/F#")).toEqual(["D/F#"]);
});

test("a lowercase root and spaces are accepted", () => {
  expect(listMatchingSymbols(" f# m7b5")).toEqual(["F#m7b5"]);
});

test("an unfinished symbol lists its completions", () => {
  expect(listMatchingSymbols("Gsu")).toEqual(["Gsus4", "Gsus2"]);
});
