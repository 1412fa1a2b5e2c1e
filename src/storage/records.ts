/** The rules that every local edit of a synced record follows. */
import { and, eq, getTableColumns, sql, type SQL } from "drizzle-orm";
import { v5 as generateUuidV5 } from "uuid";

import type { Database, Orm } from "./database";
import {
  syncColumns,
  syncState,
  textVersionColumns,
  type RecordTable,
  type RecordType,
} from "./schema";

/** Part of the stored format: the server and every device derive the same ids from it. */
const RECORD_ID_NAMESPACE = "6f1d2c3e-8a47-4b59-9c10-5e7f3a2b8d64";

export interface Edit {
  orm: Orm;
  /** The time of the edit by the server's clock, as far as the device knows it. */
  time: number;
}

/** The id of the one favorite, note or prefs record that a song can have. */
export function deriveRecordId(
  recordType: "favorites" | "notes" | "songPrefs",
  songRef: string,
): string {
  return generateUuidV5(`${recordType}:${songRef}`, RECORD_ID_NAMESPACE);
}

/** Runs a user's change to `recordTypes` in one transaction. */
export function editRecords<Result>(
  database: Database,
  recordTypes: RecordType[],
  mutation: (edit: Edit) => Promise<Result>,
): Promise<Result> {
  return database.write({ recordTypes, isLocalEdit: true }, async (orm) => {
    const [state] = await orm.select().from(syncState);
    return mutation({ orm, time: database.getTime() + (state?.clockOffsetMs ?? 0) });
  });
}

/** The sync columns of a new record. */
export function stampInsert(edit: Edit): { updatedAt: number; isPending: true } {
  return { updatedAt: edit.time, isPending: true };
}

/** The sync columns of a changed record. `updatedAt` rises even if the clock has gone back. */
export function stampUpdate(
  edit: Edit,
  table: RecordTable,
): { updatedAt: SQL; deleted: false; isPending: true; rejectionReason: null } {
  return {
    updatedAt: sql`max(${edit.time}, ${table.updatedAt} + 1)`,
    deleted: false,
    isPending: true,
    rejectionReason: null,
  };
}

/** Matches the records of `table` that are not tombstones and meet all `conditions`. */
export function matchLiveRecords(
  table: RecordTable,
  ...conditions: (SQL | undefined)[]
): SQL | undefined {
  return and(eq(table.deleted, false), ...conditions);
}

/** Every payload column of `table` at its default, as a tombstone stores it. */
function buildEmptyPayload(table: RecordTable): Record<string, unknown> {
  const payloadColumns = Object.entries(getTableColumns(table)).filter(
    ([name]) => !(name in syncColumns || name in textVersionColumns),
  );
  return Object.fromEntries(payloadColumns.map(([name, column]) => [name, column.default ?? null]));
}

/** Turns the live records that meet `condition`, or all of them, into tombstones. */
export async function deleteRecords(
  edit: Edit,
  table: RecordTable,
  condition?: SQL,
): Promise<void> {
  await edit.orm
    .update(table)
    .set({ ...buildEmptyPayload(table), ...stampUpdate(edit, table), deleted: true })
    .where(matchLiveRecords(table, condition));
}
