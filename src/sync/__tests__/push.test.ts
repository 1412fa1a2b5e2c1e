import { buildSong } from "@testing/songs";

import { NetworkError } from "@/api/errors";
import { createCategory, deleteCategory } from "@/storage/categories";
import { addFavorites, moveFavorite, refreshFavorite } from "@/storage/favorites";
import { getNoteText, saveNote } from "@/storage/notes";
import { deriveRecordId } from "@/storage/records";
import { updateSongPrefs } from "@/storage/songPrefs";
import { createUserSongs, saveUserSong } from "@/storage/userSongs";

import { buildRemoteNote, createEngineFixture, REMOTE_TIME } from "./engineFixture";
import { buildSyncResponse, failRequest } from "./scriptedServer";

function buildSongFields(songCount, body) {
  return Array.from({ length: songCount }, () => ({ title: "Tide", artist: "", key: "", body }));
}

test("an acknowledged record is no longer pending", async () => {
  const { database, runSync, countPending } = await createEngineFixture();
  await createCategory(database, "Waltzes");

  await runSync();

  expect(await countPending()).toBe(0);
});

test("a record stays pending when the request fails", async () => {
  const { database, server, runSync, countPending } = await createEngineFixture();
  await createCategory(database, "Waltzes");
  server.queueHandler(failRequest);

  await expect(runSync()).rejects.toThrow(NetworkError);

  expect(await countPending()).toBe(1);
});

test("a deleted record is pushed as a tombstone", async () => {
  const { database, server, runSync } = await createEngineFixture();
  const id = await createCategory(database, "Waltzes");
  await deleteCategory(database, id);

  await runSync();

  expect(server.listPushedRecords("categories")).toEqual([
    { id, updatedAt: "2025-03-01T12:00:00.001Z", deleted: true },
  ]);
});

test("prefs have the id that the server derives for their song", async () => {
  const { database, server, runSync } = await createEngineFixture();
  await updateSongPrefs(database, "s1", { transpose: 2 });

  await runSync();

  expect(server.listPushedRecords("songPrefs")[0].id).toBe("3ec7ad02-c9dd-59f3-bf03-ef7c9ad0b239");
});

test("a batch has at most 500 records, of all types together", async () => {
  const { database, server, runSync } = await createEngineFixture();
  await createUserSongs(database, buildSongFields(1000, "[G]"));
  await createCategory(database, "Waltzes");

  await runSync();

  const recordCounts = server.requests.map(({ body }) => Object.values(body.changes).flat().length);
  expect(recordCounts).toEqual([500, 500, 1]);
});

test.each(["歌", "\u0001"])(
  "a batch of the longest songs of %j is under 4 MB",
  async (character) => {
    const { database, server, runSync } = await createEngineFixture();
    await createUserSongs(database, buildSongFields(6, character.repeat(300_000)));

    await runSync();

    expect(server.listPushedRecords("userSongs")).toHaveLength(6);
    expect(Math.max(...server.requests.map(({ byteCount }) => byteCount))).toBeLessThan(4_000_000);
  },
);

test("a record edited during a sync is not overwritten, and stays pending", async () => {
  const { database, server, runSync, countPending } = await createEngineFixture();
  await saveNote(database, { songRef: "Tide", text: "Slow", previousText: "" });
  server.queueHandler(async () => {
    await saveNote(database, { songRef: "Tide", text: "Slower", previousText: "Slow" });
    return buildSyncResponse({ changes: { notes: [buildRemoteNote("Louder")] } });
  });
  server.queueHandler(failRequest);

  await expect(runSync()).rejects.toThrow(NetworkError);

  expect(await getNoteText(database, "Tide")).toBe("Slower");
  expect(await countPending()).toBe(1);
  expect(server.listPushedRecords("notes")[1]).toMatchObject({
    text: "Slower",
    baseUpdatedAt: null,
  });
});

test("an edit is based on the version that the server acknowledged", async () => {
  const { database, server, runSync } = await createEngineFixture();
  await saveNote(database, { songRef: "Tide", text: "Slow", previousText: "" });
  await runSync();
  await saveNote(database, { songRef: "Tide", text: "Slower", previousText: "Slow" });

  await runSync();

  const bases = server.listPushedRecords("notes").map((note) => note.baseUpdatedAt);
  expect(bases).toEqual([null, "2025-03-01T12:00:00.000Z"]);
});

