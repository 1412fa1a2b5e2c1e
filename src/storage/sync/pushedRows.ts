/** Records what the server did with the rows of a batch. A row edited since then stays pending. */
import { and, isNull, sql, type SQL } from "drizzle-orm";

import type { Database, Orm } from "@/storage/database";
import { RECORD_TABLES, RECORD_TYPES, type RecordTable, type RecordType } from "@/storage/schema";

import type { Batch } from "./batch";
import { SYNC_STATE_CHANGE } from "./state";

export interface Rejection {
  recordType: RecordType;
  /** The record's index among the batch's rows of its type. */
  index: number;
  reason: string;
}

function matchUneditedRows(table: RecordTable, rows: { id: string; updatedAt: number }[]): SQL {
  const versions = JSON.stringify(Object.fromEntries(rows.map((row) => [row.id, row.updatedAt])));
  return sql`(${table.id}, ${table.updatedAt}) in (select key, value from json_each(${versions}))`;
}

function listPushedTypes(batch: Batch): RecordType[] {
  return RECORD_TYPES.filter((recordType) => batch.rows[recordType].length > 0);
}

export async function markRejectedRows(
  orm: Orm,
  batch: Batch,
  rejections: Rejection[],
): Promise<void> {
  for (const { recordType, index, reason } of rejections) {
    const table = RECORD_TABLES[recordType];
    const isRejected = matchUneditedRows(table, batch.rows[recordType].slice(index, index + 1));
    await orm.update(table).set({ rejectionReason: reason }).where(isRejected);
  }
}

/** Clears the pending flag of the rows of `batch` that are not marked as rejected. */
export async function markAcceptedRows(orm: Orm, batch: Batch): Promise<void> {
  for (const recordType of listPushedTypes(batch)) {
    const table = RECORD_TABLES[recordType];
    const baseColumns = "baseUpdatedAt" in table ? { baseUpdatedAt: table.updatedAt } : {};
    await orm
      .update(table)
      .set({ isPending: false, ...baseColumns })
      .where(and(matchUneditedRows(table, batch.rows[recordType]), isNull(table.rejectionReason)));
  }
}

/** Marks every row of `batch` as rejected. */
export function rejectBatch(database: Database, batch: Batch, reason: string): Promise<void> {
  const rejections = RECORD_TYPES.flatMap((recordType) =>
    batch.rows[recordType].map((_row, index) => ({ recordType, index, reason })),
  );
  return database.write(SYNC_STATE_CHANGE, (orm) => markRejectedRows(orm, batch, rejections));
}
