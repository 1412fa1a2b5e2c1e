/** Reads the pending records of the next sync request. */
import { and, eq, inArray, isNull, sql, type SQL } from "drizzle-orm";

import type { Database, Orm } from "@/storage/database";
import {
  RECORD_TABLES,
  type RecordRows,
  type RecordTable,
  type RecordType,
} from "@/storage/schema";

import { selectSyncState } from "./state";
import { listPendingTypes } from "./summary";

/** In UTF-16 code units. Each takes at most 3 bytes, so a request stays under the limit of 4 MB. */
const MAX_BATCH_JSON_LENGTH = 1_000_000;
/** Bounds the memory that song bodies take while the batch is filled. */
const ROW_COUNT_PER_QUERY = 50;

export type BatchRows = { [Type in RecordType]: RecordRows[Type][] };

export interface Batch {
  cursor: string | null;
  deviceId: string | null;
  clockOffsetMs: number;
  rows: BatchRows;
  recordCount: number;
  maxRecordCount: number;
  jsonLength: number;
}

/** One query a table, because Drizzle cannot infer the rows of a table that is a type parameter. */
const ROW_QUERIES: {
  [Type in RecordType]: (orm: Orm, condition: SQL) => Promise<RecordRows[Type][]>;
} = {
  favorites: (orm, condition) => orm.select().from(RECORD_TABLES.favorites).where(condition),
  categories: (orm, condition) => orm.select().from(RECORD_TABLES.categories).where(condition),
  notes: (orm, condition) => orm.select().from(RECORD_TABLES.notes).where(condition),
  songPrefs: (orm, condition) => orm.select().from(RECORD_TABLES.songPrefs).where(condition),
  history: (orm, condition) => orm.select().from(RECORD_TABLES.history).where(condition),
  userSongs: (orm, condition) => orm.select().from(RECORD_TABLES.userSongs).where(condition),
};

function selectSendableRows<Type extends RecordType>(
  orm: Orm,
  recordType: Type,
  offset: number,
): Promise<RecordRows[Type][]> {
  const table: RecordTable = RECORD_TABLES[recordType];
  const ids = orm
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.isPending, true), isNull(table.rejectionReason)))
    .orderBy(sql`rowid`)
    .limit(ROW_COUNT_PER_QUERY)
    .offset(offset);
  return ROW_QUERIES[recordType](orm, inArray(table.id, ids));
}

/** Returns whether `row` was added. The first row is added whatever its size. */
function addRow<Type extends RecordType>(
  batch: Batch,
  recordType: Type,
  row: RecordRows[Type],
): boolean {
  const jsonLength = batch.jsonLength + JSON.stringify(row).length;
  const isTooLong = batch.recordCount > 0 && jsonLength > MAX_BATCH_JSON_LENGTH;
  if (isTooLong || batch.recordCount === batch.maxRecordCount) {
    return false;
  }
  batch.rows[recordType].push(row);
  batch.recordCount += 1;
  batch.jsonLength = jsonLength;
  return true;
}

/** Returns whether all sendable rows of `recordType` were added. */
async function addRows(orm: Orm, batch: Batch, recordType: RecordType): Promise<boolean> {
  const rows = await selectSendableRows(orm, recordType, batch.rows[recordType].length);
  for (const row of rows) {
    if (!addRow(batch, recordType, row)) {
      return false;
    }
  }
  return rows.length < ROW_COUNT_PER_QUERY || addRows(orm, batch, recordType);
}

/** Rejected records are left out. */
export function readBatch(database: Database, maxRecordCount: number): Promise<Batch> {
  return database.read(async (orm) => {
    const state = await selectSyncState(orm);
    const batch: Batch = {
      cursor: state?.cursor ?? null,
      deviceId: state?.deviceId ?? null,
      clockOffsetMs: state?.clockOffsetMs ?? 0,
      rows: { favorites: [], categories: [], notes: [], songPrefs: [], history: [], userSongs: [] },
      recordCount: 0,
      maxRecordCount,
      jsonLength: 0,
    };
    for (const recordType of await listPendingTypes(orm)) {
      if (!(await addRows(orm, batch, recordType))) {
        break;
      }
    }
    return batch;
  });
}