test("an edit is based on the version that was pulled", async () => {
  const { database, server, runSync } = await createEngineFixture();
  await runSync({ changes: { notes: [buildRemoteNote("Loud")] } });
  await saveNote(database, { songRef: "Tide", text: "Louder", previousText: "Loud" });

  await runSync();

  expect(server.listPushedRecords("notes")[0].baseUpdatedAt).toBe(REMOTE_TIME);
});

test("a note saved over a pulled text that its editor never showed has no base", async () => {
  const { database, server, runSync } = await createEngineFixture();
  await runSync({ changes: { notes: [buildRemoteNote("Loud")] } });
  await saveNote(database, { songRef: "Tide", text: "Slow", previousText: "" });

  await runSync();

  expect(server.listPushedRecords("notes")[0].baseUpdatedAt).toBeNull();
});

test.each([
  ["the pulled version", REMOTE_TIME, Date.parse(REMOTE_TIME)],
  ["an earlier version", null, Date.parse("2025-01-01T00:00:00Z")],
])(
  "a song whose editor showed %s has the base %s",
  async (_version, expectedBase, songUpdatedAt) => {
    const { database, server, runSync } = await createEngineFixture();
    const [fields] = buildSongFields(1, "[G]");
    const song = {
      ...fields,
      id: "u1",
      deleted: false,
      createdAt: REMOTE_TIME,
      updatedAt: REMOTE_TIME,
    };
    await runSync({ changes: { userSongs: [song] } });
    await saveUserSong(database, { id: "u1", fields, songUpdatedAt });

    await runSync();

    expect(server.listPushedRecords("userSongs")[0].baseUpdatedAt).toBe(expectedBase);
  },
);

test("a pushed record that loses is replaced by the winner", async () => {
  const { database, runSync } = await createEngineFixture();
  await saveNote(database, { songRef: "Tide", text: "Slow", previousText: "" });

  await runSync({ changes: { notes: [buildRemoteNote("Loud")] } });

  expect(await getNoteText(database, "Tide")).toBe("Loud");
});

test("a merged note over the limit is pushed whole, and never as a new note", async () => {
  const { database, server, runSync } = await createEngineFixture();
  await runSync({ changes: { notes: [buildRemoteNote("Pulled while the editor was open")] } });
  await saveNote(database, {
    songRef: "Tide",
    text: "a".repeat(9000),
    previousText: "a".repeat(9001),
  });

  await runSync();

  const [note] = server.listPushedRecords("notes");
  expect([note.text.length, note.baseUpdatedAt]).toEqual([9000, "1970-01-01T00:00:00.000Z"]);
});

test("the device id lasts until no record is pending", async () => {
  const { database, server, runSync } = await createEngineFixture();
  await createCategory(database, "Waltzes");
  server.queueHandler(failRequest);

  await expect(runSync()).rejects.toThrow(NetworkError);
  await runSync();
  await runSync();

  const [failedId, retriedId, laterId] = server.requests.map(({ body }) => body.deviceId);
  expect(retriedId).toBe(failedId);
  expect(laterId).not.toBe(failedId);
});

test("a drag pushes one favorite", async () => {
  const { database, server, runSync } = await createEngineFixture();
  await addFavorites(database, [buildSong("Tide"), buildSong("Ember"), buildSong("Harbor")]);
  await runSync();
  server.clearRequests();
  const [id, targetId] = ["Harbor", "Tide"].map((songRef) => deriveRecordId("favorites", songRef));
  await moveFavorite(database, { id, side: "after", targetId });

  await runSync();

  expect(server.listPushedRecords("favorites")).toMatchObject([{ songRef: "Harbor" }]);
});

test("a refreshed cached body is not pending", async () => {
  const { database, runSync, countPending } = await createEngineFixture();
  await addFavorites(database, [buildSong("Tide")]);
  await runSync();

  await refreshFavorite(database, buildSong("Tide", { updatedAt: Date.parse(REMOTE_TIME) }));

  expect(await countPending()).toBe(0);
});
