import { parseChord, toPitchClass } from "@/lib/chords";
import { getChordShape, GUITAR_TUNINGS, UKULELE_TUNINGS } from "@/lib/voicings";
import { listPitches } from "@/lib/voicings/fretted/frets";
import { GUITAR_SHAPE_TABLES } from "@/lib/voicings/fretted/guitarShapes";
import { parseShape } from "@/lib/voicings/fretted/shapeTable";
import { UKULELE_SHAPE_TABLE } from "@/lib/voicings/fretted/ukuleleShapes";

import { formatFrets } from "./notation";

function formatFirstVoicing(symbol, instrument, tuning) {
  const [voicing] = getChordShape(symbol, instrument, tuning).variations;
  return [formatFrets(voicing), voicing.fingers.join("")];
}

test.each([
  ["C", "x32010", "032010"],
  ["A", "x02220", "001230"],
  ["G", "320003", "210003"],
  ["E", "022100", "023100"],
  ["D", "xx0232", "000132"],
  ["Am", "x02210", "002310"],
  ["Em", "022000", "023000"],
  ["Dm", "xx0231", "000231"],
  ["A7", "x02020", "002030"],
  ["B7", "x21202", "021304"],
  ["C7", "x32310", "032410"],
  ["D7", "xx0212", "000213"],
  ["E7", "020100", "020100"],
  ["G7", "320001", "320001"],
  ["Am7", "x02010", "002010"],
  ["Dm7", "xx0211", "000211"],
  ["Em7", "020000", "020000"],
  ["Cmaj7", "x32000", "032000"],
  ["Fmaj7", "xx3210", "003210"],
  ["Amaj7", "x02120", "002130"],
  ["Asus2", "x02200", "001200"],
  ["Asus4", "x02230", "001230"],
  ["Dsus2", "xx0230", "000130"],
  ["Dsus4", "xx0233", "000134"],
  ["Esus4", "022200", "023400"],
  ["Cadd9", "x32030", "021030"],
  ["F", "133211", "134211"],
  ["Bm", "x24432", "013421"],
  ["Bb", "x13331", "012341"],
  ["F#m", "244222", "134111"],
  ["C#m", "x46654", "013421"],
  ["D/A", "x00232", "000132"],
  ["C/G", "332010", "342010"],
  ["C7/G", "3x2310", "302410"],
  ["E/G#", "4x2400", "301400"],
  ["Bm/A", "x00432", "000321"],
  ["Bm/D", "xx0432", "000321"],
  ["Gm/D", "xx0333", "000111"],
  ["Gm/F", "xx3333", "001111"],
  ["Eb/F", "xx3343", "001121"],
  ["Bb7/F", "xx3334", "001112"],
  ["Cm7/F", "131311", "131411"],
  ["Bm9", "x20222", "010234"],
  ["F9sus4", "xx3343", "001121"],
  ["Dmadd9", "x5325x", "032140"],
])("guitar %s starts with %s, fingered %s", (symbol, frets, fingers) => {
  expect(formatFirstVoicing(symbol, "guitar")).toEqual([frets, fingers]);
});

test.each([
  ["C", "0003", "0003"],
  ["F", "2010", "2010"],
  ["G", "0232", "0132"],
  ["Am", "2000", "2000"],
  ["A", "2100", "2100"],
  ["D", "2220", "1230"],
  ["Dm", "2210", "2310"],
  ["Em", "0432", "0321"],
  ["Gm", "0231", "0231"],
  ["C7", "0001", "0001"],
  ["G7", "0212", "0213"],
  ["A7", "0100", "0100"],
  ["E7", "1202", "1203"],
  ["Am7", "0000", "0000"],
  ["Bb", "3211", "3211"],
  ["Bm", "4222", "3111"],
  ["Fm7", "1313", "1324"],
  ["Dadd9", "2425", "1314"],
  ["Eadd9", "1422", "1423"],
  ["Gadd9", "2232", "1121"],
  ["G5", "0235", "0124"],
])("ukulele %s starts with %s, fingered %s", (symbol, frets, fingers) => {
  expect(formatFirstVoicing(symbol, "ukulele")).toEqual([frets, fingers]);
});

test.each([
  ["halfStepDown", "B", "x32010"],
  ["halfStepDown", "Bbm", "x24432"],
  ["dropD", "D", "000232"],
  ["dropD", "Bm", "x24432"],
  ["dadgad", "Dsus4", "000000"],
  ["openG", "C", "x55555"],
  ["openD", "A", "777777"],
])("guitar tuning %s plays %s as %s", (tuningId, symbol, frets) => {
  expect(formatFirstVoicing(symbol, "guitar", GUITAR_TUNINGS[tuningId])[0]).toBe(frets);
});

test.each([
  ["lowG", "Em", "0432"],
  ["d", "A", "0232"],
  ["baritone", "C", "2010"],
])("ukulele tuning %s plays %s as %s", (tuningId, symbol, frets) => {
  expect(formatFirstVoicing(symbol, "ukulele", UKULELE_TUNINGS[tuningId])[0]).toBe(frets);
});

test("open C is followed by its A form and its E form", () => {
  const { variations } = getChordShape("C", "guitar");
  expect(variations.slice(0, 3).map(({ baseFret }) => baseFret)).toEqual([1, 3, 8]);
});

test.each([
  ["F", "xx3211"],
  ["F#", "xx4322"],
  ["Gm", "xx5333"],
])("the full barre of %s is followed by its four-string form %s", (symbol, frets) => {
  expect(formatFrets(getChordShape(symbol, "guitar").variations[1])).toBe(frets);
});

test("open B7 has no barre", () => {
  expect(getChordShape("B7", "guitar").variations[0].barres).toEqual([]);
});

test("Bm has a barre over five strings", () => {
  expect(getChordShape("Bm", "guitar").variations[0].barres).toEqual([
    { fret: 2, finger: 1, firstStringIndex: 1, lastStringIndex: 5 },
  ]);
});

test("a non-chord has no shape", () => {
  expect(getChordShape("Bridge", "guitar")).toBeNull();
});

function listTableEntries({ fixed, movable, tuning }) {
  return [...Object.entries(fixed), ...Object.entries(movable)].flatMap(([symbol, notations]) => {
    const { tones, bass } = parseChord(symbol);
    return notations.map((notation) => ({
      notation,
      notes: bass ? [...tones, bass] : tones,
      pitchClasses: listPitches(parseShape(notation).frets, tuning).map(toPitchClass),
    }));
  });
}

describe("every table entry", () => {
  const entries = [...GUITAR_SHAPE_TABLES, UKULELE_SHAPE_TABLE].flatMap(listTableEntries);

  test("sounds only notes of its chord", () => {
    const invalidEntries = entries.filter(({ notes, pitchClasses }) =>
      pitchClasses.some((pitchClass) => notes.every((note) => note.pitchClass !== pitchClass)),
    );
    expect(invalidEntries).toEqual([]);
  });

  test("sounds every required note of its chord", () => {
    const invalidEntries = entries.filter(({ notes, pitchClasses }) =>
      notes.some((note) => !note.isOptional && !pitchClasses.includes(note.pitchClass)),
    );
    expect(invalidEntries).toEqual([]);
  });
});
