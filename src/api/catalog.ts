import type { Song, SongSummary } from "@/lib/songs";

import { fetchBody, type ApiClient, type ApiSchemas } from "./client";
import { ApiError } from "./errors";

const SEARCH_PAGE_SIZE = 30;

/** The most ids that the server accepts in one `fetchCatalogSongs` call. */
export const MAX_SONG_BATCH_SIZE = 30;

export interface SearchResult extends SongSummary {
  ratingCount: number;
}

export interface SearchPage {
  results: SearchResult[];
  nextPage: number | null;
}

function convertToSong(song: ApiSchemas["Song"]): Song {
  return {
    songRef: song.id,
    title: song.title,
    artist: song.artist,
    type: song.type,
    body: song.body,
    key: song.originalKey,
    videoId: song.videoId,
    updatedAt: Date.parse(song.updatedAt),
  };
}

/** `page` starts at 1. */
export async function searchCatalog(
  api: ApiClient,
  query: string,
  page: number,
): Promise<SearchPage> {
  const params = { query: { q: query, page, limit: SEARCH_PAGE_SIZE } };
  const { items, next } = await fetchBody((signal) => api.GET("/songs", { params, signal }));
  return {
    results: items.map(({ id, ...summary }) => ({ songRef: id, ...summary })),
    nextPage: next,
  };
}

/** Returns null only when the catalog itself says that it has no such song. */
export async function fetchCatalogSong(api: ApiClient, id: string): Promise<Song | null> {
  const params = { path: { id } };
  try {
    return convertToSong(await fetchBody((signal) => api.GET("/songs/{id}", { params, signal })));
  } catch (error) {
    if (error instanceof ApiError && error.code === "song_not_found") {
      return null;
    }
    throw error;
  }
}

/** Returns the songs in the order of `ids`, without those that the catalog does not have. */
export async function fetchCatalogSongs(api: ApiClient, ids: string[]): Promise<Song[]> {
  const body = { ids };
  const { items } = await fetchBody((signal) => api.POST("/songs/batch", { body, signal }));
  return items.map(convertToSong);
}
