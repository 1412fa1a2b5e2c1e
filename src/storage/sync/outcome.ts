/** Stores the server's answer to a batch. */
import { eq, getTableColumns, sql, type SQL } from "drizzle-orm";

import type { Database, Orm } from "@/storage/database";
import {
  RECORD_TABLES,
  syncState,
  type NewRecordRows,
  type RecordTable,
  type RecordType,
} from "@/storage/schema";
import { updateUserSongReferences } from "@/storage/userSongReferences";

import type { Batch } from "./batch";
import { markAcceptedRows, markRejectedRows, type Rejection } from "./pushedRows";
import { countPendingRecords } from "./summary";

/** Keeps a statement under SQLite's limit of 32,766 parameters. */
const ROW_COUNT_PER_INSERT = 500;
const PRESERVED_COLUMN_NAMES = ["id", "isRemovedFromCatalog"];

export type PulledRow = NewRecordRows[RecordType];

export interface BatchOutcome {
  /** Has an entry for each record type with at least one row. */
  pulledRows: Map<RecordType, PulledRow[]>;
  rejections: Rejection[];
  cursor: string;
  /** Null until the last page, since only then is the cursor the server's current time. */
  clockOffsetMs: number | null;
}

function buildReplacementColumns(table: RecordTable): Record<string, SQL> {
  const columns = Object.entries(getTableColumns(table)).filter(
    ([name]) => !PRESERVED_COLUMN_NAMES.includes(name),
  );
  return Object.fromEntries(
    columns.map(([name, column]) => [name, sql`excluded.${sql.identifier(column.name)}`]),
  );
}

/** A pending row is not replaced. If it loses once it is pushed, the response has the winner. */
async function upsertPulledRows(orm: Orm, table: RecordTable, rows: PulledRow[]): Promise<void> {
  for (let start = 0; start < rows.length; start += ROW_COUNT_PER_INSERT) {
    await orm
      .insert(table)
      .values(rows.slice(start, start + ROW_COUNT_PER_INSERT))
      .onConflictDoUpdate({
        target: table.id,
        set: buildReplacementColumns(table),
        setWhere: eq(table.isPending, false),
      });
  }
}

/** The id matters only for pending records. Renewing it separates copies restored from a backup. */
async function renewUnusedDeviceId(orm: Orm, deviceId: string): Promise<void> {
  if ((await countPendingRecords(orm)) === 0) {
    await orm.update(syncState).set({ deviceId });
  }
}

/** Commits the acknowledgements, the pulled rows and the cursor together, or none of them. */
export function storeOutcome(
  database: Database,
  batch: Batch,
  outcome: BatchOutcome,
): Promise<void> {
  const { pulledRows, rejections, cursor, clockOffsetMs } = outcome;
  // An own song's favorite can be on an earlier page than the song, so this waits for the last.
  const updatesReferences = clockOffsetMs !== null && pulledRows.size > 0;
  const referenceTypes: RecordType[] = updatesReferences ? ["favorites", "history"] : [];
  const recordTypes = [...new Set([...pulledRows.keys(), ...referenceTypes])];

  return database.write({ recordTypes, isLocalEdit: false }, async (orm) => {
    await markRejectedRows(orm, batch, rejections);
    await markAcceptedRows(orm, batch);
    for (const [recordType, rows] of pulledRows) {
      await upsertPulledRows(orm, RECORD_TABLES[recordType], rows);
    }
    if (clockOffsetMs === null) {
      await orm.update(syncState).set({ cursor });
      return;
    }
    const lastSyncedAt = database.getTime();
    await orm.update(syncState).set({ cursor, clockOffsetMs, lastSyncedAt });
    if (updatesReferences) {
      await updateUserSongReferences({ orm, time: lastSyncedAt + clockOffsetMs });
    }
    await renewUnusedDeviceId(orm, database.generateUuid());
  });
}
