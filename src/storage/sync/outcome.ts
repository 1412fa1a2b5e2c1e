/** Stores the server's response to a batch. */
import type { Database, Orm } from "@/storage/database";
import { RECORD_TABLES, syncState, type RecordType } from "@/storage/schema";
import { updateUserSongReferences } from "@/storage/userSongReferences";

import type { Batch } from "./batch";
import { upsertPulledRows, type PulledRow } from "./pulledRows";
import { markAcceptedRows, markRejectedRows, type Rejection } from "./pushedRows";
import { listPendingTypes } from "./summary";

interface BatchOutcome {
  /** Has an entry for each record type with at least one row. */
  pulledRows: Map<RecordType, PulledRow[]>;
  rejections: Rejection[];
  cursor: string;
  isLastPage: boolean;
  /** Valid only on the last page, since only then is the cursor the server's current time. */
  clockOffsetMs: number;
}

/** The id matters only for pending records. Renewing it separates copies restored from a backup. */
async function renewUnusedDeviceId(orm: Orm, deviceId: string): Promise<void> {
  if ((await listPendingTypes(orm)).length === 0) {
    await orm.update(syncState).set({ deviceId });
  }
}

/** Commits the acknowledgements, the pulled rows and the cursor together, or none of them. */
export function storeOutcome(
  database: Database,
  batch: Batch,
  outcome: BatchOutcome,
): Promise<void> {
  const { pulledRows, rejections, cursor, isLastPage, clockOffsetMs } = outcome;
  // An own song's favorite can be on an earlier page than the song, so this waits for the last.
  const updatesReferences = isLastPage && pulledRows.size > 0;
  const referenceTypes: RecordType[] = updatesReferences ? ["favorites", "history"] : [];
  const recordTypes = [...new Set([...pulledRows.keys(), ...referenceTypes])];

  return database.write({ recordTypes, isLocalEdit: false }, async (orm) => {
    await markRejectedRows(orm, batch, rejections);
    await markAcceptedRows(orm, batch);
    for (const [recordType, rows] of pulledRows) {
      await upsertPulledRows(orm, RECORD_TABLES[recordType], rows);
    }
    if (!isLastPage) {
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
