import { openTestDatabase } from "@testing/database";

import { deleteSongDraft, getSongDraft, listSongDrafts, writeSongDraft } from "../songDrafts";
import { deleteUserSong, listUserSongs, saveUserSong } from "../userSongs";

const DRAFT = {
  id: "draft-id",
  fields: { title: " Tide", artist: "", key: "E mino", body: "[C]Row" },
  songUpdatedAt: null,
};

let database;

beforeEach(async () => {
  ({ database } = await openTestDatabase());
  await writeSongDraft(database, DRAFT);
});

test("a draft reads back as typed", async () => {
  expect(await getSongDraft(database, DRAFT.id)).toEqual(DRAFT);
});

test("a draft is stored without a pasted NUL character", async () => {
  await writeSongDraft(database, { ...DRAFT, fields: { ...DRAFT.fields, body: "[C]Row\0 home" } });

  expect((await getSongDraft(database, DRAFT.id)).fields.body).toBe("[C]Row home");
});

test("a second write replaces the draft", async () => {
  await writeSongDraft(database, { ...DRAFT, fields: { ...DRAFT.fields, title: "Ebb" } });

  expect(await listSongDrafts(database)).toEqual([{ id: "draft-id", title: "Ebb" }]);
});

test("writing a draft schedules no sync", async () => {
  const listener = jest.fn();
  database.subscribe(listener);

  await writeSongDraft(database, DRAFT);

  expect(listener).toHaveBeenCalledWith({ recordTypes: [], isLocalEdit: false });
});

test.each([
  ["discarding it", () => deleteSongDraft(database, DRAFT.id)],
  ["saving its song", () => saveUserSong(database, DRAFT)],
  ["deleting its song", () => deleteUserSong(database, DRAFT.id)],
])("%s deletes the draft", async (_action, runAction) => {
  await runAction();

  expect(await getSongDraft(database, DRAFT.id)).toBeNull();
});

test("saving a new song's draft twice stores one song", async () => {
  await Promise.all([saveUserSong(database, DRAFT), saveUserSong(database, DRAFT)]);

  expect(await listUserSongs(database)).toMatchObject([{ id: "draft-id", title: "Tide" }]);
});
