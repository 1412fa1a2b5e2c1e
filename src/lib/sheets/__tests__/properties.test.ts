import fc from "fast-check";

import {
  formatChordPro,
  formatSheetText,
  layoutSheet,
  measureText,
  parseSheet,
  transposeSheet,
} from "@/lib/sheets";

const RUN_OPTIONS = { seed: 20_270, numRuns: 1000 };
const CHORDS = ["C", "F#m7b5", "Bb/D", "(Em)", "Gsus4"];
const WORDS = ["slate", "I", "windmill,", "řeka", "白い雲", "ספר", "tralalalalalalalalalala"];
const SYNTAX = [
  ..."[ ] { } ( ) | :| |: # * - x2 N.C. H a [ch] [/ch] [tab] {soc} {eoc} {sot} {eot}".split(" "),
  ..."{chorus} {c: {define: {transpose:2} Intro: Capo e|-- Eb---- -12- --| [G] [*".split(" "),
  " ",
  "      ",
  "\t",
  "\n",
  "\n\n",
  "\r\n",
  "\u0301",
];

const columnCounts = fc.integer({ min: 14, max: 120 });
const fragments = fc.oneof(
  { arbitrary: fc.constantFrom(...SYNTAX, ...CHORDS, ...WORDS), weight: 9 },
  { arbitrary: fc.string({ unit: "binary" }), weight: 1 },
);
const bodies = fc.array(fragments, { maxLength: 60, size: "max" }).map((parts) => parts.join(""));
const segmentLists = fc.array(
  fc.record({
    chord: fc.option(fc.constantFrom(...CHORDS), { freq: 2 }),
    word: fc.constantFrom(...WORDS),
    separator: fc.constantFrom(" ", " ", "", "\n"),
  }),
  { maxLength: 40, size: "max" },
);
const noteLists = fc.array(fc.constantFrom("-", "--", "-7", "-12", "-10h12", "-|"), {
  maxLength: 80,
  size: "max",
});

function writeBody(segments) {
  return segments
    .map(({ chord, word, separator }) => (chord ? `[${chord}]` : "") + word + separator)
    .join("");
}

test("any text parses, transposes and fits the column count", () => {
  const offsets = fc.integer({ min: -11, max: 11 });
  const property = fc.property(bodies, offsets, columnCounts, (body, offset, columnCount) => {
    const text = formatSheetText(transposeSheet(parseSheet(body), offset), columnCount);
    expect(
      text.split("\n").filter((line) => measureText(line.replace(/^\u200f/, "")) > columnCount),
    ).toEqual([]);
  });
  fc.assert(property, RUN_OPTIONS);
});

test("every lyric character survives wrapping, in order", () => {
  const property = fc.property(segmentLists, columnCounts, (segments, columnCount) => {
    const rows = layoutSheet(parseSheet(writeBody(segments)), columnCount);
    const lyrics = rows.map((row) => row.lyrics).join("");
    expect(lyrics.replace(/[- ]/g, "")).toBe(segments.map(({ word }) => word).join(""));
  });
  fc.assert(property, RUN_OPTIONS);
});

test("every chord stays above the first letter of its word", () => {
  const property = fc.property(segmentLists, columnCounts, (segments, columnCount) => {
    const rows = layoutSheet(parseSheet(writeBody(segments)), columnCount);
    const actual = rows.flatMap((row) => row.segments).filter(({ chord }) => chord);
    const expected = segments.filter(({ chord }) => chord);
    expect(actual.map(({ chord, text }) => chord.text + text[0])).toEqual(
      expected.map(({ chord, word }) => chord + word[0]),
    );
  });
  fc.assert(property, RUN_OPTIONS);
});

test("every fret of a staff survives wrapping, undivided", () => {
  const property = fc.property(noteLists, columnCounts, (notes, columnCount) => {
    const body = `e|----0${notes.join("")}`;
    expect(formatSheetText(parseSheet(body), columnCount).match(/\d+/g)).toEqual(
      body.match(/\d+/g),
    );
  });
  fc.assert(property, RUN_OPTIONS);
});

test("a word survives beside any text that is not a directive or a comment", () => {
  const surroundings = bodies.map((body) => body.replace(/[{}#]/g, ""));
  const property = fc.property(surroundings, surroundings, (before, after) => {
    const text = formatSheetText(parseSheet(`${before} lighthouse ${after}`));
    expect(text.replaceAll("-", "")).toContain("lighthouse");
  });
  fc.assert(property, RUN_OPTIONS);
});

test("chords above lyrics convert to ChordPro that displays the same", () => {
  const property = fc.property(segmentLists, (segments) => {
    const plainBody = formatSheetText(parseSheet(writeBody(segments)));
    expect(formatSheetText(parseSheet(formatChordPro(plainBody)))).toBe(plainBody);
  });
  fc.assert(property, RUN_OPTIONS);
});
