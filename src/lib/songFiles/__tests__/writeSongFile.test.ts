import { parseSheet } from "@/lib/sheets";
import { readSongFile, writeSongFile } from "@/lib/songFiles";

const createSong = (fields) => ({
  title: "Weir",
  artist: null,
  key: null,
  body: "[G]slate",
  ...fields,
});

function exportAndImport(song) {
  const { fileName, text } = writeSongFile(song);
  return readSongFile(fileName, Buffer.from(text)).songs;
}

test("chords above lyrics, headings, capo and staves become ChordPro", () => {
  const body = "Capo 2\n[Verse]\nG     C\nslate roofs\ne|--0--|";
  expect(writeSongFile(createSong({ key: "G", body })).text.split("\n")).toEqual([
    "{title: Weir}",
    "{key: G}",
    "",
    "{capo: 2}",
    "{comment: Verse}",
    "[G]slate [C]roofs",
    "{start_of_tab}",
    "e|--0--|",
    "{end_of_tab}",
    "",
  ]);
});

test("a bracketed remark in a chord line becomes an annotation in parentheses", () => {
  const song = createSong({ body: "G     [x2]\nslate roofs" });
  expect(writeSongFile(song).text).toBe("{title: Weir}\n\n[G]slate [*(x2)]roofs\n");
});

test("a heading with a colon reads back as one heading", () => {
  const [{ body }] = exportAndImport(createSong({ body: "[Verse 1: Ada]" }));
  expect(parseSheet(body).lines).toMatchObject([
    { content: { kind: "heading", text: "Verse 1: Ada" } },
  ]);
});

test("the song's fields replace those in its body", () => {
  const song = createSong({ key: "A", body: "{title: Draft}\nKey: G\n[A]slate" });
  expect(writeSongFile(song).text).toBe("{title: Weir}\n{key: A}\n\n[A]slate\n");
});

test.each([
  [
    "ChordPro",
    {
      artist: "Žofie",
      key: "F#m",
      body: "# draft\n{tempo: 90}\n{soc}\n[F#m]slate\n{eoc}\n\n{chorus}",
    },
  ],
  ["braces in its title", { title: "Weir {live}: part } two {" }],
  ["a single accent", { artist: "Zoë", body: "[G]and the rain in the evening is on the hill" }],
  ["an empty body", { body: "" }],
])("a song with %s reads back unchanged", (_name, fields) => {
  expect(exportAndImport(createSong(fields))).toEqual([createSong(fields)]);
});

test("a plain text song reads back as the same sheet", () => {
  const body =
    "Capo 2 as recorded\n[Big finish]\n| G  D | Em | x2\n\nChorus:\nN.C.  C\nslate roofs\n\n   G\ne|--3--|";
  expect(parseSheet(exportAndImport(createSong({ body }))[0].body)).toEqual(parseSheet(body));
});

test.each([
  ["Řeka", "Řeka.cho"],
  ["../up/down: 100%?", "up down 100.cho"],
  ["...", "Song.cho"],
  ["NUL", "Song NUL.cho"],
  ["雲".repeat(200), `${"雲".repeat(60)}.cho`],
])("the title %j gives a safe file name", (title, fileName) => {
  expect(writeSongFile(createSong({ title })).fileName).toBe(fileName);
});
