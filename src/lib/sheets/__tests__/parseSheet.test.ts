import { formatSheetText, listChordSymbols, parseSheet, transposeSheet } from "@/lib/sheets";

const formatLines = (body, offset = 0) =>
  formatSheetText(transposeSheet(parseSheet(body), offset)).split("\n");
const listKinds = (body) => parseSheet(body).lines.map((line) => line.content.kind);
const listSymbols = (body) => listChordSymbols(parseSheet(body));

describe("bracketed chords", () => {
  test("stand above the text that follows them", () => {
    expect(formatLines("The [G]ferry is [C]late")).toEqual(["    G        C", "The ferry is late"]);
  });

  test.each([
    ["an unclosed bracket", "[D]one stray [mark", "one stray [mark"],
    ["a bracketed word", "[D]sing [softly] now", "sing [softly] now"],
    ["empty brackets", "[D]tick [] here", "tick [] here"],
  ])("%s stays in the lyrics", (_name, body, lyrics) => {
    expect(formatLines(body)).toEqual(["D", lyrics]);
  });

  test("annotations stand above the lyrics and are not transposed", () => {
    expect(formatLines("[*A tempo]carry it [N.C.]home", 2)).toEqual([
      "A tempo  N.C.",
      "carry it home",
    ]);
  });

  test("parentheses around optional chords stay with the chords", () => {
    expect(formatLines("mill ([C] [G])", 2)).toEqual(["     (D A)", "mill"]);
  });

  test("a line of chords and bars is one row", () => {
    expect(formatLines("| [C] . | [G] . | x2")).toEqual(["| C  . | G  . | x2"]);
  });
});

describe("chords above lyrics", () => {
  test.each([
    "A heron waits",
    "3. Drums at dusk",
    "Am I early",
    "A  heron",
    "Go Go Go",
    "Do do do",
    "Ah, a bad egg",
    "a a a",
    "(A little slower)",
    "Tuning: D A D G A D",
    "E A D G B E",
    "C   x32010",
  ])("%j has no chords", (line) => {
    expect(listSymbols(`${line}\nby the weir`)).toEqual([]);
  });

  test.each([
    ["A", ["A"]],
    ["C-G-Am", ["C", "G", "Am"]],
    ["C, G, (Am F)", ["C", "G", "Am", "F"]],
    ["C/// G///", ["C", "G"]],
    ["C-------G-------", ["C", "G"]],
    ["|:C G|Am:|", ["C", "G", "Am"]],
    ["C   G (hold a bar)", ["C", "G"]],
    ["Part B: C G", ["C", "G"]],
    ["C(III)   G*", ["C", "G"]],
  ])("%j is a chord line", (line, symbols) => {
    expect(listSymbols(`${line}\nby the weir`)).toEqual(symbols);
  });

  test("N.C. stays in a transposed chord line", () => {
    expect(formatLines("N.C.  E    B\nHush, old windmill", 1)).toEqual([
      "N.C.  F    C",
      "Hush, old windmill",
    ]);
  });

  test("a longer chord keeps its column", () => {
    expect(formatLines("D    Em   A\nmoss fern pond", 2)).toEqual([
      "E    F#m  B",
      "moss fern pond",
    ]);
  });

  test("chords past the end of the lyrics keep their columns", () => {
    expect(formatLines("C      F   G\nrain")).toEqual(["C      F   G", "rain"]);
  });

  test("[ch] and [tab] markup takes no columns", () => {
    expect(formatLines("[tab][ch]C[/ch]    [ch]G[/ch]\nmoss fern[/tab]")).toEqual([
      "C    G",
      "moss fern",
    ]);
  });

  test("a bar chart keeps its bars, parentheses and repeat count", () => {
    expect(formatLines("Refrain:\n| G  D/F# | (Em) x2", 2)).toEqual([
      "Refrain",
      "| A  E/G# | (F#m) x2",
    ]);
  });
});

describe("headings", () => {
  test.each([
    ["[Bridge]", "Bridge"],
    ["[Segunda Parte]", "Segunda Parte"],
    ["Verse 2:", "Verse 2"],
    ["PRE-CHORUS", "PRE-CHORUS"],
    ["(Guitar solo)", "Guitar solo"],
    ["[Chorus] x2", "Chorus x2"],
    ["{c: Outro}", "Outro"],
    ["{Verse 1}", "Verse 1"],
    ['{start_of_verse: label="2."}', "2."],
  ])("%s is a heading", (line, text) => {
    expect(parseSheet(line).lines[0].content).toEqual({ kind: "heading", text });
  });

  test("a lone bracketed chord is a chord", () => {
    expect(formatLines("[Bridge]\n[C]tin cups\n[Am]", 2)).toEqual([
      "Bridge",
      "D",
      "tin cups",
      "Bm",
    ]);
  });

  test("chords beside a heading do not attach to the next line", () => {
    expect(listKinds("Intro: C G\nfirst light")).toEqual(["heading", "chords", "lyrics"]);
  });
});

describe("tabs", () => {
  test("frets are not transposed, but the chords above them are", () => {
    expect(formatLines("   C\nD|--3/5--5\\3--|", 2)).toEqual(["   D", "D|--3/5--5\\3--|"]);
  });

  test.each([
    ["D|--3/5--5\\3--|", true],
    ["--------\n--0--2--", true],
    ["{sot}\ne| 0 2 3\n{eot}", true],
    ["Mill Song\n---------", false],
    ["1-2-3-4", false],
  ])("hasTabs of %j is %s", (body, hasTabs) => {
    expect(parseSheet(body).hasTabs).toBe(hasTabs);
  });

  test("staves without a blank line between them stay separate", () => {
    expect(listKinds("G|--0--|\nD|--2--|\nA|--2--|\nE|--0--|\n".repeat(3))).toEqual([
      "tab",
      "tab",
      "tab",
    ]);
  });
});

describe("saved text", () => {
  const body = "{key: C}\nC       G\ncafé by night\n[F]last orders";

  test.each([
    ["CRLF", body.replaceAll("\n", "\r\n")],
    ["CR", body.replaceAll("\n", "\r")],
    ["a byte order mark", `\ufeff${body}`],
    ["tabs", body.replace("C       G", "C\tG").replace("last ", "last\t")],
    ["non-breaking spaces", body.replaceAll(" ", "\u00a0")],
    ["trailing spaces", body.replaceAll("\n", "  \n")],
    ["decomposed accents", body.normalize("NFD")],
  ])("with %s gives the same sheet", (_name, savedBody) => {
    expect(parseSheet(savedBody)).toEqual(parseSheet(body));
  });
});
