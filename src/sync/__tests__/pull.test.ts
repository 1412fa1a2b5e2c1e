import { START_TIME } from "@testing/database";

import { NetworkError } from "@/api/errors";
import { createCategory } from "@/storage/categories";
import { getFavorite, listFavorites, markFavoriteRemoved } from "@/storage/favorites";
import { listHistory, recordSongView } from "@/storage/history";
import { getNoteText } from "@/storage/notes";
import { deriveRecordId } from "@/storage/records";
import { notes } from "@/storage/schema";
import { getSongPrefs } from "@/storage/songPrefs";

import { getSyncSummary } from "../index";
import { buildRemoteNote, createEngineFixture, REMOTE_TIME } from "./engineFixture";
import { buildSyncResponse, failRequest } from "./scriptedServer";

const LIST_OPTIONS = { sortOrder: "custom", limit: 10 };
const LIVE_RECORD = { updatedAt: REMOTE_TIME, deleted: false };

function buildRemoteFavorite(songRef) {
  return {
    ...LIVE_RECORD,
    id: deriveRecordId("favorites", songRef),
    songRef,
    categoryId: "category-on-a-later-page",
    sortIndex: -Number.MAX_SAFE_INTEGER,
    addedAt: REMOTE_TIME,
    cachedTitle: "Marée",
    cachedArtist: "",
    cachedType: "tab",
    cachedKey: null,
    cachedVideoId: null,
    cachedUpdatedAt: null,
    cachedBody: '[G]"Прилив" \\ 🎸\r\n\t',
  };
}

function buildTombstone(id) {
  return { id, updatedAt: REMOTE_TIME, deleted: true };
}

test("each page's serverTime is echoed as the next since", async () => {
  const { server, runSync } = await createEngineFixture();

  await runSync(
    { serverTime: "2024-01-01T00:00:00.001Z", hasMore: true },
    { serverTime: REMOTE_TIME },
  );
  await runSync();

  expect(server.requests.map(({ body }) => body.since)).toEqual([
    null,
    "2024-01-01T00:00:00.001Z",
    REMOTE_TIME,
  ]);
});

test("a page that cannot be stored leaves the rows and the cursor as they were", async () => {
  const { database, server, runSync } = await createEngineFixture();
  await database.read((orm) =>
    orm.run(
      "CREATE TRIGGER disk_full BEFORE UPDATE ON sync_state BEGIN SELECT RAISE(ABORT, 'full'); END",
    ),
  );

  await expect(runSync({ changes: { notes: [buildRemoteNote("Loud")] } })).rejects.toThrow(
    "sync_state",
  );
  await database.read((orm) => orm.run("DROP TRIGGER disk_full"));
  await runSync();

  expect(await getNoteText(database, "Tide")).toBe("");
  expect(server.requests[1].body.since).toBeNull();
});

test("a response that arrives after the sync was aborted is not stored", async () => {
  const { database, server, controller, runSync } = await createEngineFixture();
  server.queueHandler(() => {
    controller.abort();
    return buildSyncResponse({ changes: { notes: [buildRemoteNote("Loud")] } });
  });

  await runSync();

  expect(await getNoteText(database, "Tide")).toBe("");
});

test.each([
  ["ahead", "2025-03-01T13:00:00.000Z"],
  ["behind", "2025-03-01T11:00:00.000Z"],
])("an edit after a sync is stamped by a server clock that is %s", async (_skew, serverTime) => {
  const { database, server, runSync } = await createEngineFixture();
  await runSync({ serverTime });
  await createCategory(database, "Waltzes");

  await runSync();

  expect(server.listPushedRecords("categories")[0].updatedAt).toBe(serverTime);
});

test("suspending the app during a request does not backdate later edits", async () => {
  const { database, clock, server, runSync } = await createEngineFixture();
  server.queueHandler(() => {
    clock.time = Date.parse("2025-03-01T20:00:00.000Z");
    return buildSyncResponse({ serverTime: "2025-03-01T12:00:00.050Z" });
  });
  await runSync();
  await createCategory(database, "Waltzes");

  await runSync();

  expect(server.listPushedRecords("categories")[0].updatedAt).toBe("2025-03-01T20:00:00.000Z");
});

test("the last page sets the last-synced time", async () => {
  const { database, runSync } = await createEngineFixture();

  await runSync();

  expect((await getSyncSummary(database)).lastSyncedAt).toBe(START_TIME);
});

