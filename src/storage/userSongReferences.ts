import { and, eq, inArray, sql, type Column, type SQL } from "drizzle-orm";

import { USER_SONG_REF_PREFIX } from "@/lib/songs";

import { deleteRecords, matchLiveRecords, type Edit } from "./records";
import { favorites, history, userSongs } from "./schema";

/** The `songRef` of a row of `userSongs`. */
export const userSongRef = sql<string>`${USER_SONG_REF_PREFIX} || ${userSongs.id}`;
const userSongArtist = sql<string>`coalesce(${userSongs.artist}, '')`;

/** The comparison of ids lets SQLite use the primary key instead of scanning the songs. */
function matchUserSong(songRef: Column): SQL | undefined {
  const songId = sql`substr(${songRef}, ${USER_SONG_REF_PREFIX.length + 1})`;
  return and(eq(userSongs.id, songId), eq(songRef, userSongRef));
}

/**
 * Makes the favorites and history entries of own songs follow those songs. Runs after an own song
 * is saved or deleted, and after a pull. Copying a title is not an edit, since every device does it.
 */
export async function updateUserSongReferences(edit: Edit): Promise<void> {
  const deletedSongRefs = edit.orm
    .select({ songRef: userSongRef })
    .from(userSongs)
    .where(eq(userSongs.deleted, true));
  await deleteRecords(edit, favorites, inArray(favorites.songRef, deletedSongRefs));
  await deleteRecords(edit, history, inArray(history.songRef, deletedSongRefs));

  await edit.orm
    .update(favorites)
    .set({
      cachedTitle: userSongs.title,
      cachedArtist: userSongArtist,
      titleKey: userSongs.titleKey,
      artistKey: userSongs.artistKey,
    })
    .from(userSongs)
    .where(matchLiveRecords(favorites, matchUserSong(favorites.songRef)));
  await edit.orm
    .update(history)
    .set({ title: userSongs.title, artist: userSongArtist })
    .from(userSongs)
    .where(matchLiveRecords(history, matchUserSong(history.songRef)));
}
