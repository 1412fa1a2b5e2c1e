/** A favorite's offline copy of its song. Refreshing it is not an edit: `updatedAt` stays. */
import { eq, type SQL } from "drizzle-orm";

import { buildSearchKeys, parseUserSongId, type Song } from "@/lib/songs";
import type { Database, DatabaseChange, Orm } from "@/storage/database";
import { deriveRecordId, matchLiveRecords } from "@/storage/records";
import { favorites } from "@/storage/schema";

const CACHE_CHANGE: DatabaseChange = { recordTypes: ["favorites"], isLocalEdit: false };

type FavoriteRow = typeof favorites.$inferSelect;

export interface Favorite {
  /** The cached copy. Its body is "" for an own song, which is stored in its own table. */
  song: Song;
  categoryId: string | null;
  sortIndex: number;
  addedAt: number;
  isRemovedFromCatalog: boolean;
}

export function matchFavorite(songRef: string): SQL | undefined {
  return matchLiveRecords(favorites, eq(favorites.id, deriveRecordId("favorites", songRef)));
}

export function buildCachedColumns(song: Song): Partial<FavoriteRow> {
  return {
    ...buildSearchKeys(song.title, song.artist),
    cachedTitle: song.title,
    cachedArtist: song.artist,
    cachedType: song.type,
    cachedKey: song.key,
    cachedVideoId: song.videoId,
    cachedUpdatedAt: song.updatedAt,
    cachedBody: parseUserSongId(song.songRef) === null ? song.body : "",
  };
}

export async function selectFavorite(orm: Orm, songRef: string): Promise<Favorite | null> {
  const [row] = await orm.select().from(favorites).where(matchFavorite(songRef));
  if (!row) {
    return null;
  }
  const { categoryId, sortIndex, addedAt, isRemovedFromCatalog } = row;
  const song = {
    songRef,
    title: row.cachedTitle,
    artist: row.cachedArtist,
    type: row.cachedType,
    body: row.cachedBody,
    key: row.cachedKey,
    videoId: row.cachedVideoId,
    updatedAt: row.cachedUpdatedAt ?? 0,
  };
  return { song, categoryId, sortIndex, addedAt, isRemovedFromCatalog };
}

export function getFavorite(database: Database, songRef: string): Promise<Favorite | null> {
  return database.read((orm) => selectFavorite(orm, songRef));
}

/** Records that the catalog has `song`, and replaces the cached copy if `song` is newer. */
export async function refreshFavorite(database: Database, song: Song): Promise<void> {
  const favorite = await getFavorite(database, song.songRef);
  if (!favorite) {
    return;
  }
  const isNewer = song.updatedAt > favorite.song.updatedAt;
  if (!isNewer && !favorite.isRemovedFromCatalog) {
    return;
  }
  const cachedColumns = isNewer ? buildCachedColumns(song) : {};
  await database.write(CACHE_CHANGE, (orm) =>
    orm
      .update(favorites)
      .set({ ...cachedColumns, isRemovedFromCatalog: false })
      .where(matchFavorite(song.songRef)),
  );
}

export async function markFavoriteRemoved(database: Database, songRef: string): Promise<void> {
  await database.write(CACHE_CHANGE, (orm) =>
    orm.update(favorites).set({ isRemovedFromCatalog: true }).where(matchFavorite(songRef)),
  );
}
