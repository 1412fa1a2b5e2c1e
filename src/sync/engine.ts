import type { ApiClient } from "@/api/client";
import { postSync } from "@/api/sync";
import type { Database } from "@/storage/database";
import { readBatch, type Batch } from "@/storage/sync/batch";
import { storeOutcome } from "@/storage/sync/outcome";
import { rejectBatch } from "@/storage/sync/pushedRows";

import { estimateClockOffsetMs } from "./clockOffset";
import { isRequestTooLarge } from "./errors";
import { convertToPulledRows } from "./pulledRecords";
import { convertToPushedChanges } from "./pushedRecords";

const MAX_BATCH_RECORD_COUNT = 500;
const OVERSIZED_RECORD_REASON = "The record exceeds the server's request size limit.";

interface SyncTarget {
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
  const requestTime = database.getTime();
  const response = await postSync(api, token, {
    since: batch.cursor,
    deviceId: batch.deviceId,
    changes: convertToPushedChanges(batch.rows),
  });
  if (signal.aborted) {
    return false;
  }
  const clockOffsetMs = estimateClockOffsetMs(batch.clockOffsetMs, {
    requestTime,
    serverTime: Date.parse(response.serverTime),
    responseTime: database.getTime(),
  });
  await storeOutcome(database, batch, {
    pulledRows: convertToPulledRows(response.changes),
    rejections: response.rejected,
    cursor: response.serverTime,
    isLastPage: !response.hasMore,
    clockOffsetMs,
  });
  return response.hasMore;
}

/**
 * Returns the record limit of the next batch: half of `batch`, since a proxy may accept less than
 * the server. A record that is too large by itself is rejected, so that it blocks no others.
 */
async function handleOversizedBatch(database: Database, batch: Batch): Promise<number> {
  if (batch.recordCount > 1) {
    return Math.ceil(batch.recordCount / 2);
  }
  await rejectBatch(database, batch, OVERSIZED_RECORD_REASON);
  return MAX_BATCH_RECORD_COUNT;
}

/**
 * Pushes every pending record and pulls every page. If it fails, the stored pages stay and the
 * unacknowledged records stay pending. Runs must not overlap; the scheduler ensures that.
 */
export async function syncDatabase(target: SyncTarget): Promise<void> {
  let maxRecordCount = MAX_BATCH_RECORD_COUNT;
  let mustPull = true;
  while (!target.signal.aborted) {
    const batch = await readBatch(target.database, maxRecordCount);
    if (!mustPull && batch.recordCount === 0) {
      return;
    }
    try {
      mustPull = await exchangeBatch(target, batch);
    } catch (error) {
      if (!isRequestTooLarge(error) || batch.recordCount === 0) {
        throw error;
      }
      maxRecordCount = await handleOversizedBatch(target.database, batch);
    }
  }
}
