import { useQuery } from "@tanstack/react-query";

import { fetchCatalogSong } from "@/api/catalog";
import { parseUserSongId, type Song } from "@/lib/songs";
import type { Database } from "@/storage/database";
import { getFavorite, markFavoriteRemoved, refreshFavorite } from "@/storage/favorites";
import { getUserSong } from "@/storage/userSongs";

import { useDatabase, useDatabaseQuery } from "./useDatabase";
import { useServices } from "./useServices";

interface StoredSong {
  song: Song;
  isRemovedFromCatalog: boolean;
}

export type SongState =
  | { status: "loading" }
  | { status: "notFound" }
  | { status: "failed"; retry: () => void }
  | ({ status: "ready" } & StoredSong);

async function readStoredSong(database: Database, songRef: string): Promise<StoredSong | null> {
  const userSongId = parseUserSongId(songRef);
  if (userSongId === null) {
    return getFavorite(database, songRef);
  }
  const song = await getUserSong(database, userSongId);
  return song && { song, isRemovedFromCatalog: false };
}

/** An own song or a favorite is ready at once; the catalog then refreshes a favorite's copy. */
export function useSong(songRef: string): SongState {
  const { api } = useServices();
  const database = useDatabase();
  const isCatalogSong = parseUserSongId(songRef) === null;

  const storedQuery = useDatabaseQuery({
    queryKey: ["storedSong", songRef],
    recordTypes: ["favorites", "userSongs"],
    read: () => readStoredSong(database, songRef),
  });
  const catalogQuery = useQuery({
    queryKey: ["catalogSong", songRef],
    enabled: isCatalogSong,
    async queryFn() {
      const song = await fetchCatalogSong(api, songRef);
      await (song ? refreshFavorite(database, song) : markFavoriteRemoved(database, songRef));
      return song;
    },
  });

  if (storedQuery.data) {
    return { status: "ready", ...storedQuery.data };
  }
  if (catalogQuery.data) {
    return { status: "ready", song: catalogQuery.data, isRemovedFromCatalog: false };
  }
  if (storedQuery.isFetching || catalogQuery.isFetching) {
    return { status: "loading" };
  }
  const sourceQuery = isCatalogSong ? catalogQuery : storedQuery;
  return sourceQuery.isError
    ? { status: "failed", retry: sourceQuery.refetch }
    : { status: "notFound" };
}
