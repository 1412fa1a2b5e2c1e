import { parseChord } from "@/lib/chords";
import { applyDefinition, getChordShape, GUITAR_TUNINGS } from "@/lib/voicings";
import { buildDefinedFrettedVoicing } from "@/lib/voicings/fretted/definedFrettedVoicing";
import { buildDefinedPianoVoicing } from "@/lib/voicings/piano/definedPianoVoicing";

import { formatFrets } from "./notation";

const G_SHAPE = getChordShape("G", "guitar");
const G_BARRE_FRETS = [3, 5, 5, 4, 3, 3];
const G_OPEN_FRETS = [3, 2, 0, 0, 0, 3];

test("a definition comes first and is not repeated", () => {
  const { variations } = applyDefinition(G_SHAPE, { frets: G_BARRE_FRETS });
  expect(variations.map(formatFrets).lastIndexOf("355433")).toBe(0);
});

test.each(["ukulele", "piano"])(
  "a guitar definition leaves the %s shape unchanged",
  (instrument) => {
    const shape = getChordShape("G", instrument);
    expect(applyDefinition(shape, { frets: G_BARRE_FRETS })).toEqual(shape);
  },
);

test("absent fingers and barres are assigned", () => {
  expect(buildDefinedFrettedVoicing(G_SHAPE, { frets: G_BARRE_FRETS })).toMatchObject({
    fingers: [1, 3, 4, 2, 1, 1],
    barres: [{ fret: 3, finger: 1, firstStringIndex: 0, lastStringIndex: 5 }],
  });
});

test("the author's fingers are kept", () => {
  const definition = { frets: G_OPEN_FRETS, fingers: [3, 2, 0, 0, 0, 4] };
  expect(buildDefinedFrettedVoicing(G_SHAPE, definition).fingers).toEqual([3, 2, 0, 0, 0, 4]);
});

test("one finger on two frets is replaced", () => {
  const definition = { frets: G_OPEN_FRETS, fingers: [1, 1, 0, 0, 0, 2] };
  expect(buildDefinedFrettedVoicing(G_SHAPE, definition).fingers).toEqual([2, 1, 0, 0, 0, 3]);
});

test("a standard-tuning definition does not fit a tuning in which it sounds wrong notes", () => {
  const shape = getChordShape("G", "guitar", GUITAR_TUNINGS.dadgad);
  expect(buildDefinedFrettedVoicing(shape, { frets: G_OPEN_FRETS })).toBeNull();
});

test.each([
  [[-1, -1, -1, -1, -1, -1]],
  [[3, 2, 0, 0, 0, 99]],
  [[3, 2, 0, 0, 0, NaN]],
  [[3, 2, 0, 0, 0, 15]],
])("the frets %j do not fit", (frets) => {
  expect(buildDefinedFrettedVoicing(G_SHAPE, { frets })).toBeNull();
});

test("keys are intervals above the root", () => {
  expect(buildDefinedPianoVoicing(parseChord("D"), { keys: [4, 7, 12] })).toMatchObject({
    keys: [66, 69, 74],
    fingers: [1, 2, 5],
    kind: "firstInversion",
  });
});

test("keys wider than an octave are split between the hands", () => {
  expect(buildDefinedPianoVoicing(parseChord("C"), { keys: [0, 7, 16] }).hands).toEqual([
    "left",
    "right",
    "right",
  ]);
});

test("keys that two hands cannot reach do not fit", () => {
  expect(buildDefinedPianoVoicing(parseChord("C"), { keys: [0, 16, 31] })).toBeNull();
});
