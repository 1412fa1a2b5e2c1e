import { eq } from "drizzle-orm";

import type { Database } from "./database";
import { deriveRecordId, editRecords, matchLiveRecords, stampInsert, stampUpdate } from "./records";
import { DEFAULT_SCROLL_SPEED, songPrefs } from "./schema";

const PREFS_COLUMNS = {
  transpose: songPrefs.transpose,
  scrollSpeed: songPrefs.scrollSpeed,
  spelling: songPrefs.spelling,
  capo: songPrefs.capo,
  pinnedVoicings: songPrefs.pinnedVoicings,
};

export type SongPrefs = Pick<typeof songPrefs.$inferSelect, keyof typeof PREFS_COLUMNS>;

export const DEFAULT_SONG_PREFS: SongPrefs = {
  transpose: 0,
  scrollSpeed: DEFAULT_SCROLL_SPEED,
  spelling: null,
  capo: null,
  pinnedVoicings: [],
};

export async function getSongPrefs(database: Database, songRef: string): Promise<SongPrefs> {
  const id = deriveRecordId("songPrefs", songRef);
  const [prefs] = await database.read((orm) =>
    orm
      .select(PREFS_COLUMNS)
      .from(songPrefs)
      .where(matchLiveRecords(songPrefs, eq(songPrefs.id, id))),
  );
  return prefs ?? DEFAULT_SONG_PREFS;
}

export async function updateSongPrefs(
  database: Database,
  songRef: string,
  changes: Partial<SongPrefs>,
): Promise<void> {
  const payload = { songRef, ...changes };
  await editRecords(database, ["songPrefs"], (edit) =>
    edit.orm
      .insert(songPrefs)
      .values({ id: deriveRecordId("songPrefs", songRef), ...payload, ...stampInsert(edit) })
      .onConflictDoUpdate({
        target: songPrefs.id,
        set: { ...payload, ...stampUpdate(edit, songPrefs) },
      }),
  );
}
