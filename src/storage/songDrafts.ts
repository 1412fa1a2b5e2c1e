import { eq } from "drizzle-orm";

import { removeUnstorableCharacters, type UserSongFields } from "@/lib/songs/validation";

import type { Database, DatabaseChange } from "./database";
import { songDrafts } from "./schema";

/** A draft is not a synced record. */
const DRAFT_CHANGE: DatabaseChange = { recordTypes: [], isLocalEdit: false };

export interface SongDraft {
  /** The song's id. A new song gets it when its Editor opens. */
  id: string;
  fields: UserSongFields;
  /** The `updatedAt` of the last version that the Editor showed in full, or null for a new song. */
  songUpdatedAt: number | null;
}

export interface SongDraftSummary {
  id: string;
  title: string;
}

export function listSongDrafts(database: Database): Promise<SongDraftSummary[]> {
  return database.read((orm) =>
    orm
      .select({ id: songDrafts.id, title: songDrafts.title })
      .from(songDrafts)
      .orderBy(songDrafts.title),
  );
}

export async function getSongDraft(database: Database, id: string): Promise<SongDraft | null> {
  const [row] = await database.read((orm) =>
    orm.select().from(songDrafts).where(eq(songDrafts.id, id)),
  );
  if (!row) {
    return null;
  }
  const { title, artist, key, body, songUpdatedAt } = row;
  return { id, fields: { title, artist, key, body }, songUpdatedAt };
}

export async function writeSongDraft(
  database: Database,
  { id, fields, songUpdatedAt }: SongDraft,
): Promise<void> {
  // On iOS, expo-sqlite truncates a text at its first NUL character.
  const columns = {
    title: removeUnstorableCharacters(fields.title),
    artist: removeUnstorableCharacters(fields.artist),
    key: removeUnstorableCharacters(fields.key),
    body: removeUnstorableCharacters(fields.body),
    songUpdatedAt,
  };
  await database.write(DRAFT_CHANGE, (orm) =>
    orm
      .insert(songDrafts)
      .values({ id, ...columns })
      .onConflictDoUpdate({ target: songDrafts.id, set: columns }),
  );
}

export async function deleteSongDraft(database: Database, id: string): Promise<void> {
  await database.write(DRAFT_CHANGE, (orm) => orm.delete(songDrafts).where(eq(songDrafts.id, id)));
}
