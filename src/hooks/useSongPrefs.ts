import { useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import {
  DEFAULT_SONG_PREFS,
  getSongPrefs,
  updateSongPrefs,
  type SongPrefs,
} from "@/storage/songPrefs";

import {
  buildDatabaseQueryKey,
  useDatabase,
  useDatabaseMutation,
  useDatabaseQuery,
} from "./useDatabase";

const QUERY_NAME = "songPrefs";

type PrefsChanges = Partial<SongPrefs>;

/** Like a state setter, it takes a function for a change that depends on the latest prefs. */
export type UpdateSongPrefs = (update: PrefsChanges | ((prefs: SongPrefs) => PrefsChanges)) => void;

export function useSongPrefs(songRef: string): UseQueryResult<SongPrefs> {
  return useDatabaseQuery({
    queryKey: [QUERY_NAME, songRef],
    recordTypes: ["songPrefs"],
    read: (database) => getSongPrefs(database, songRef),
  });
}

/** Updates the cached prefs before the write, so that each quick press builds on the last. */
export function useUpdateSongPrefs(songRef: string): UpdateSongPrefs {
  const queryClient = useQueryClient();
  const queryKey = buildDatabaseQueryKey(useDatabase(), [QUERY_NAME, songRef]);
  const { mutate } = useDatabaseMutation((database, changes: PrefsChanges) =>
    updateSongPrefs(database, songRef, changes),
  );

  return (update) => {
    const prefs = queryClient.getQueryData<SongPrefs>(queryKey) ?? DEFAULT_SONG_PREFS;
    const changes = typeof update === "function" ? update(prefs) : update;
    // A read that began before this write would restore the older value.
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, { ...prefs, ...changes });
    mutate(changes, { onError: () => queryClient.invalidateQueries({ queryKey }) });
  };
}
