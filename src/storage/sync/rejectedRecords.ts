import { and, eq, isNotNull, sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import type { Database, Orm } from "@/storage/database";
import {
  categories,
  favorites,
  history,
  notes,
  RECORD_TABLES,
  RECORD_TYPES,
  songPrefs,
  userSongs,
  type RecordTable,
  type RecordType,
} from "@/storage/schema";
import { userSongRef } from "@/storage/userSongReferences";

import { SYNC_STATE_CHANGE } from "./state";

const NOTE_EXCERPT_LENGTH = 40;

export interface RejectedRecord {
  recordType: RecordType;
  id: string;
  /** The song's title or the category's name, else the start of the note, else "". */
  label: string;
  /** The server's reason, in technical English. */
  reason: string;
}

function matchRejectedRows(table: RecordTable): SQL | undefined {
  return and(eq(table.isPending, true), isNotNull(table.rejectionReason));
}

/** The title under which this device knows the song, or NULL. */
function selectSongTitle(orm: Orm, songRef: SQLiteColumn): SQL {
  const ownTitle = orm
    .select({ title: userSongs.title })
    .from(userSongs)
    .where(eq(userSongRef, songRef));
  const savedTitle = orm
    .select({ title: favorites.cachedTitle })
    .from(favorites)
    .where(eq(favorites.songRef, songRef));
  const viewedTitle = orm
    .select({ title: history.title })
    .from(history)
    .where(eq(history.songRef, songRef));
  return sql`coalesce(${ownTitle}, ${savedTitle}, ${viewedTitle})`;
}

function buildLabels(orm: Orm): Record<RecordType, SQL | SQLiteColumn> {
  const noteExcerpt = sql`substr(${notes.text}, 1, ${NOTE_EXCERPT_LENGTH})`;
  return {
    favorites: favorites.cachedTitle,
    categories: categories.name,
    notes: sql`coalesce(${selectSongTitle(orm, notes.songRef)}, ${noteExcerpt})`,
    songPrefs: sql`coalesce(${selectSongTitle(orm, songPrefs.songRef)}, '')`,
    history: history.title,
    userSongs: userSongs.title,
  };
}

/** The records that the server refused. Each stays on the device, and is sent again once edited. */
export function listRejectedRecords(database: Database): Promise<RejectedRecord[]> {
  return database.read(async (orm) => {
    const labels = buildLabels(orm);
    const records: RejectedRecord[] = [];
    for (const recordType of RECORD_TYPES) {
      const table = RECORD_TABLES[recordType];
      const rows = await orm
        .select({
          id: table.id,
          label: sql<string>`${labels[recordType]}`,
          reason: sql<string>`${table.rejectionReason}`,
        })
        .from(table)
        .where(matchRejectedRows(table));
      records.push(...rows.map((row) => ({ recordType, ...row })));
    }
    return records;
  });
}

/** Makes the next sync send the rejected records again. */
export function clearRejections(database: Database): Promise<void> {
  return database.write(SYNC_STATE_CHANGE, async (orm) => {
    for (const table of Object.values(RECORD_TABLES)) {
      await orm.update(table).set({ rejectionReason: null }).where(matchRejectedRows(table));
    }
  });
}
