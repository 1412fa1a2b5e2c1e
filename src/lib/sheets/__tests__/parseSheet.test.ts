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

  test("a beat slash between two chords does not make a slash chord", () => {
    expect(formatLines("[G]a[/]w[D]ay")[0]).toBe("G/ D");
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
    "A a...",
    "(A little slower)",
    "Tuning: D A D G A D",
    "E A D G B E",
    "C   x32010",
    "D   D U   U D",
    "D.C.",
    "Strumming: D  D  D  D",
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
    ["C↓   G↓↑", ["C", "G"]],
    ["C   G(x2)", ["C", "G"]],
    ["C G twice", ["C", "G"]],
    ["C G repeat and fade", ["C", "G"]],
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

  test.each(["C-G  Am", "|C   |G", "R: C  G", "C/// G///"])(
    "the punctuation of %j does not stretch the lyrics",
    (chordLine) => {
      expect(formatLines(`${chordLine}\nwandering homeward`)).toEqual([
        chordLine,
        "wandering homeward",
      ]);
    },
  );

  test("a period stays with its transposed chord", () => {
    expect(formatLines("C.   G.\nmoss fern", 1)).toEqual(["C#.  G#.", "moss fern"]);
  });

  test.each([
    "moss and fern [x2]",
    "moss [...] and fern",
    "Chorus: moss and fern",
    "# of days we had",
  ])("%j is the lyric of the chord line above it", (lyrics) => {
    expect(formatLines(`        C   G\n${lyrics}`)).toEqual(["        C   G", lyrics]);
  });

  test("a heading with a remark is not the lyric of the chord line above it", () => {
    expect(listKinds("C   G\n[Verse] (softly)")).toEqual(["chords", "heading", "lyrics"]);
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
    ["Verse 2 (softly):", "Verse 2 (softly)"],
    ["**Bridge**", "Bridge"],
    ["----- Bridge -----", "Bridge"],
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

  test.each(["Intro: C G", "Intro C G", "Intro - C G Am F", "Solo 2  C  G"])(
    "the chords of %j do not attach to the next line",
    (line) => {
      expect(listKinds(`${line}\nfirst light`)).toEqual(["heading", "chords", "lyrics"]);
    },
  );

  test.each(["Break a leg", "Bridge A", "Solo a e"])(
    "%j is neither a heading nor chords",
    (line) => {
      expect(formatLines(line, 2)).toEqual([line]);
    },
  );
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
    ["Eb----------", true],
    ["A--xx--xx--", true],
    ["Both--of us", false],
    ["Ahhhh--- yes", false],
    ["A-----men", false],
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
