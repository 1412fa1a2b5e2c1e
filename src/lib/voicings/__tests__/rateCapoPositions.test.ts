import { getChordShape, GUITAR_TUNINGS, rateCapoPositions } from "@/lib/voicings";
import { findFirstFrettedVoicing } from "@/lib/voicings/fretted/frettedVoicings";

import { assertForAllSymbols } from "./symbolArbitraries";

function listEasiestCapos(symbols, instrument, tuning) {
  const ratings = rateCapoPositions(symbols.split(" "), instrument, tuning);
  return ratings.filter(({ isEasiest }) => isEasiest).map(({ capo }) => capo);
}

test.each([
  ["G C D Em", "guitar", 0],
  ["A D E", "guitar", 0],
  ["C F G Am", "guitar", 0],
  ["Ab Db Eb Fm", "guitar", 1],
  ["B E F# G#m", "guitar", 4],
  ["Db Gb Ab Bbm", "ukulele", 1],
  ["N.C.", "guitar", 0],
])("the easiest capo for %s on %s is %i", (symbols, instrument, capo) => {
  expect(listEasiestCapos(symbols, instrument)).toEqual([capo]);
});

test("the ratings follow the tuning", () => {
  expect(listEasiestCapos("G C D Em", "guitar", GUITAR_TUNINGS.halfStepDown)).toEqual([1]);
});

test("each capo fret counts its distinct barre chords", () => {
  const ratings = rateCapoPositions(["Bbm", "A#m"], "guitar");
  expect(ratings.map(({ barreChordCount }) => barreChordCount).join("")).toBe("101111000111");
});

test("the rated voicing is the first variation", () => {
  assertForAllSymbols((symbol) => {
    const shape = getChordShape(symbol, "guitar");
    expect(findFirstFrettedVoicing(shape)).toEqual(shape.variations[0]);
  });
});
