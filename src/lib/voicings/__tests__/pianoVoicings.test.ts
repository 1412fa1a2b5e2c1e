import { getChordShape } from "@/lib/voicings";

import { assertForAllSymbols } from "./symbolArbitraries";

function listVariations(symbol) {
  return getChordShape(symbol, "piano").variations;
}

function listHandValues(voicing, field, hand) {
  return voicing[field].filter((_, index) => voicing.hands[index] === hand);
}

function isAscending(numbers) {
  return numbers.every((number, index) => index === 0 || number > numbers[index - 1]);
}

test("a triad has root position, two inversions, then two hands", () => {
  expect(listVariations("C").map(({ kind, keys }) => [kind, keys])).toEqual([
    ["rootPosition", [60, 64, 67]],
    ["firstInversion", [64, 67, 72]],
    ["secondInversion", [67, 72, 76]],
    ["twoHands", [48, 60, 64, 67]],
    ["twoHands", [48, 64, 67, 72]],
  ]);
});

test.each([
  ["C", ["135", "125", "135"]],
  ["F#m", ["135", "125", "135"]],
  ["G7", ["1235", "1245", "1235", "1245"]],
])("the inversions of %s are fingered %j", (symbol, expected) => {
  const inversions = listVariations(symbol).filter(({ kind }) => kind !== "twoHands");
  expect(inversions.map(({ fingers }) => fingers.join(""))).toEqual(expected);
});

test("the left hand takes a slash note outside the chord", () => {
  expect(listVariations("C/D")[0]).toMatchObject({
    keys: [50, 60, 64, 67],
    hands: ["left", "right", "right", "right"],
    fingers: [5, 1, 3, 5],
  });
});

const RULES = {
  "has ascending keys": ({ keys }) => isAscending(keys),
  "sounds only chord tones and the slash note": ({ keys }, { tones, bass }) =>
    keys.every((key) => [...tones, bass].some((note) => note?.pitchClass === key % 12)),
  "sounds every required tone": ({ keys }, { tones }) =>
    tones.every((tone) => tone.isOptional || keys.some((key) => key % 12 === tone.pitchClass)),
  "has the slash note lowest": ({ keys }, { bass }) => !bass || keys[0] % 12 === bass.pitchClass,
  "spans at most an octave in each hand": (voicing) =>
    ["left", "right"].every((hand) =>
      listHandValues(voicing, "keys", hand).every((key, _, keys) => key - keys[0] <= 12),
    ),
  "has its fingers in order": (voicing) =>
    isAscending(listHandValues(voicing, "fingers", "right")) &&
    isAscending(listHandValues(voicing, "fingers", "left").reverse()),
};

test.each(Object.entries(RULES))("every voicing %s", (_name, isValid) => {
  assertForAllSymbols((symbol) => {
    const { chord, variations } = getChordShape(symbol, "piano");
    expect(variations.filter((voicing) => !isValid(voicing, chord))).toEqual([]);
  });
});

test("every chord has three to eight variations", () => {
  assertForAllSymbols((symbol) => {
    expect([3, 4, 5, 6, 7, 8]).toContain(listVariations(symbol).length);
  });
});
