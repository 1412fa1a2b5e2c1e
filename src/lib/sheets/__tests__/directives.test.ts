import { formatSheetText, listChordSymbols, parseSheet, transposeSheet } from "@/lib/sheets";

const formatBody = (body) => formatSheetText(parseSheet(body));

describe("metadata", () => {
  test.each([
    ["{t: Weir}\n{st: The Herons}", { title: "Weir", artist: "The Herons" }],
    ["{subtitle: live}\n{meta: artist The Herons}", { artist: "The Herons" }],
    ["{KEY:f# minor}{capo 4}", { key: "F#m", capo: 4 }],
    ["Title: Weir\nArtist: The Herons", { title: "Weir", artist: "The Herons" }],
    ["Key: [Bb]", { key: "Bb" }],
    ["Key: G  Capo: 2", { key: "G", capo: 2 }],
    ["Key Bb · Capo 3 · G shapes", { key: "G", capo: 3 }],
    ["Capo on 3rd fret", { capo: 3 }],
    ["{c: Capo IV}", { capo: 4 }],
    ["{capo: 99}\n{key: unknown}", { key: null, capo: 0 }],
  ])("%j is read and not displayed", (body, metadata) => {
    expect(parseSheet(body)).toMatchObject({ metadata, lines: [] });
  });

  test("a capo line that says more stays visible", () => {
    expect(parseSheet("Capo 2 to match the record")).toMatchObject({
      metadata: { capo: 2 },
      lines: [{ content: { kind: "comment", text: "Capo 2 to match the record" } }],
    });
  });

  test.each(["Key to my door", "Key: a rusty thing", "Capo I never owned", "da capo 2 times"])(
    "%j is a lyric",
    (line) => {
      expect(parseSheet(line)).toMatchObject({
        metadata: { key: null, capo: 0 },
        lines: [{ content: { kind: "lyrics" } }],
      });
    },
  );

  test("chords beside a capo remark are chords", () => {
    const sheet = parseSheet("Intro: G D  (capo 2)");
    expect([sheet.metadata.capo, listChordSymbols(sheet)]).toEqual([2, ["G", "D"]]);
  });

  test.each(["Song: [G]of the weir", "C\nSong: of the weir"])("%j is not a title", (body) => {
    expect(formatBody(body)).toContain("Song: of the weir");
  });

  test("a directive in a # comment has no effect", () => {
    expect(parseSheet("# {capo: 2}").metadata.capo).toBe(0);
  });

  test("a second capo line stays visible", () => {
    expect(formatBody("Capo 2\nslow\nCapo 4")).toBe("slow\nCapo 4");
  });
});

describe("choruses", () => {
  test.each(["{chorus}", "{repeat: Chorus}"])("%s repeats the chorus, transposed", (directive) => {
    const sheet = transposeSheet(parseSheet(`{soc}\n[C]haul\n{eoc}\n${directive}`), 2);
    expect(formatSheetText(sheet)).toBe("Chorus\nD\nhaul\n\nChorus\nD\nhaul");
  });

  test("a recall picks a chorus by its label", () => {
    const body = "{soc: High}\nup\n{eoc}\n{soc: Low}\ndown\n{eoc}\n{chorus: High}";
    expect(formatBody(body)).toBe("High\nup\n\nLow\ndown\n\nHigh\nup");
  });

  test("a recall without a chorus shows its heading", () => {
    expect(formatBody("{chorus}")).toBe("Chorus");
  });

  test.each(["{c: Chorus}\n{soc}\nhaul\n{eoc}", "{soc}\nChorus:\nhaul\n{eoc}"])(
    "%j has one heading",
    (body) => {
      expect(formatBody(body)).toBe("Chorus\nhaul");
    },
  );

  test("a chorus under a plain heading ends at a blank line", () => {
    const { lines } = parseSheet("[Chorus]\nhaul\n\nrest");
    expect(lines.map((line) => line.isChorus)).toEqual([true, true, false, false]);
  });

  test("recalls cannot grow a sheet without bound", () => {
    const body = `{soc}\n${"haul away\n".repeat(5000)}{eoc}\n${"{chorus}\n".repeat(5000)}`;
    expect(parseSheet(body).lines.length).toBeLessThan(50_000);
  });
});

describe("other directives", () => {
  test.each([
    "{textsize: 14}",
    "{x_app_color red}",
    "{new_page}",
    "{new_page}{column_break}",
    "{start_of_grid 1+4x4+2}",
    "{rating: 5}",
    "# private",
  ])("%s is not displayed", (line) => {
    expect(formatBody(`${line}\nhaul`)).toBe("haul");
  });

  test.each([
    ["{only a whisper}", "only a whisper"],
    ["{Hallelujah}", "Hallelujah"],
    ["haul {soh}away{eoh} boys", "haul away boys"],
    ["#9 bus to town", "#9 bus to town"],
    ["haul {c: twice}", "haul\ntwice"],
  ])("the words of %j are kept", (body, text) => {
    expect(formatBody(body)).toBe(text);
  });

  test("a reference shows its directive's value", () => {
    expect(formatBody("{composer: Ada Reed}\n{c: Music by %{composer}%{year|, %{}}}")).toBe(
      "Music by Ada Reed",
    );
  });

  test("a remark after a section name in a comment stays a comment", () => {
    expect(parseSheet("{c: Bridge: softly}").lines).toMatchObject([
      { content: { kind: "heading", text: "Bridge" } },
      { content: { kind: "comment", text: "softly" } },
    ]);
  });

  test("chords in a comment are chords", () => {
    expect(listChordSymbols(parseSheet("{c: A run from [G] to [C]}"))).toEqual(["G", "C"]);
  });

  test("{transpose} changes the key of the rest of the song", () => {
    expect(formatBody("[C]low\n{transpose: 2}\n[C]high")).toBe("C\nlow\nD\nhigh");
  });
});

describe("definitions", () => {
  test.each([
    ["Dm base-fret 5 frets x 1 3 3 2 0", { symbol: "Dm", frets: [-1, 5, 7, 7, 6, 0] }],
    [
      "F frets 2 0 1 0 fingers 2 - 1 x",
      { symbol: "F", frets: [2, 0, 1, 0], fingers: [2, 0, 1, 0] },
    ],
    ["D keys 0 4 7", { symbol: "D", keys: [0, 4, 7] }],
  ])("%s is read", (value, definition) => {
    expect(parseSheet(`{define: ${value}}`).definitions).toEqual([definition]);
  });

  test.each(["D", "D frets a b c d", "Zed frets 0 0 0 0", "D frets 0 0 0 99"])(
    "%s is ignored",
    (value) => {
      expect(parseSheet(`{define: ${value}}`).definitions).toEqual([]);
    },
  );
});
