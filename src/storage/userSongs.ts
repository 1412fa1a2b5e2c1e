import { eq } from "drizzle-orm";

import { buildSearchKeys, buildUserSongRef, type Song, type SongSummary } from "@/lib/songs";
import { normalizeSongFields, type UserSongFields } from "@/lib/songs/validation";

import { splitIntoChunks } from "./bulkInsert";
import type { Database } from "./database";
import { deleteRecords, editRecords, matchLiveRecords, stampInsert, stampUpdate } from "./records";
import { notes, songDrafts, songPrefs, userSongs, type RecordType } from "./schema";
import type { SongDraft } from "./songDrafts";
import { matchFilterText } from "./textFilter";
import { updateUserSongReferences } from "./userSongReferences";

const SONG_AND_REFERENCE_TYPES: RecordType[] = ["userSongs", "favorites", "history"];

type UserSongRow = typeof userSongs.$inferSelect;

export interface UserSongSummary extends SongSummary {
  id: string;
}

function buildPayload(fields: UserSongFields): Partial<UserSongRow> {
  const { title, artist, key, body } = normalizeSongFields(fields);
  return {
    title,
    artist: artist || null,
    key: key || null,
    body,
    ...buildSearchKeys(title, artist),
  };
}

function buildSummary(row: Pick<UserSongRow, "id" | "title" | "artist">): UserSongSummary {
  return {
    id: row.id,
    songRef: buildUserSongRef(row.id),
    title: row.title,
    artist: row.artist ?? "",
    type: "chords",
  };
}

/** Sorted by title. */
export async function listUserSongs(
  database: Database,
  filterText = "",
): Promise<UserSongSummary[]> {
  const rows = await database.read((orm) =>
    orm
      .select({ id: userSongs.id, title: userSongs.title, artist: userSongs.artist })
      .from(userSongs)
      .where(matchLiveRecords(userSongs, matchFilterText(userSongs, filterText)))
      .orderBy(userSongs.titleKey),
  );
  return rows.map(buildSummary);
}

export async function getUserSong(database: Database, id: string): Promise<Song | null> {
  const [row] = await database.read((orm) =>
    orm
      .select()
      .from(userSongs)
      .where(matchLiveRecords(userSongs, eq(userSongs.id, id))),
  );
  if (!row) {
    return null;
  }
  return {
    ...buildSummary(row),
    body: row.body,
    key: row.key,
    videoId: null,
    updatedAt: row.updatedAt,
  };
}

/** Stores all of `songs` or none, and returns their ids. */
export function createUserSongs(database: Database, songs: UserSongFields[]): Promise<string[]> {
  return editRecords(database, ["userSongs"], async (edit) => {
    const rows = songs.map((fields) => ({
      ...buildPayload(fields),
      ...stampInsert(edit),
      id: database.generateUuid(),
      createdAt: edit.time,
    }));
    for (const chunk of splitIntoChunks(rows)) {
      await edit.orm.insert(userSongs).values(chunk);
    }
    return rows.map((row) => row.id);
  });
}

/**
 * Stores the draft as the song's new version and deletes the draft. This also creates a new song,
 * and restores one that another device deleted during the edit.
 */
export function saveUserSong(
  database: Database,
  { id, fields, songUpdatedAt }: SongDraft,
): Promise<void> {
  return editRecords(database, SONG_AND_REFERENCE_TYPES, async (edit) => {
    const [row] = await edit.orm.select().from(userSongs).where(eq(userSongs.id, id));
    // If a sync stored a version that the editor never showed, a null base makes the server keep it.
    const baseUpdatedAt = row?.updatedAt === songUpdatedAt ? row.baseUpdatedAt : null;
    const createdAt = row && !row.deleted ? row.createdAt : edit.time;
    const columns = { ...buildPayload(fields), baseUpdatedAt, createdAt };

    await edit.orm
      .insert(userSongs)
      .values({ ...columns, id, ...stampInsert(edit) })
      .onConflictDoUpdate({
        target: userSongs.id,
        set: { ...columns, ...stampUpdate(edit, userSongs) },
      });
    await edit.orm.delete(songDrafts).where(eq(songDrafts.id, id));
    await updateUserSongReferences(edit);
  });
}

/** Deletes the song with its favorite, history entries, note, prefs and draft. */
export function deleteUserSong(database: Database, id: string): Promise<void> {
  const songRef = buildUserSongRef(id);
  return editRecords(
    database,
    [...SONG_AND_REFERENCE_TYPES, "notes", "songPrefs"],
    async (edit) => {
      await deleteRecords(edit, userSongs, eq(userSongs.id, id));
      await deleteRecords(edit, notes, eq(notes.songRef, songRef));
      await deleteRecords(edit, songPrefs, eq(songPrefs.songRef, songRef));
      await edit.orm.delete(songDrafts).where(eq(songDrafts.id, id));
      await updateUserSongReferences(edit);
    },
  );
}
