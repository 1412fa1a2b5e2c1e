import { openTestDatabase } from "@testing/database";

import { addFavorites, getFavorite } from "../favorites";
import { listHistory, recordSongView } from "../history";
import { getNoteText, saveNote } from "../notes";
import {
  createUserSongs,
  deleteUserSong,
  getUserSong,
  listUserSongs,
  saveUserSong,
} from "../userSongs";

const FIELDS = { title: "Tide", artist: "", key: "C", body: "[C]la'); DROP TABLE user_songs; --" };

let database;
let id;
let song;

beforeEach(async () => {
  ({ database } = await openTestDatabase());
  [id] = await createUserSongs(database, [FIELDS]);
  song = await getUserSong(database, id);
});

function renameSong(title) {
  return saveUserSong(database, {
    id,
    fields: { ...FIELDS, title },
    songUpdatedAt: song.updatedAt,
  });
}

test("a song reads back as typed", () => {
  expect(song).toMatchObject(FIELDS);
});

test("the list is filtered by text", async () => {
  await createUserSongs(database, [{ ...FIELDS, title: "Øresund" }]);

  expect(await listUserSongs(database, "ores")).toMatchObject([{ title: "Øresund" }]);
});

test("its favorite follows a new title", async () => {
  await addFavorites(database, [song]);

  await renameSong("High Tide");

  expect((await getFavorite(database, song.songRef)).song.title).toBe("High Tide");
});

test("its history entry follows a new title", async () => {
  await recordSongView(database, song);

  await renameSong("High Tide");

  expect(await listHistory(database)).toMatchObject([{ title: "High Tide" }]);
});

test("its favorite is deleted with it", async () => {
  await addFavorites(database, [song]);

  await deleteUserSong(database, id);

  expect(await getFavorite(database, song.songRef)).toBeNull();
});

test("its note is deleted with it", async () => {
  await saveNote(database, { songRef: song.songRef, text: "Slowly", previousText: "" });

  await deleteUserSong(database, id);

  expect(await getNoteText(database, song.songRef)).toBe("");
});

test("saving an open edit brings back a song that was deleted meanwhile", async () => {
  await deleteUserSong(database, id);

  await renameSong("High Tide");

  expect(await listUserSongs(database)).toMatchObject([{ title: "High Tide" }]);
});
