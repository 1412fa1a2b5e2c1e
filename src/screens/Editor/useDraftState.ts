import { useState } from "react";

import type { Song } from "@/lib/songs";
import type { SongFieldName } from "@/lib/songs/validation";
import type { SongDraft } from "@/storage/songDrafts";

import { applySongUpdate, areFieldsEqual, EMPTY_FIELDS, getSongFields } from "./draftFields";

export interface EditorSource {
  id: string;
  initialTitle: string;
  /** The song as it is stored now. It is null for a new song and for a deleted one. */
  song: Song | null;
  restoredDraft: SongDraft | null;
}

export type EditorNotice = "restored" | "changed" | "deleted";

interface DraftState {
  draft: SongDraft;
  hasChanges: boolean;
  notice: EditorNotice | null;
  setField: (name: SongFieldName, text: string) => void;
}

function selectNotice(draft: SongDraft, source: EditorSource): EditorNotice | null {
  const { song, restoredDraft } = source;
  if (draft.songUpdatedAt !== (song?.updatedAt ?? null)) {
    return song ? "changed" : "deleted";
  }
  return restoredDraft && "restored";
}

/** The text on screen. It follows a sync in the fields that the user has not changed. */
export function useDraftState(source: EditorSource): DraftState {
  const { id, initialTitle, song, restoredDraft } = source;
  // Unlike `song`, it outlives a deletion.
  const [lastSong, setLastSong] = useState(song);
  const savedFields = lastSong ? getSongFields(lastSong) : { ...EMPTY_FIELDS, title: initialTitle };
  const [draft, setDraft] = useState(
    restoredDraft ?? { id, fields: savedFields, songUpdatedAt: song?.updatedAt ?? null },
  );

  if (song && song !== lastSong) {
    setLastSong(song);
    setDraft(lastSong ? applySongUpdate(draft, lastSong, song) : draft);
  }

  return {
    draft,
    hasChanges: !areFieldsEqual(draft.fields, savedFields),
    notice: selectNotice(draft, source),
    setField(name, text) {
      setDraft((current) => ({ ...current, fields: { ...current.fields, [name]: text } }));
    },
  };
}
