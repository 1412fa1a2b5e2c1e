/** Random edits of notes and own songs. A sync can come between opening an editor and saving. */
import type { Song } from "@/lib/songs";
import { getNoteText, saveNote } from "@/storage/notes";
import {
  createUserSongs,
  deleteUserSong,
  getUserSong,
  listUserSongs,
  saveUserSong,
} from "@/storage/userSongs";

import { drawSong, type EditContext, type RandomEdit } from "./edits";

/** Few songs, so that devices often edit the same one. */
const EDITABLE_SONG_COUNT = 3;

/** Appends a line to `shownText`, or, one time in three, replaces it. */
function typeLine({ random, log }: EditContext, shownText: string): string {
  if (random.drawInteger(3) > 0) {
    return `${shownText}\n${log.createMarker()}`.trim();
  }
  log.recordRemovedText(shownText);
  return log.createMarker();
}

async function drawOwnSong({
  database,
  random,
}: EditContext): Promise<(Song & { id: string }) | null> {
  const songs = await listUserSongs(database);
  const id = random.drawItem(songs.slice(0, EDITABLE_SONG_COUNT))?.id;
  const song = id && (await getUserSong(database, id));
  return song ? { ...song, id } : null;
}

async function createSong({ database, log }: EditContext): Promise<void> {
  const fields = { title: `Draft ${log.editCount}`, artist: "", key: "", body: log.createMarker() };
  await createUserSongs(database, [fields]);
}

async function openNoteEditor(context: EditContext): Promise<RandomEdit> {
  const { songRef } = await drawSong(context);
  const previousText = await getNoteText(context.database, songRef);
  return (saveContext) =>
    saveNote(saveContext.database, {
      songRef,
      previousText,
      text: typeLine(saveContext, previousText),
    });
}

async function openSongEditor(context: EditContext): Promise<RandomEdit> {
  const song = await drawOwnSong(context);
  if (song === null) {
    return createSong;
  }
  return (saveContext) => {
    const artist = `Band ${saveContext.log.editCount}`;
    const fields = { title: song.title, artist, key: "G", body: typeLine(saveContext, song.body) };
    return saveUserSong(saveContext.database, {
      id: song.id,
      fields,
      songUpdatedAt: song.updatedAt,
    });
  };
}

/** Reads a note or a song as its editor would, and returns the edit that saves it. */
export function openEditor(context: EditContext): Promise<RandomEdit> {
  return context.random.drawBoolean() ? openNoteEditor(context) : openSongEditor(context);
}

export async function deleteSong(context: EditContext): Promise<void> {
  const song = await drawOwnSong(context);
  if (song !== null) {
    context.log.recordRemovedText(song.body);
    context.log.recordRemovedText(await getNoteText(context.database, song.songRef));
    await deleteUserSong(context.database, song.id);
  }
}
