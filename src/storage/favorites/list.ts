import { count, desc, eq, inArray, type SQL } from "drizzle-orm";

import type { SongSummary } from "@/lib/songs";
import type { Database, Orm } from "@/storage/database";
import { deriveRecordId, matchLiveRecords } from "@/storage/records";
import { categories, favorites } from "@/storage/schema";
import { matchFilterText } from "@/storage/textFilter";

export const FAVORITE_SORT_ORDERS = ["custom", "title", "artist", "addedAt"] as const;

export type FavoriteSortOrder = (typeof FAVORITE_SORT_ORDERS)[number];

/** Each order has an index of the same columns, so a page costs the same in any songbook. */
const SORT_COLUMNS = {
  custom: [favorites.sortIndex, favorites.id],
  title: [favorites.titleKey, favorites.artistKey],
  artist: [favorites.artistKey, favorites.titleKey],
  addedAt: [desc(favorites.addedAt), desc(favorites.sortIndex)],
};

export interface FavoriteSummary extends SongSummary {
  id: string;
  /** Null also when the category has been deleted. */
  categoryId: string | null;
  isRemovedFromCatalog: boolean;
}

export interface FavoriteFilter {
  categoryId?: string | null;
  filterText?: string;
}

export interface FavoriteListOptions extends FavoriteFilter {
  sortOrder: FavoriteSortOrder;
  limit: number;
}

function matchFavorites({ categoryId, filterText = "" }: FavoriteFilter): SQL | undefined {
  const categoryCondition = categoryId ? eq(favorites.categoryId, categoryId) : undefined;
  return matchLiveRecords(favorites, categoryCondition, matchFilterText(favorites, filterText));
}

export function listFavorites(
  database: Database,
  options: FavoriteListOptions,
): Promise<FavoriteSummary[]> {
  return database.read((orm) =>
    orm
      .select({
        id: favorites.id,
        songRef: favorites.songRef,
        title: favorites.cachedTitle,
        artist: favorites.cachedArtist,
        type: favorites.cachedType,
        categoryId: categories.id,
        isRemovedFromCatalog: favorites.isRemovedFromCatalog,
      })
      .from(favorites)
      .leftJoin(categories, matchLiveRecords(categories, eq(categories.id, favorites.categoryId)))
      .where(matchFavorites(options))
      .orderBy(...SORT_COLUMNS[options.sortOrder])
      .limit(options.limit),
  );
}

export async function countFavorites(
  database: Database,
  filter: FavoriteFilter = {},
): Promise<number> {
  const [row] = await database.read((orm) =>
    orm.select({ favoriteCount: count() }).from(favorites).where(matchFavorites(filter)),
  );
  return row?.favoriteCount ?? 0;
}

export async function selectSavedSongRefs(orm: Orm, songRefs: string[]): Promise<string[]> {
  const ids = songRefs.map((songRef) => deriveRecordId("favorites", songRef));
  // With a condition on `deleted`, SQLite would scan all live rows and not use the primary key.
  const rows = await orm
    .select({ songRef: favorites.songRef, deleted: favorites.deleted })
    .from(favorites)
    .where(inArray(favorites.id, ids));
  return rows.filter((row) => !row.deleted).map((row) => row.songRef);
}

/** Returns those of `songRefs` that are favorites. */
export function listSavedSongRefs(database: Database, songRefs: string[]): Promise<string[]> {
  return database.read((orm) => selectSavedSongRefs(orm, songRefs));
}
