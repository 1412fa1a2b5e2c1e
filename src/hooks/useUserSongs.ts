import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query";

import { listUserSongs, type UserSongSummary } from "@/storage/userSongs";

import { useDatabaseQuery } from "./useDatabase";

export function useUserSongs(filterText: string): UseQueryResult<UserSongSummary[]> {
  return useDatabaseQuery({
    queryKey: ["userSongs", filterText],
    recordTypes: ["userSongs"],
    read: (database) => listUserSongs(database, filterText),
    placeholderData: keepPreviousData,
  });
}
