import { not } from "drizzle-orm";

import type { Database, DatabaseChange, Orm } from "@/storage/database";
import { RECORD_TABLES, syncState } from "@/storage/schema";

type SyncStateRow = typeof syncState.$inferSelect;

/** A change to the pending flags or the cursor, which no list of records shows. */
export const SYNC_STATE_CHANGE: DatabaseChange = { recordTypes: [], isLocalEdit: false };

export async function selectSyncState(orm: Orm): Promise<SyncStateRow | undefined> {
  const [state] = await orm.select().from(syncState);
  return state;
}

/** The account that `database` syncs with, or null if there is none. */
export async function getBoundUserId(database: Database): Promise<string | null> {
  const state = await database.read(selectSyncState);
  return state?.userId ?? null;
}

/**
 * Makes `database` sync with the account `userId`. If it has not done so before, all its live
 * records become pending. Its tombstones do not: they would delete records that it never held.
 */
export async function bindToAccount(database: Database, userId: string): Promise<void> {
  if ((await getBoundUserId(database)) === userId) {
    return;
  }
  await database.write(SYNC_STATE_CHANGE, async (orm) => {
    for (const table of Object.values(RECORD_TABLES)) {
      await orm.update(table).set({ isPending: not(table.deleted), rejectionReason: null });
    }
    await orm.delete(syncState);
    await orm.insert(syncState).values({ userId, deviceId: database.generateUuid() });
  });
}

export async function unbindFromAccount(database: Database): Promise<void> {
  await database.write(SYNC_STATE_CHANGE, (orm) => orm.delete(syncState));
}
