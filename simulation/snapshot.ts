import { getTableName, sql } from "drizzle-orm";

import type { Database } from "@/storage/database";
import { RECORD_TABLES, type RecordRows, type RecordType } from "@/storage/schema";

export type Row = RecordRows[RecordType];

/** Every synced row of a device, tombstones included, by id. */
export type Snapshot = Map<string, Row>;

export interface RowVersion {
  id: string;
  updatedAt: number;
  deleted: boolean;
  noteText: string;
}

/** One raw query, since it runs before and after every edit. */
const ROW_VERSIONS_SQL = Object.values(RECORD_TABLES)
  .map((table) => {
    const noteText = "text" in table ? "text" : "''";
    return `select id, updatedAt, deleted, ${noteText} from ${getTableName(table)}`;
  })
  .join(" union all ");

export async function listRowVersions(database: Database): Promise<RowVersion[]> {
  const rows = await database.read((orm) =>
    orm.values<[string, number, number, string]>(sql.raw(ROW_VERSIONS_SQL)),
  );
  return rows.map(([id, updatedAt, deleted, noteText]) => ({
    id,
    updatedAt,
    deleted: deleted === 1,
    noteText,
  }));
}

export function readSnapshot(database: Database): Promise<Snapshot> {
  return database.read(async (orm) => {
    const snapshot: Snapshot = new Map();
    for (const table of Object.values(RECORD_TABLES)) {
      for (const row of await orm.select().from(table)) {
        snapshot.set(row.id, row);
      }
    }
    return snapshot;
  });
}

export function selectLiveRows(snapshot: Snapshot): Snapshot {
  return new Map([...snapshot].filter(([, row]) => !row.deleted));
}

/** The text of a note or the body of an own song, and "" for any other row. */
export function getTypedText(row: Row): string {
  if ("text" in row) {
    return row.text;
  }
  return "body" in row ? row.body : "";
}
