import type { UseQueryResult } from "@tanstack/react-query";

import { getNoteText } from "@/storage/notes";

import { useDatabaseQuery } from "./useDatabase";

/** The text is "" for a song without a note. */
export function useNoteText(songRef: string): UseQueryResult<string> {
  return useDatabaseQuery({
    queryKey: ["noteText", songRef],
    recordTypes: ["notes"],
    read: (database) => getNoteText(database, songRef),
  });
}
