import type { Song } from "@/lib/songs";
import { buildReplacementColumns, splitIntoChunks } from "@/storage/bulkInsert";
import type { Database } from "@/storage/database";
import { getNextSortIndex, moveRecord, SORT_INDEX_GAP, type Move } from "@/storage/ordering";
import {
  deleteRecords,
  deriveRecordId,
  editRecords,
  stampInsert,
  stampUpdate,
  type Edit,
} from "@/storage/records";
import { favorites } from "@/storage/schema";

import { buildCachedColumns, matchFavorite, selectFavorite, type Favorite } from "./cache";
import { selectSavedSongRefs } from "./list";

async function upsertFavorites(edit: Edit, newFavorites: Favorite[]): Promise<void> {
  const rows = newFavorites.map(({ song, ...columns }) => ({
    ...columns,
    ...buildCachedColumns(song),
    ...stampInsert(edit),
    id: deriveRecordId("favorites", song.songRef),
    songRef: song.songRef,
  }));
  for (const chunk of splitIntoChunks(rows)) {
    await edit.orm
      .insert(favorites)
      .values(chunk)
      .onConflictDoUpdate({
        target: favorites.id,
        set: { ...buildReplacementColumns(favorites), ...stampUpdate(edit, favorites) },
      });
  }
}

/** Appends those of `songs` that are not favorites yet, and returns how many it added. */
export function addFavorites(
  database: Database,
  songs: Song[],
  categoryId: string | null = null,
): Promise<number> {
  return editRecords(database, ["favorites"], async (edit) => {
    const savedSongRefs = await selectSavedSongRefs(
      edit.orm,
      songs.map((song) => song.songRef),
    );
    const newSongs = songs.filter((song) => !savedSongRefs.includes(song.songRef));
    const firstSortIndex = await getNextSortIndex(edit, favorites);

    const newFavorites = newSongs.map((song, index) => ({
      song,
      categoryId,
      sortIndex: firstSortIndex + index * SORT_INDEX_GAP,
      addedAt: edit.time,
      isRemovedFromCatalog: false,
    }));
    await upsertFavorites(edit, newFavorites);
    return newSongs.length;
  });
}

/** Returns the removed favorite for `restoreFavorite`, or null if there was none. */
export function removeFavorite(database: Database, songRef: string): Promise<Favorite | null> {
  return editRecords(database, ["favorites"], async (edit) => {
    const favorite = await selectFavorite(edit.orm, songRef);
    await deleteRecords(edit, favorites, matchFavorite(songRef));
    return favorite;
  });
}

export function restoreFavorite(database: Database, favorite: Favorite): Promise<void> {
  return editRecords(database, ["favorites"], (edit) => upsertFavorites(edit, [favorite]));
}

export async function setFavoriteCategory(
  database: Database,
  songRef: string,
  categoryId: string | null,
): Promise<void> {
  await editRecords(database, ["favorites"], (edit) =>
    edit.orm
      .update(favorites)
      .set({ categoryId, ...stampUpdate(edit, favorites) })
      .where(matchFavorite(songRef)),
  );
}

export function moveFavorite(database: Database, move: Move): Promise<void> {
  return editRecords(database, ["favorites"], (edit) => moveRecord(edit, favorites, move));
}
