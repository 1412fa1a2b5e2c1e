import { useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import {
  deleteSongDraft,
  getSongDraft,
  listSongDrafts,
  writeSongDraft,
  type SongDraft,
  type SongDraftSummary,
} from "@/storage/songDrafts";

import {
  buildDatabaseQueryKey,
  useDatabase,
  useDatabaseMutation,
  useDatabaseQuery,
  type DatabaseMutation,
} from "./useDatabase";

const LIST_QUERY_NAME = "songDrafts";

export function useSongDrafts(): UseQueryResult<SongDraftSummary[]> {
  return useDatabaseQuery({
    queryKey: [LIST_QUERY_NAME],
    // Saving or deleting a song deletes its draft.
    recordTypes: ["userSongs"],
    read: listSongDrafts,
  });
}

/** The draft as it was when the caller mounted. */
export function useInitialSongDraft(id: string): UseQueryResult<SongDraft | null> {
  return useDatabaseQuery({
    queryKey: ["initialSongDraft", id],
    recordTypes: [],
    read: (database) => getSongDraft(database, id),
  });
}

/** A draft has no record type, so its writes refresh no query by themselves. */
function useRefreshSongDrafts(): () => void {
  const queryClient = useQueryClient();
  const queryKey = buildDatabaseQueryKey(useDatabase(), [LIST_QUERY_NAME]);
  return () => void queryClient.invalidateQueries({ queryKey });
}

export function useWriteSongDraft(): DatabaseMutation<SongDraft> {
  return useDatabaseMutation(writeSongDraft, useRefreshSongDrafts());
}

export function useDeleteSongDraft(): DatabaseMutation<string> {
  return useDatabaseMutation(deleteSongDraft, useRefreshSongDrafts());
}
