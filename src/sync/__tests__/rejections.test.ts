import { buildSong } from "@testing/songs";

import { createCategory, listCategories, renameCategory } from "@/storage/categories";
import { addFavorites } from "@/storage/favorites";
import { recordSongView } from "@/storage/history";
import { saveNote } from "@/storage/notes";
import { createUserSongs } from "@/storage/userSongs";

import { listRejectedRecords } from "../index";
import { createEngineFixture } from "./engineFixture";
import { buildErrorResponse, buildSyncResponse } from "./scriptedServer";

function buildRejectingPage(recordType, index = 0) {
  return { rejected: [{ recordType, index, id: null, reason: "Not valid." }] };
}

test("a rejected record is kept and listed, and the others are acknowledged", async () => {
  const { database, runSync, countPending } = await createEngineFixture();
  const id = await createCategory(database, "Waltzes");
  await addFavorites(database, [buildSong("Tide")]);

  await runSync(buildRejectingPage("categories"));

  expect(await listRejectedRecords(database)).toEqual([
    { recordType: "categories", id, label: "Waltzes", reason: "Not valid." },
  ]);
  expect(await listCategories(database)).toHaveLength(1);
  expect(await countPending()).toBe(1);
});

test("a rejected record is sent again only after an edit", async () => {
  const { database, server, runSync } = await createEngineFixture();
  const id = await createCategory(database, "Waltzes");
  await runSync(buildRejectingPage("categories"));

  await runSync();
  await renameCategory(database, id, "Reels");
  await runSync();

  expect(server.listPushedRecords("categories").map(({ name }) => name)).toEqual([
    "Waltzes",
    "Reels",
  ]);
});

test("a rejection does not apply to an edit made during the request", async () => {
  const { database, server, runSync, countPending } = await createEngineFixture();
  const id = await createCategory(database, "Waltzes");
  server.queueHandler(async () => {
    await renameCategory(database, id, "Reels");
    return buildSyncResponse(buildRejectingPage("categories"));
  });

  await runSync();

  expect(await countPending()).toBe(0);
});

test("a record that is too large for any request does not block the others", async () => {
  const { database, server, runSync } = await createEngineFixture();
  await createUserSongs(database, [
    { title: "Epic", artist: "", key: "", body: "a".repeat(4_200_000) },
  ]);
  await createCategory(database, "Waltzes");
  server.queueHandler(() => buildErrorResponse(413, "request_entity_too_large"));

  await runSync();

  expect(await listRejectedRecords(database)).toMatchObject([{ label: "Epic" }]);
  expect(server.listPushedRecords("categories")).toHaveLength(1);
});

test("a batch that a proxy refuses as too large is sent in halves", async () => {
  const { database, server, runSync } = await createEngineFixture();
  await addFavorites(database, [buildSong("A"), buildSong("B"), buildSong("C"), buildSong("D")]);
  server.queueHandler(() => new Response("<h1>Request Entity Too Large</h1>", { status: 413 }));

  await runSync();

  expect(server.requests.map(({ body }) => body.changes.favorites.length)).toEqual([4, 2, 2]);
});

describe("a rejected note is labelled", () => {
  async function rejectNote({ database, runSync }, songRef) {
    await saveNote(database, { songRef, text: "Capo 2", previousText: "" });
    await runSync(buildRejectingPage("notes"));
    const [record] = await listRejectedRecords(database);
    return record.label;
  }

  test("with the title of its favorite", async () => {
    const fixture = await createEngineFixture();
    await addFavorites(fixture.database, [
      buildSong("Ember"),
      buildSong("Tide", { songRef: "s1" }),
    ]);

    expect(await rejectNote(fixture, "s1")).toBe("Tide");
  });

  test("with the title of its history entry", async () => {
    const fixture = await createEngineFixture();
    await addFavorites(fixture.database, [buildSong("Ember")]);
    await recordSongView(fixture.database, buildSong("Tide", { songRef: "s1" }));

    expect(await rejectNote(fixture, "s1")).toBe("Tide");
  });

  test("with the title of its own song", async () => {
    const fixture = await createEngineFixture();
    const [id] = await createUserSongs(fixture.database, [
      { title: "Tide", artist: "", key: "", body: "" },
    ]);

    expect(await rejectNote(fixture, `user:${id}`)).toBe("Tide");
  });

  test("with its text when the device does not know its song", async () => {
    expect(await rejectNote(await createEngineFixture(), "s1")).toBe("Capo 2");
  });
});
