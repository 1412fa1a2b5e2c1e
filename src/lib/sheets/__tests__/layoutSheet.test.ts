import { formatSheetText, layoutSheet, parseSheet, transposeSheet } from "@/lib/sheets";

const wrapBody = (body, columnCount) => formatSheetText(parseSheet(body), columnCount).split("\n");
const layoutBody = (body, columnCount = 38, options?) =>
  layoutSheet(parseSheet(body), columnCount, options);

describe("lyrics", () => {
  test("a chord wraps with its word onto an indented row", () => {
    expect(wrapBody("[G]pigeons nest in [D]station eaves", 16)).toEqual([
      "G",
      "pigeons nest in",
      "  D",
      "  station eaves",
    ]);
  });

  test("a word moves down if its chord would not fit", () => {
    expect(wrapBody("pigeons nest [F#m7b5]in", 16)).toEqual(["pigeons nest", "  F#m7b5", "  in"]);
  });

  test("a line breaks at a comma if that costs no extra row", () => {
    expect(wrapBody("the lamps are lit, the last tram has gone home", 38)).toEqual([
      "the lamps are lit,",
      "  the last tram has gone home",
    ]);
  });

  test("a short last word is not left alone", () => {
    expect(wrapBody("we carried all the chairs across the road", 38)).toEqual([
      "we carried all the chairs",
      "  across the road",
    ]);
  });

  test("a word wider than the row is cut", () => {
    expect(wrapBody("tralalalalalalalala", 14)).toEqual(["tralalalalalal", "  alala"]);
  });

  test("hyphens extend a word under crowded chords", () => {
    expect(wrapBody("a[Cmaj7][F#m7b5]way", 38)).toEqual([" Cmaj7 F#m7b5", "a------way"]);
  });

  test("spaces separate words under crowded chords", () => {
    expect(wrapBody("[Cmaj7]I [G]know", 38)).toEqual(["Cmaj7 G", "I     know"]);
  });

  test("a chorus row has two columns fewer", () => {
    expect(layoutBody("{soc}\npigeons nest too\n{eoc}", 16)).toMatchObject([
      { kind: "heading", isChorus: true },
      { lyrics: "pigeons nest", isChorus: true },
      { lyrics: "  too", isChorus: true },
    ]);
  });

  test("maxRowCount returns the first rows", () => {
    expect(layoutBody("one\ntwo\nthree", 38, { maxRowCount: 2 })).toMatchObject([
      { lyrics: "one" },
      { lyrics: "two" },
    ]);
  });
});

describe("scripts", () => {
  test("Japanese takes two columns a character and is flagged for stacking", () => {
    expect(layoutBody("[C]白い[G]雲")[0]).toMatchObject({
      chords: [{ column: 0 }, { column: 4 }],
      segments: [
        { chord: { text: "C" }, text: "白い" },
        { chord: { text: "G" }, text: "雲" },
      ],
      direction: "ltr",
      isMonospace: false,
    });
  });

  test("Hebrew runs right to left, with segments in reading order", () => {
    expect(layoutBody("[Am]ספר [E]כחול")[0]).toMatchObject({
      segments: [
        { chord: { text: "Am" }, text: "ספר " },
        { chord: { text: "E" }, text: "כחול" },
      ],
      direction: "rtl",
      isMonospace: false,
    });
  });

  test("an Arabic word stays joined across a chord", () => {
    const [{ segments }] = layoutBody("[A]قم[E]ر");
    expect(segments.map(({ text }) => text)).toEqual(["قم\u200d", "\u200dر"]);
  });

  test("an Arabic word is stretched under a wide chord", () => {
    expect(layoutBody("[Am7]قم[E]ر")[0].lyrics).toBe("قمــر");
  });

  test("Cyrillic and accented Latin are monospace", () => {
    expect(layoutBody("[Am]река [E]řeka’s")[0]).toMatchObject({ isMonospace: true });
  });
});

describe("bar charts", () => {
  test("break at a bar line, which both rows show", () => {
    expect(wrapBody("|: C  G | Am  F :| Dm  G | C |", 20)).toEqual([
      "|: C  G | Am  F :|",
      "  | Dm  G | C |",
    ]);
  });

  test("stay aligned after transposition", () => {
    const sheet = transposeSheet(parseSheet("| C | G |\n| E | B |"), 1);
    expect(formatSheetText(sheet)).toBe("| C# | G# |\n| F  | C  |");
  });
});

describe("staves", () => {
  test("wrap at bar lines into systems that repeat the string names", () => {
    const bars = "--0-------------|--1-------------|--2-------------|--3-------------|";
    const names = ["e", "B", "G", "D", "A", "E"];
    expect(layoutBody(names.map((name) => `${name}|${bars}`).join("\n"), 40)).toMatchObject([
      { kind: "tab", lines: names.map((name) => `${name}|--0-------------|--1-------------|`) },
      { kind: "tab", lines: names.map((name) => `${name}|--2-------------|--3-------------|`) },
    ]);
  });

  test("chords above and words below follow their measure", () => {
    const body = "    C         G\ne|--0------|--3------|\n    one       two";
    expect(wrapBody(body, 14)).toEqual([
      "    C",
      "e|--0------|",
      "    one",
      "    G",
      "e|--3------|",
      "    two",
    ]);
  });

  test("a long measure breaks between notes", () => {
    expect(wrapBody("e|-10h12-10h12-10h12-|", 16)).toEqual(["e|-10h12-10h12", "e|-10h12-|"]);
  });

  test("a remark that does not fit moves below the staff", () => {
    expect(wrapBody("e|--0--2--| (let it ring)", 16)).toEqual(["e|--0--2--|", "(let it ring)"]);
  });
});
