/** The text of a note that is too long to save. It stays on the device until it is shortened. */
import { object, string } from "yup";

import type { KeyValueStore } from "@/services/types";

import type { NoteEdit } from "./notes";
import { readStoredJson } from "./storedJson";

export type NoteDraft = Omit<NoteEdit, "songRef">;

export interface NoteDraftStore {
  readDraft(): Promise<NoteDraft | null>;
  writeDraft(draft: NoteDraft): Promise<void>;
  deleteDraft(): Promise<void>;
}

const noteDraftSchema = object({ text: string().defined(), previousText: string().defined() })
  .required()
  .strict();

export function createNoteDraftStore(
  store: KeyValueStore,
  databaseFileName: string,
  songRef: string,
): NoteDraftStore {
  const key = `noteDraft.v1:${databaseFileName}:${songRef}`;
  return {
    async readDraft() {
      const draft = await readStoredJson(store, key);
      return noteDraftSchema.isValidSync(draft) ? draft : null;
    },
    writeDraft: (draft) => store.setItem(key, JSON.stringify(draft)),
    deleteDraft: () => store.removeItem(key),
  };
}
