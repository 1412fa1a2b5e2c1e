import { arrangeSheet, formatShareText, listChordSymbols, parseSheet } from "@/lib/sheets";

const CAPO_SONG = "{key: G}\n{capo: 2}\n{define: G frets 3 2 0 0 3 3}\n[Em7]slate [G]roofs";

function arrangeBody(body, options = {}) {
  const arrangement = arrangeSheet(parseSheet(body), {
    offset: 0,
    capo: null,
    supportsCapo: true,
    ...options,
  });
  return { ...arrangement, shapes: listChordSymbols(arrangement.sheet) };
}

test("the sheet's capo raises the sounding key above the written shapes", () => {
  expect(arrangeBody(CAPO_SONG)).toMatchObject({
    shapes: ["Em7", "G"],
    capo: 2,
    shapeKey: "G",
    soundingKey: "A",
    soundingSymbols: ["F#m7", "A"],
  });
});

test("an offset moves the shapes and the sounding key", () => {
  expect(arrangeBody(CAPO_SONG, { offset: 2 })).toMatchObject({
    shapes: ["F#m7", "A"],
    capo: 2,
    shapeKey: "A",
    soundingKey: "B",
  });
});

test("moving the capo keeps the sounding key", () => {
  expect(arrangeBody(CAPO_SONG, { capo: 7 })).toMatchObject({
    shapes: ["Bm7", "D"],
    capo: 7,
    soundingKey: "A",
  });
});

test("the piano shows sounding chords, whatever the player's capo", () => {
  expect(arrangeBody(CAPO_SONG, { capo: 5, supportsCapo: false })).toMatchObject({
    shapes: ["F#m7", "A"],
    capo: 0,
  });
});

test("G shapes with capo 3 sound in B flat, also without a given key", () => {
  expect(arrangeBody("{capo: 3}\n[G]slate")).toMatchObject({
    shapes: ["G"],
    capo: 3,
    soundingKey: "Bb",
  });
});

test("shapes under a moved capo take the spelling of their own key", () => {
  expect(arrangeBody("[Eb]slate [Gm]roofs", { key: "Eb", capo: 1 }).shapes).toEqual(["D", "F#m"]);
});

test("an estimated key does not decide the spelling of a transposition", () => {
  expect(arrangeBody("[F]slate [C]roofs [F]shine", { offset: 1 })).toMatchObject({
    shapes: ["F#", "C#"],
    shapeKey: "F#",
  });
});

test.each([
  ["C G Am F C", "C"],
  ["Am Dm E7 Am", "Am"],
  ["D7 G C Em D7 G", "G"],
  ["only words", null],
])("the key of %j is estimated as %s", (body, key) => {
  expect(arrangeBody(body).soundingKey).toBe(key);
});

test.each([
  [{}, 1],
  [{ offset: 1 }, 0],
  [{ capo: 3 }, 0],
  [{ offset: 1, capo: 3 }, 1],
])("with %j, %i definitions fit the shapes", (options, count) => {
  expect(arrangeBody(CAPO_SONG, options).sheet.definitions).toHaveLength(count);
});

describe("share text", () => {
  const { sheet, soundingKey } = arrangeBody("Key: G\n[G]slate", { offset: 2 });

  test("has the title, the artist, the details and the transposed body", () => {
    const header = {
      title: "Weir",
      artist: "The Herons",
      details: [`Key: ${soundingKey}`, "No capo"],
    };
    expect(formatShareText(sheet, header)).toBe("Weir – The Herons\nKey: A · No capo\n\nA\nslate");
  });

  test("has no dash without an artist", () => {
    expect(formatShareText(sheet, { title: "Weir", artist: "", details: [] })).toBe(
      "Weir\n\nA\nslate",
    );
  });
});
