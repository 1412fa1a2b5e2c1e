/** The two fixtures beside this file are a device's storage under release 1.0.0. Never edit them. */
import { readFileSync } from "node:fs";
import path from "node:path";

import { listCategories } from "@/storage/categories";
import { getFavorite, listFavorites } from "@/storage/favorites";
import { listHistory } from "@/storage/history";
import { createNoteDraftStore } from "@/storage/noteDrafts";
import { getNoteText, saveNote } from "@/storage/notes";
import { listRecentSearches } from "@/storage/recentSearches";
import { loadSettings } from "@/storage/settings";
import { getSongDraft } from "@/storage/songDrafts";
import { getSongPrefs } from "@/storage/songPrefs";
import { getUserSong } from "@/storage/userSongs";

import { createSessionFixture } from "../sessionFixture";
import storedValues from "./keyValueStore.json";

const SONGBOOK_SQL = readFileSync(path.join(__dirname, "songbook.sql"), "utf8");
const CATEGORY_ID = "00000000-0000-4000-8000-000000000001";
const USER_SONG_ID = "00000000-0000-4000-8000-000000000002";
const EDIT_TIME = Date.parse("2025-02-01T12:00:00Z");

let app;
let database;
let keyValueStore;

beforeEach(async () => {
  app = await createSessionFixture();
  ({ keyValueStore } = app.services);
  for (const [key, value] of Object.entries(storedValues)) {
    await keyValueStore.setItem(key, JSON.stringify(value));
  }
  const connection = await app.services.openSqlConnection("songbook-ana.db");
  await connection.executeStatement(SONGBOOK_SQL, []);
  await app.restart();
  ({ database } = app.account);
});

afterEach(() => app.session.close());

describe("the key-value store of release 1.0.0 keeps", () => {
  test("its settings", async () => {
    expect(await loadSettings(keyValueStore)).toMatchObject(storedValues["settings.v1"]);
  });

  test("its recent searches", async () => {
    expect(await listRecentSearches(keyValueStore)).toEqual(["tide", "ember"]);
  });

  test("a note's draft", async () => {
    const draftStore = createNoteDraftStore(keyValueStore, database.fileName, "s1");

    expect(await draftStore.readDraft()).toEqual({ text: "Slower still", previousText: "Slower" });
  });

  test("its account", () => {
    expect(app.account).toMatchObject({ status: "expired", email: "ana@example.com" });
  });

  test("the file of an earlier account", async () => {
    await app.signIn("ben@example.com");

    expect(app.account.database.fileName).toBe("songbook.db");
  });
});

describe("the songbook of release 1.0.0 keeps", () => {
  test("a favorite's whole song", async () => {
    expect(await getFavorite(database, "s1")).toMatchObject({
      categoryId: CATEGORY_ID,
      addedAt: EDIT_TIME,
      isRemovedFromCatalog: true,
      song: {
        title: "Marée",
        artist: "The Ferrymen",
        type: "tab",
        key: "G",
        videoId: "abcdefghijk",
        body: "[G]Pull the [Em7]ropes in",
        updatedAt: Date.parse("2025-01-01T00:00:00Z"),
      },
    });
  });

  test("the order of its favorites", async () => {
    expect(await listFavorites(database, { sortOrder: "custom", limit: 10 })).toMatchObject([
      { title: "Marée" },
      { title: "Прилив" },
    ]);
  });

  test("search keys that the text filter matches", async () => {
    const options = { sortOrder: "title", limit: 10, filterText: "Marée" };

    expect(await listFavorites(database, options)).toMatchObject([{ songRef: "s1" }]);
  });

  test("a category", async () => {
    expect(await listCategories(database)).toMatchObject([{ name: "Campfire", songCount: 1 }]);
  });

  test("an own song", async () => {
    expect(await getUserSong(database, USER_SONG_ID)).toMatchObject({
      title: "Прилив",
      artist: "Ana",
      key: "Am",
      body: "[Am]Row 🎸",
    });
  });

  test("a song's draft", async () => {
    expect(await getSongDraft(database, USER_SONG_ID)).toMatchObject({
      fields: { title: "Отлив", artist: "Ana", key: "Am", body: "[Am]Row back" },
      songUpdatedAt: EDIT_TIME,
    });
  });

  test("a note", async () => {
    expect(await getNoteText(database, "s1")).toBe("Slower");
  });

  test("a song's prefs", async () => {
    expect(await getSongPrefs(database, "s1")).toMatchObject({
      transpose: -3,
      scrollSpeed: 7,
      spelling: "flat",
      capo: 2,
      pinnedVoicings: [
        { symbol: "G", instrument: "guitar", tuningId: "standard", positions: [3, 2, 0, 0, 0, 3] },
      ],
    });
  });

  test("its history", async () => {
    expect(await listHistory(database)).toMatchObject([
      { songRef: "s1", title: "Marée", artist: "The Ferrymen", type: "tab", viewedAt: EDIT_TIME },
    ]);
  });

  test("its cursor and pending records", async () => {
    await app.signIn();

    expect(app.server.requests.find((request) => request.path === "/sync").body).toMatchObject({
      since: "2025-02-01T12:00:00.250Z",
      deviceId: "00000000-0000-4000-8000-000000000005",
      changes: {
        notes: [{ text: "Slower", baseUpdatedAt: "2025-02-01T12:00:00.000Z" }],
        favorites: [{ id: "50dbf4bb-7e48-543d-ab55-5a92b4cf5cea", deleted: true }],
        userSongs: [],
      },
    });
  });

  test("its clock offset", async () => {
    await saveNote(database, { songRef: "s1", text: "Slowest", previousText: "Slower" });

    await app.signIn();

    expect(app.server.listPushedRecords("notes")[0].updatedAt).toBe("2025-03-01T12:00:00.250Z");
  });
});
