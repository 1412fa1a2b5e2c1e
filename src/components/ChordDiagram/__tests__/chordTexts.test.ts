import "@/locales";
import { getVariation, GUITAR, PIANO, UKULELE } from "@testing/variations";

import { parseChord } from "@/lib/chords";
import { getInstrumentSetup } from "@/lib/diagrams";

import { describeVariation, formatChordName, formatTuningName } from "../chordTexts";

test("a slash chord's name ends with its bass", () => {
  expect(formatChordName(parseChord("Am7/G"))).toBe("A minor seventh over G");
});

test("a fretboard is described string by string", () => {
  expect(describeVariation(getVariation("Am", UKULELE))).toBe(
    "String 4, fret 2, finger 2. String 3 open. String 2 open. String 1 open",
  );
});

test("a barre is described first", () => {
  expect(describeVariation(getVariation("Bm"))).toMatch(
    /^Finger 1 barres strings 5 to 1 at fret 2\. String 6 muted/,
  );
});

test("piano keys are described with their accidentals in words", () => {
  expect(describeVariation(getVariation("D", PIANO))).toBe(
    "D, right hand, finger 1. F sharp, right hand, finger 3. A, right hand, finger 5",
  );
});

test("a non-standard tuning is named", () => {
  expect(formatTuningName(getInstrumentSetup("guitar", "dropD", "standard"))).toBe("Drop D tuning");
});

test("standard tuning is not named", () => {
  expect(formatTuningName(GUITAR)).toBeNull();
});
