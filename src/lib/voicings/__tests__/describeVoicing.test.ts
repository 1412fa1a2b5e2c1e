import {
  getChordShape,
  getFrettedCaption,
  GUITAR_TUNINGS,
  listKeyNotes,
  listMidiNotes,
  listStringNames,
  listStringNotes,
} from "@/lib/voicings";

test("each string of D has its note, and the roots are marked", () => {
  const shape = getChordShape("D", "guitar");
  expect(listStringNotes(shape, shape.variations[0])).toEqual([
    null,
    null,
    { midiNote: 50, note: "D", isRoot: true },
    { midiNote: 57, note: "A", isRoot: false },
    { midiNote: 62, note: "D", isRoot: true },
    { midiNote: 66, note: "F#", isRoot: false },
  ]);
});

test("keys are spelled as in the chord", () => {
  const shape = getChordShape("F#maj7", "piano");
  expect(listKeyNotes(shape, shape.variations[0]).map(({ note }) => note)).toEqual([
    "F#",
    "A#",
    "C#",
    "E#",
  ]);
});

test("a ukulele's MIDI notes are in strum order", () => {
  const shape = getChordShape("C", "ukulele");
  expect(listMidiNotes(shape, shape.variations[0])).toEqual([67, 60, 64, 72]);
});

test.each([
  ["Dm7", "openPosition", 1],
  ["Bm", "barre", 2],
  ["C#m7b5", "position", 4],
])("the caption of %s is %s at fret %i", (symbol, kind, fret) => {
  expect(getFrettedCaption(getChordShape(symbol, "guitar").variations[0])).toEqual({ kind, fret });
});

test.each([
  ["halfStepDown", "Eb Ab Db Gb Bb Eb"],
  ["openD", "D A D F# A D"],
])("the strings of %s are %s", (tuningId, expected) => {
  expect(listStringNames(GUITAR_TUNINGS[tuningId]).join(" ")).toBe(expected);
});
