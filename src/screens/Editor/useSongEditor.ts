import { useEffect, useRef } from "react";

import { useAutosave } from "@/hooks/useAutosave";
import { useDatabaseMutation, type DatabaseMutation } from "@/hooks/useDatabase";
import { useDeleteSongDraft, useWriteSongDraft } from "@/hooks/useSongDraft";
import type { SongFieldName, UserSongFields } from "@/lib/songs/validation";
import { deleteUserSong, saveUserSong } from "@/storage/userSongs";

import { useDraftState, type EditorNotice, type EditorSource } from "./useDraftState";

/** Each of `saveSong`, `deleteSong` and `discardDraft` ends the edit unless its write fails. */
export interface SongEditor {
  fields: UserSongFields;
  hasChanges: boolean;
  notice: EditorNotice | null;
  hasEnded: () => boolean;
  changeField: (name: SongFieldName, text: string) => void;
  saveSong: (onSuccess: () => void) => void;
  deleteSong: (onSuccess: () => void) => void;
  discardDraft: (onSuccess: () => void) => void;
}

export function useSongEditor(source: EditorSource): SongEditor {
  const { draft, hasChanges, notice, setField } = useDraftState(source);
  // A ref, because a second tap can arrive before the next render.
  const phaseRef = useRef<"editing" | "writing" | "ended">("editing");
  const draftWrite = useWriteSongDraft();
  const draftDeletion = useDeleteSongDraft();
  const songUpdate = useDatabaseMutation(saveUserSong);
  const songDeletion = useDatabaseMutation(deleteUserSong);
  const scheduleDraftWrite = useAutosave(() =>
    hasChanges ? draftWrite.mutate(draft) : draftDeletion.mutate(draft.id),
  );

  useEffect(() => {
    // A restored draft may equal the song by now, and then nothing else would delete it.
    if (source.restoredDraft) {
      scheduleDraftWrite();
    }
  }, [source.restoredDraft, scheduleDraftWrite]);

  function changeField(name: SongFieldName, text: string): void {
    if (phaseRef.current === "editing") {
      setField(name, text);
      scheduleDraftWrite();
    }
  }

  function endEdit<Input>(
    mutation: DatabaseMutation<Input>,
    input: Input,
    onSuccess: () => void,
  ): void {
    if (phaseRef.current !== "editing") {
      return;
    }
    phaseRef.current = "writing";
    // A later draft write would bring back the draft that `mutation` deletes.
    scheduleDraftWrite.flush();
    mutation.mutate(input, {
      onSuccess() {
        phaseRef.current = "ended";
        onSuccess();
      },
      onError() {
        phaseRef.current = "editing";
      },
    });
  }

  return {
    fields: draft.fields,
    hasChanges,
    notice,
    hasEnded: () => phaseRef.current === "ended",
    changeField,
    saveSong: (onSuccess) => endEdit(songUpdate, draft, onSuccess),
    deleteSong: (onSuccess) => endEdit(songDeletion, draft.id, onSuccess),
    discardDraft: (onSuccess) => endEdit(draftDeletion, draft.id, onSuccess),
  };
}
