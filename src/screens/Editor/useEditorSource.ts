import { useState } from "react";

import { createQueryRetry } from "@/hooks/useDatabase";
import { useServices } from "@/hooks/useServices";
import { useInitialSongDraft } from "@/hooks/useSongDraft";
import { useUserSong } from "@/hooks/useUserSongs";
import type { StackParamList } from "@/navigation/routes";

import type { EditorSource } from "./useDraftState";

export type UnreadySourceState =
  | { status: "loading" }
  | { status: "notFound" }
  | { status: "failed"; retry: () => void };

type SourceState = UnreadySourceState | { status: "ready"; source: EditorSource };

/** `userSongId` may also name the draft of a song that has never been saved. */
export function useEditorSource({
  userSongId,
  initialTitle = "",
}: StackParamList["Editor"]): SourceState {
  const { generateUuid } = useServices();
  const [id] = useState(() => userSongId ?? generateUuid());
  const songQuery = useUserSong(id);
  const draftQuery = useInitialSongDraft(id);
  // Once true it stays so: a deletion by a sync must not close the form on the user's text.
  const [isEditable, setIsEditable] = useState(userSongId === undefined);
  const song = songQuery.data;
  const restoredDraft = draftQuery.data;

  if (song === undefined || restoredDraft === undefined) {
    const retry = createQueryRetry([songQuery, draftQuery]);
    return retry ? { status: "failed", retry } : { status: "loading" };
  }
  if (!isEditable && (song || restoredDraft)) {
    setIsEditable(true);
  }
  return isEditable
    ? { status: "ready", source: { id, initialTitle, song, restoredDraft } }
    : { status: "notFound" };
}
