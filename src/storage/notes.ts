import { eq } from "drizzle-orm";

import type { Database, Orm } from "./database";
import { deriveRecordId, editRecords, matchLiveRecords, stampInsert, stampUpdate } from "./records";
import { notes } from "./schema";

export interface NoteEdit {
  songRef: string;
  text: string;
  /** The stored text that the editor last loaded or saved. */
  previousText: string;
}

async function selectNoteText(orm: Orm, songRef: string): Promise<string> {
  const [row] = await orm
    .select({ text: notes.text })
    .from(notes)
    .where(matchLiveRecords(notes, eq(notes.id, deriveRecordId("notes", songRef))));
  return row?.text ?? "";
}

/** Returns "" for a song without a note. */
export function getNoteText(database: Database, songRef: string): Promise<string> {
  return database.read((orm) => selectNoteText(orm, songRef));
}

export function saveNote(
  database: Database,
  { songRef, text, previousText }: NoteEdit,
): Promise<void> {
  return editRecords(database, ["notes"], async (edit) => {
    // A sync stored text that the editor never showed. With no base, the server keeps both texts.
    const hasUnseenText = (await selectNoteText(edit.orm, songRef)) !== previousText;
    const baseColumns = hasUnseenText ? { baseUpdatedAt: null } : {};

    await edit.orm
      .insert(notes)
      .values({ id: deriveRecordId("notes", songRef), songRef, text, ...stampInsert(edit) })
      .onConflictDoUpdate({
        target: notes.id,
        set: { songRef, text, ...baseColumns, ...stampUpdate(edit, notes) },
      });
  });
}
