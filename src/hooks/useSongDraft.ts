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
  useDatabase,
  useDatabaseMutation,
  useDatabaseQuery,
  type DatabaseMutation,
} from "./useDatabase";

const DRAFT_LIST_KEY = "songDrafts";

export function useSongDrafts(): UseQueryResult<SongDraftSummary[]> {
  return useDatabaseQuery({
    queryKey: [DRAFT_LIST_KEY],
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
    gcTime: 0,
  });
}

/** A draft has no record type, so its writes refresh no query by themselves. */
function useRefreshSongDrafts(): () => void {
  const queryClient = useQueryClient();
  const { fileName } = useDatabase();
  return () => void queryClient.invalidateQueries({ queryKey: [fileName, DRAFT_LIST_KEY] });
}

export function useWriteSongDraft(): DatabaseMutation<SongDraft> {
  return useDatabaseMutation(writeSongDraft, useRefreshSongDrafts());
}

export function useDeleteSongDraft(): DatabaseMutation<string> {
  return useDatabaseMutation(deleteSongDraft, useRefreshSongDrafts());
}
