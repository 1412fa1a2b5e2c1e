import { readSongFile } from "@/lib/songFiles";

const readSongs = (text, fileName = "song.txt") => readSongFile(fileName, Buffer.from(text)).songs;
const WEIR = { title: "Weir", artist: "The Herons", key: "G", body: "[G]slate roofs" };

test.each([
  ["ChordPro", "a.cho", "{title: Weir}\n{artist: The Herons}\n{key: G}\n\n[G]slate roofs\n"],
  ["ChordPro with a subtitle", "a.pro", "{t:Weir}\r\n{st:The Herons}\r\n{key:G}\r\n[G]slate roofs"],
  ["OnSong", "a.onsong", "Weir\nThe Herons\nKey: [G]\n\n[G]slate roofs"],
  ["labelled text", "a.txt", "Title: Weir\nArtist: The Herons\nKey: G\n\n[G]slate roofs"],
  ["text with a credit", "a.txt", "\nWeir\nby The Herons\n\nKey: G\n[G]slate roofs"],
  ["shared text", "a.txt", "Weir – The Herons\nKey G\n\n[G]slate roofs"],
  ["one line of directives", "a.cho", "{t: Weir}{st: The Herons} {key: G}\n[G]slate roofs"],
  ["centered text", "a.txt", "    Weir\n  The Herons\n    Key: G\n\n[G]slate roofs"],
  ["text with a labelled credit", "a.txt", "Weir\nBy: The Herons\nKey of G\n\n[G]slate roofs"],
])("%s gives its title, artist and key", (_format, fileName, text) => {
  expect(readSongs(text, fileName)).toEqual([WEIR]);
});

test.each([
  ["Slate-Roofs.txt", "Slate Roofs"],
  ["Tin-Roof_Rag.chopro", "Tin-Roof Rag"],
  ["No. 9", "No. 9"],
])("a song without a title in %s is named %s", (fileName, title) => {
  expect(readSongs("[G]slate", fileName)).toEqual([
    { title, artist: null, key: null, body: "[G]slate" },
  ]);
});

test.each([
  "G\nslate roofs\n\nC\nwet streets",
  "slate roofs\nwet streets\n\nlate trams\nlow clouds",
])("the first verse of %j is not taken for a title", (body) => {
  expect(readSongs(body)).toMatchObject([{ title: "song", body }]);
});

test.each(["====\n", "No capo", "[Verse]"])("a line directly above %j is the title", (line) => {
  expect(readSongs(`Weir\n${line}\n[G]slate roofs`)).toMatchObject([{ title: "Weir" }]);
});

test("a lyric that looks like a field stays in the body", () => {
  const body = "[G]slate roofs\nArtist: paint them grey";
  expect(readSongs(body)).toMatchObject([{ artist: null, body }]);
});

test("the capo and other directives stay in the body", () => {
  expect(readSongs("{t: Weir}\nKey: G, Capo 2\n{tempo: 90}\n[G]slate")[0].body).toBe(
    "{capo: 2}\n{tempo: 90}\n[G]slate",
  );
});

test("{new_song} splits a file, and empty parts are skipped", () => {
  const songs = readSongs("# songbook\n{ns}\n{t: One}\n[C]up\n{new_song}\n{t: Two}\n[D]down\n{ns}");
  expect(songs).toMatchObject([
    { title: "One", body: "[C]up" },
    { title: "Two", body: "[D]down" },
  ]);
});

describe("encodings", () => {
  const body = "[C]Le café est fermé, la fenêtre est ouverte sur la rivière";
  const text = `{title: Été}\n${body}`;

  test.each([
    ["UTF-8 with a byte order mark", Buffer.from(`\ufeff${text}`)],
    ["UTF-16", Buffer.from(`\ufeff${text}`, "utf16le")],
    ["Latin-1", Buffer.from(text, "latin1")],
  ])("%s is decoded", (_name, bytes) => {
    expect(readSongFile("a.cho", bytes).songs).toMatchObject([{ title: "Été", body }]);
  });

  test("Latin-1 is decoded when its first accent is past the detector's sample size", () => {
    const bytes = Buffer.from(
      `${"[G]la nuit est sur le quai\n".repeat(1000)}{ns}\n${text}`,
      "latin1",
    );
    expect(readSongFile("a.cho", bytes).songs[1]).toMatchObject({ title: "Été", body });
  });

  test("UTF-8 with one accent is not taken for Latin-1", () => {
    const englishBody = "the wind and the rain in the café and the other thing that is there";
    expect(readSongs(`{t: The}\n${englishBody}`)).toMatchObject([{ body: englishBody }]);
  });
});

test.each([
  ["an empty file", "", { reason: "empty" }],
  ["blank lines", " \r\n\r\n", { reason: "empty" }],
  ["a PDF", "%PDF-1.7\n1 0 obj", { reason: "notText" }],
  ["an RTF document", "{\\rtf1\\ansi slate roofs}", { reason: "notText" }],
  ["a Word document", "PK\x03\x04\x14\0\x06\0\x08\0[Content_Types].xml", { reason: "notText" }],
  ["a PNG image", "\x89PNG\r\n\x1a\n\0\0\0\rIHDR\0\0\x01\0", { reason: "notText" }],
  ["a huge file", "a".repeat(2_000_001), { reason: "fileTooLarge", limit: 2_000_000 }],
  ["a long body", "la ".repeat(100_001), { reason: "bodyTooLong", limit: 300_000 }],
  ["a long title", `{title: ${"a".repeat(201)}}\nla`, { reason: "titleTooLong", limit: 200 }],
  ["a long artist", `{artist: ${"a".repeat(201)}}\nla`, { reason: "artistTooLong", limit: 200 }],
])("%s is refused", (_name, content, refusal) => {
  expect(readSongFile("a.txt", Buffer.from(content, "latin1"))).toEqual({
    status: "refused",
    refusal,
  });
});