test("an earlier page does not set the last-synced time", async () => {
  const { database, server, runSync } = await createEngineFixture();
  server.queueHandler(() => buildSyncResponse({ hasMore: true }));
  server.queueHandler(failRequest);

  await expect(runSync()).rejects.toThrow(NetworkError);

  expect((await getSyncSummary(database)).lastSyncedAt).toBeNull();
});

test("a tombstone erases the record's payload", async () => {
  const { database, runSync } = await createEngineFixture();
  const note = buildRemoteNote("Loud");
  await runSync({ changes: { notes: [note] } });

  await runSync({ changes: { notes: [buildTombstone(note.id)] } });

  expect(await database.read((orm) => orm.select().from(notes))).toMatchObject([
    { deleted: true, isPending: false, text: "" },
  ]);
});

test("a pulled favorite is stored exactly", async () => {
  const { database, runSync } = await createEngineFixture();

  await runSync({ changes: { favorites: [buildRemoteFavorite("s1")] } });

  expect(await getFavorite(database, "s1")).toMatchObject({
    sortIndex: -9007199254740991,
    song: { body: '[G]"Прилив" \\ 🎸\r\n\t', type: "tab", key: null },
  });
});

test("pulled prefs keep their pinned voicings", async () => {
  const { database, runSync } = await createEngineFixture();
  const pinnedVoicings = [
    { symbol: "C", instrument: "piano", tuningId: null, positions: [60, 64, 67] },
  ];
  const prefs = { transpose: -3, scrollSpeed: 7, spelling: "flat", capo: 0, pinnedVoicings };
  const id = deriveRecordId("songPrefs", "s1");

  await runSync({ changes: { songPrefs: [{ ...LIVE_RECORD, ...prefs, id, songRef: "s1" }] } });

  expect(await getSongPrefs(database, "s1")).toEqual(prefs);
});

test("a pulled favorite can be found by its title", async () => {
  const { database, runSync } = await createEngineFixture();

  await runSync({ changes: { favorites: [buildRemoteFavorite("s1")] } });

  expect(await listFavorites(database, { ...LIST_OPTIONS, filterText: "maree" })).toHaveLength(1);
});

test("a pulled favorite whose category is missing is uncategorized", async () => {
  const { database, runSync } = await createEngineFixture();

  await runSync({ changes: { favorites: [buildRemoteFavorite("s1")] } });

  expect(await listFavorites(database, LIST_OPTIONS)).toMatchObject([{ categoryId: null }]);
});

test("a pull keeps a favorite's removed-from-catalog label", async () => {
  const { database, runSync } = await createEngineFixture();
  await runSync({ changes: { favorites: [buildRemoteFavorite("s1")] } });
  await markFavoriteRemoved(database, "s1");

  await runSync({ changes: { favorites: [buildRemoteFavorite("s1")] } });

  expect((await getFavorite(database, "s1")).isRemovedFromCatalog).toBe(true);
});

test("the favorite of an own song that another device deleted is deleted too", async () => {
  const { server, runSync } = await createEngineFixture();

  await runSync({
    changes: { favorites: [buildRemoteFavorite("user:u1")], userSongs: [buildTombstone("u1")] },
  });

  expect(server.listPushedRecords("favorites")).toMatchObject([{ deleted: true }]);
});

test("a full history is trimmed by viewedAt and then id, with a tombstone", async () => {
  const { database, server, runSync } = await createEngineFixture();
  const song = { songRef: "s1", title: "Tide", artist: "" };
  const history = Array.from({ length: 500 }, (_, index) => ({
    ...LIVE_RECORD,
    ...song,
    id: `entry-${100 + index}`,
    songType: "tab",
    viewedAt: "2025-01-01T00:00:00.000Z",
  }));
  await runSync({ changes: { history } });

  await recordSongView(database, { ...song, type: "tab" });
  await runSync();

  expect(await listHistory(database)).toHaveLength(500);
  expect(server.listPushedRecords("history").filter((entry) => entry.deleted)).toMatchObject([
    { id: "entry-100" },
  ]);
});

test("subscribers receive the record types that a pull changed", async () => {
  const { database, runSync } = await createEngineFixture();
  const changes = [];
  database.subscribe((change) => changes.push(change));

  await runSync({ changes: { notes: [buildRemoteNote("Loud")] } });
  await runSync();

  expect(changes).toEqual([
    { recordTypes: expect.arrayContaining(["notes"]), isLocalEdit: false },
    { recordTypes: [], isLocalEdit: false },
  ]);
});
