import { sql } from "drizzle-orm";

import type { Database, Orm } from "@/storage/database";
import { RECORD_TABLES, RECORD_TYPES, type RecordType } from "@/storage/schema";

import { selectSyncState } from "./state";

export interface SyncSummary {
  /** By the device's clock. Null before the first complete sync. */
  lastSyncedAt: number | null;
  /** Includes the rejected records. */
  pendingCount: number;
}

/** The counts are in the order of `RECORD_TYPES`. */
async function selectPendingCounts(orm: Orm): Promise<number[]> {
  const subqueries = RECORD_TYPES.map((recordType) => {
    const table = RECORD_TABLES[recordType];
    return sql`(select count(*) from ${table} where ${table.isPending} = 1)`;
  });
  const [counts = []] = await orm.values<number[]>(sql`select ${sql.join(subqueries, sql`, `)}`);
  return counts;
}

export async function listPendingTypes(orm: Orm): Promise<RecordType[]> {
  const counts = await selectPendingCounts(orm);
  return RECORD_TYPES.filter((_recordType, index) => counts[index] !== 0);
}

export function getSyncSummary(database: Database): Promise<SyncSummary> {
  return database.read(async (orm) => {
    const state = await selectSyncState(orm);
    const counts = await selectPendingCounts(orm);
    return {
      lastSyncedAt: state?.lastSyncedAt ?? null,
      pendingCount: counts.reduce((total, count) => total + count, 0),
    };
  });
}
