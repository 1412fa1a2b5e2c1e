import { GUITAR, UKULELE } from "@testing/variations";

import { getChordVariations } from "../chordVariations";
import { getInstrumentSetup } from "../instrumentSetup";
import { replacePin } from "../pins";

const G_DEFINITION = { symbol: "G", frets: [3, -1, 0, 0, 8, 7] };

function pinVariation(pins, symbol, index) {
  return replacePin(pins, symbol, GUITAR, getChordVariations(symbol, GUITAR).variations[index]);
}

function getPreferredIndex(symbol, setup, pins) {
  const { variations, preferredVariation } = getChordVariations(symbol, setup, {
    definitions: [],
    pins,
  });
  return variations.indexOf(preferredVariation);
}

describe("a pin", () => {
  test("chooses the chord's variation", () => {
    expect(getPreferredIndex("G", GUITAR, pinVariation([], "G", 2))).toBe(2);
  });

  test("holds when the chord is respelled", () => {
    expect(getPreferredIndex("Bb", GUITAR, pinVariation([], "A#", 1))).toBe(1);
  });

  test("does not apply in another tuning", () => {
    const dropD = getInstrumentSetup("guitar", "dropD", "standard");

    expect(getPreferredIndex("C", dropD, pinVariation([], "C", 1))).toBe(0);
  });

  test("replaces the chord's earlier pin", () => {
    expect(pinVariation(pinVariation([], "G", 1), "G", 2)).toHaveLength(1);
  });

  test("is removed without touching other chords' pins", () => {
    const pins = pinVariation(pinVariation([], "G", 1), "C", 1);

    expect(replacePin(pins, "G", GUITAR, undefined)).toMatchObject([{ symbol: "C" }]);
  });
});

describe("a pin whose frets are not among the variations", () => {
  function lookUpPinnedG(positions) {
    const pins = [{ symbol: "G", instrument: "guitar", tuningId: "standard", positions }];
    return getChordVariations("G", GUITAR, { definitions: [], pins });
  }

  test("still chooses those frets", () => {
    const { preferredVariation } = lookUpPinnedG([3, -1, 0, 4, 3, 3]);

    expect(preferredVariation.voicing.frets).toEqual([3, -1, 0, 4, 3, 3]);
  });

  test("replaces only the last variation", () => {
    const { variations } = lookUpPinnedG([3, -1, 0, 4, 3, 3]);

    expect(variations.slice(0, -1)).toEqual(
      getChordVariations("G", GUITAR).variations.slice(0, -1),
    );
  });

  test("is ignored if they sound a note outside the chord", () => {
    expect(lookUpPinnedG([3, 2, 0, 0, 0, 1]).pinnedVariation).toBeUndefined();
  });

  test("is ignored if they do not fit the instrument", () => {
    expect(lookUpPinnedG([3, 2]).pinnedVariation).toBeUndefined();
  });
});

describe("a song's definition", () => {
  const song = { definitions: [G_DEFINITION], pins: [] };

  test("comes first", () => {
    expect(getChordVariations("G", GUITAR, song).variations[0].voicing.frets).toEqual([
      3, -1, 0, 0, 8, 7,
    ]);
  });

  test("is ignored on an instrument with other strings", () => {
    expect(getChordVariations("G", UKULELE, song).variations[0].voicing.frets).toEqual([
      0, 2, 3, 2,
    ]);
  });
});
