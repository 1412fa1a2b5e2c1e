import { not } from "drizzle-orm";

import type { Database, DatabaseChange, Orm } from "@/storage/database";
import { RECORD_TABLES, syncState } from "@/storage/schema";

export type SyncStateRow = typeof syncState.$inferSelect;

/** A change to the pending flags or the cursor, which no list of records shows. */
export const SYNC_STATE_CHANGE: DatabaseChange = { recordTypes: [], isLocalEdit: false };

export async function selectSyncState(orm: Orm): Promise<SyncStateRow | undefined> {
  const [state] = await orm.select().from(syncState);
  return state;
}

/**
 * Makes `database` sync with the account `userId`. If it has not done so before, all its live
 * records become pending. Its tombstones do not: they would delete records that it never held.
 */
export function bindToAccount(database: Database, userId: string): Promise<void> {
  return database.write(SYNC_STATE_CHANGE, async (orm) => {
    const state = await selectSyncState(orm);
    if (state?.userId === userId) {
      return;
    }
    for (const table of Object.values(RECORD_TABLES)) {
      await orm.update(table).set({ isPending: not(table.deleted), rejectionReason: null });
    }
    await orm.delete(syncState);
    await orm.insert(syncState).values({ userId, deviceId: database.generateUuid() });
  });
}
