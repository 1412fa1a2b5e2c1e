import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query";

import type { Song } from "@/lib/songs";
import { getUserSong, listUserSongs, type UserSongSummary } from "@/storage/userSongs";

import { useDatabaseQuery } from "./useDatabase";

export function useUserSongs(filterText: string): UseQueryResult<UserSongSummary[]> {
  return useDatabaseQuery({
    queryKey: ["userSongs", filterText],
    recordTypes: ["userSongs"],
    read: (database) => listUserSongs(database, filterText),
    placeholderData: keepPreviousData,
  });
}

export function useUserSong(id: string): UseQueryResult<Song | null> {
  return useDatabaseQuery({
    queryKey: ["userSong", id],
    recordTypes: ["userSongs"],
    read: (database) => getUserSong(database, id),
  });
}
