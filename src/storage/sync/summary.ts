import { count, eq } from "drizzle-orm";

import type { Database, Orm } from "@/storage/database";
import { RECORD_TABLES } from "@/storage/schema";

import { selectSyncState } from "./state";

export interface SyncSummary {
  /** By the device's clock. Null before the first complete sync. */
  lastSyncedAt: number | null;
  /** Includes the rejected records. */
  pendingCount: number;
}

export async function countPendingRecords(orm: Orm): Promise<number> {
  let pendingCount = 0;
  for (const table of Object.values(RECORD_TABLES)) {
    const [row] = await orm
      .select({ rowCount: count() })
      .from(table)
      .where(eq(table.isPending, true));
    pendingCount += row?.rowCount ?? 0;
  }
  return pendingCount;
}

export function getSyncSummary(database: Database): Promise<SyncSummary> {
  return database.read(async (orm) => {
    const state = await selectSyncState(orm);
    return {
      lastSyncedAt: state?.lastSyncedAt ?? null,
      pendingCount: await countPendingRecords(orm),
    };
  });
}
