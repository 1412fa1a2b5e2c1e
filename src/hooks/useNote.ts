import type { UseQueryResult } from "@tanstack/react-query";

import { createNoteDraftStore, type NoteDraft, type NoteDraftStore } from "@/storage/noteDrafts";
import { getNoteText } from "@/storage/notes";

import { useDatabase, useDatabaseQuery } from "./useDatabase";
import { useServices } from "./useServices";

/** The text is "" for a song without a note. */
export function useNoteText(songRef: string): UseQueryResult<string> {
  return useDatabaseQuery({
    queryKey: ["noteText", songRef],
    recordTypes: ["notes"],
    read: (database) => getNoteText(database, songRef),
  });
}

export function useNoteDraftStore(songRef: string): NoteDraftStore {
  const { keyValueStore } = useServices();
  const { fileName } = useDatabase();
  return createNoteDraftStore(keyValueStore, fileName, songRef);
}

/** The draft as it was when the caller mounted. */
export function useInitialNoteDraft(songRef: string): UseQueryResult<NoteDraft | null> {
  const draftStore = useNoteDraftStore(songRef);
  return useDatabaseQuery({
    queryKey: ["initialNoteDraft", songRef],
    recordTypes: [],
    read: () => draftStore.readDraft(),
  });
}
