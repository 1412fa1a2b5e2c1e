import { fetchCatalogSongs, MAX_SONG_BATCH_SIZE } from "@/api/catalog";
import type { ApiClient } from "@/api/client";
import { ApiError, NetworkError } from "@/api/errors";
import type { Database } from "@/storage/database";
import { addFavorites, listSavedSongRefs } from "@/storage/favorites";

export interface SaveRequest {
  songRefs: string[];
  categoryId: string | null;
}

export interface SaveOutcome {
  addedCount: number;
  alreadySavedCount: number;
  /** Songs whose request failed or was never sent, and songs that have left the catalog. */
  failedCount: number;
}

/**
 * Downloads and stores the songs that are not favorites yet, one batch a transaction. It stops at
 * the first failed request, since each further one could take a full timeout. A failed write throws.
 */
export async function saveCatalogSongs(
  api: ApiClient,
  database: Database,
  { songRefs, categoryId }: SaveRequest,
  onProgress: (savedCount: number) => void,
): Promise<SaveOutcome> {
  const savedSongRefs = new Set(await listSavedSongRefs(database, songRefs));
  const newSongRefs = songRefs.filter((songRef) => !savedSongRefs.has(songRef));
  let savedCount = savedSongRefs.size;
  let addedCount = 0;

  try {
    for (let start = 0; start < newSongRefs.length; start += MAX_SONG_BATCH_SIZE) {
      onProgress(savedCount);
      const batch = newSongRefs.slice(start, start + MAX_SONG_BATCH_SIZE);
      const songs = await fetchCatalogSongs(api, batch);
      addedCount += await addFavorites(database, songs, categoryId);
      savedCount += songs.length;
    }
  } catch (error) {
    if (!(error instanceof NetworkError || error instanceof ApiError)) {
      throw error;
    }
  }
  return {
    addedCount,
    alreadySavedCount: savedCount - addedCount,
    failedCount: songRefs.length - savedCount,
  };
}
