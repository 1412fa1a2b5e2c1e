import { Mutex } from "async-mutex";
import { useRef, useState } from "react";

import { useAutosave } from "@/hooks/useAutosave";
import { useDatabaseMutation } from "@/hooks/useDatabase";
import { useNoteDraftStore } from "@/hooks/useNote";
import { getMaxNoteLength, isValidNote, removeUnstorableCharacters } from "@/lib/songs/validation";
import type { Database } from "@/storage/database";
import type { NoteDraft } from "@/storage/noteDrafts";
import { saveNote } from "@/storage/notes";

export interface NoteSource {
  songRef: string;
  storedText: string;
  initialDraft: NoteDraft | null;
}

export interface NoteEditor {
  text: string;
  maxLength: number;
  isTooLong: boolean;
  isSaved: boolean;
  hasSaveFailed: boolean;
  changeText: (text: string) => void;
  saveText: (callbacks?: { onSuccess: () => void; onError: () => void }) => void;
  discardText: (onDiscarded: () => void) => void;
}

/** Shows typed text until it is stored, and otherwise the stored text, which a sync may change. */
export function useNoteEditor({ songRef, storedText, initialDraft }: NoteSource): NoteEditor {
  const draftStore = useNoteDraftStore(songRef);
  const [typedText, setTypedText] = useState(initialDraft?.text ?? null);
  const previousTextRef = useRef(initialDraft?.previousText ?? storedText);
  // Each write must read the `previousText` that the write before it left.
  const [writeMutex] = useState(() => new Mutex());
  const text = typedText ?? storedText;
  const maxLength = getMaxNoteLength(storedText);

  async function writeText(database: Database, newText: string): Promise<void> {
    const draft = { text: newText, previousText: previousTextRef.current };
    if (!isValidNote(newText, maxLength)) {
      return draftStore.writeDraft(draft);
    }
    await saveNote(database, { songRef, ...draft });
    previousTextRef.current = newText;
    await draftStore.deleteDraft();
  }

  const write = useDatabaseMutation((database, newText: string) =>
    writeMutex.runExclusive(() => writeText(database, newText)),
  );
  const draftDeletion = useDatabaseMutation(() => writeMutex.runExclusive(draftStore.deleteDraft));
  const scheduleSave = useAutosave(() => write.mutate(text));

  if (write.isSuccess && typedText === storedText) {
    setTypedText(null);
  }

  function changeText(newText: string): void {
    if (typedText === null) {
      previousTextRef.current = storedText;
    }
    write.reset();
    setTypedText(removeUnstorableCharacters(newText));
    scheduleSave();
  }

  return {
    text,
    maxLength,
    isTooLong: !isValidNote(text, maxLength),
    isSaved: typedText === null,
    hasSaveFailed: write.isError,
    changeText,
    saveText(callbacks) {
      scheduleSave.cancel();
      write.mutate(text, callbacks);
    },
    discardText(onDiscarded) {
      scheduleSave.cancel();
      draftDeletion.mutate(undefined, { onSettled: onDiscarded });
    },
  };
}
