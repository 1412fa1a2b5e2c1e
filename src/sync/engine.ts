import type { ApiClient } from "@/api/client";
import { postSync } from "@/api/sync";
import type { Database } from "@/storage/database";
import { readBatch, type Batch } from "@/storage/sync/batch";
import { storeOutcome } from "@/storage/sync/outcome";
import { rejectBatch } from "@/storage/sync/pushedRows";

import { isRequestTooLarge } from "./errors";
import { convertToPulledRows } from "./pulledRecords";
import { convertToPushedChanges } from "./pushedRecords";

const OVERSIZED_RECORD_REASON = "The record exceeds the server's request size limit.";

export interface SyncTarget {
  /** Already bound to the account of `token` by `bindToAccount`. */
  database: Database;
  api: ApiClient;
  token: string;
  /** Once aborted, no further batch is read and no further response is stored. */
  signal: AbortSignal;
}

/** Pushes `batch` and stores one page. Returns whether the server has more pages. */
async function exchangeBatch(
  { database, api, token, signal }: SyncTarget,
  batch: Batch,
): Promise<boolean> {
  const response = await postSync(api, token, {
    since: batch.cursor,
    deviceId: batch.deviceId,
    changes: convertToPushedChanges(batch.rows),
  });
  if (signal.aborted) {
    return false;
  }
  // Latency makes this an underestimate, so an edit is never stamped ahead of the server's clock.
  const clockOffsetMs = Date.parse(response.serverTime) - database.getTime();
  await storeOutcome(database, batch, {
    pulledRows: convertToPulledRows(response.changes),
    rejections: response.rejected,
    cursor: response.serverTime,
    clockOffsetMs: response.hasMore ? null : clockOffsetMs,
  });
  return response.hasMore;
}

/** As `exchangeBatch`, but a record that is too large by itself does not block the others. */
async function exchangeOrRejectBatch(target: SyncTarget, batch: Batch): Promise<boolean> {
  try {
    return await exchangeBatch(target, batch);
  } catch (error) {
    if (!isRequestTooLarge(error) || batch.recordCount !== 1) {
      throw error;
    }
    await rejectBatch(target.database, batch, OVERSIZED_RECORD_REASON);
    return true;
  }
}

/**
 * Pushes every pending record and pulls every page. If it fails, the stored pages stay and the
 * unacknowledged records stay pending. Runs must not overlap; the scheduler ensures that.
 */
export async function syncDatabase(target: SyncTarget): Promise<void> {
  let mustPull = true;
  while (!target.signal.aborted) {
    const batch = await readBatch(target.database);
    if (!mustPull && batch.recordCount === 0) {
      return;
    }
    mustPull = await exchangeOrRejectBatch(target, batch);
  }
}
