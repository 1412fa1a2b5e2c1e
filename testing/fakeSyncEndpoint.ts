import { RECORD_TYPES } from "@/storage/schema";

/** An in-memory `POST /sync`. It stores records by id and keeps the newer `updatedAt`. */
export function createFakeSyncEndpoint() {
  const entriesById = new Map();
  let version = 0;

  function mergeChanges(changes) {
    version = Math.max(version + 1, Date.now());
    for (const [recordType, records] of Object.entries(changes)) {
      for (const record of records) {
        const storedRecord = entriesById.get(record.id)?.record;
        if (!storedRecord || record.updatedAt > storedRecord.updatedAt) {
          entriesById.set(record.id, { recordType, record, version });
        }
      }
    }
  }

  /** Leaves out the current version, which the client has just pushed. */
  function listRecords(recordType: string, since: string | null) {
    const sinceVersion = since === null ? 0 : Date.parse(since);
    return [...entriesById.values()]
      .filter((entry) => entry.recordType === recordType)
      .filter((entry) => entry.version > sinceVersion && entry.version < version)
      .map((entry) => entry.record);
  }

  function answerRequest({ since, changes }, rejected = []) {
    mergeChanges(changes);
    return Response.json({
      serverTime: new Date(version).toISOString(),
      changes: Object.fromEntries(RECORD_TYPES.map((type) => [type, listRecords(type, since)])),
      rejected,
      hasMore: false,
    });
  }

  return { mergeChanges, answerRequest };
}
