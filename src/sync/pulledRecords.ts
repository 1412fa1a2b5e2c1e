/** Converts the records of a response to rows. */
import type { ApiSchemas } from "@/api/client";
import { buildSearchKeys } from "@/lib/songs";
import { RECORD_TYPES, type NewRecordRows, type RecordType } from "@/storage/schema";
import type { PulledRow } from "@/storage/sync/pulledRows";

type PulledChanges = ApiSchemas["PulledChanges"];

type Tombstone = ApiSchemas["PulledTombstone"];

type LiveRecords = { [Type in RecordType]: Exclude<PulledChanges[Type][number], Tombstone> };

type PulledRecords = { [Type in RecordType]: (LiveRecords[Type] | Tombstone)[] };

/** Fields that are not named here have the same name and type in a record and in its row. */
const PAYLOAD_CONVERTERS: {
  [Type in RecordType]: (record: LiveRecords[Type]) => Omit<NewRecordRows[Type], "updatedAt">;
} = {
  favorites: (record) => ({
    ...record,
    ...buildSearchKeys(record.cachedTitle, record.cachedArtist),
    addedAt: Date.parse(record.addedAt),
    cachedUpdatedAt: record.cachedUpdatedAt === null ? null : Date.parse(record.cachedUpdatedAt),
  }),
  categories: (record) => record,
  notes: (record) => record,
  songPrefs: (record) => ({
    ...record,
    pinnedVoicings: record.pinnedVoicings.map((voicing) => ({ tuningId: null, ...voicing })),
  }),
  history: (record) => ({ ...record, viewedAt: Date.parse(record.viewedAt) }),
  userSongs: (record) => ({
    ...record,
    ...buildSearchKeys(record.title, record.artist),
    createdAt: Date.parse(record.createdAt),
  }),
};

function convertRecords<Type extends RecordType>(
  changes: PulledRecords,
  recordType: Type,
): PulledRow[] {
  return changes[recordType].map((record) => {
    const columns = record.deleted ? record : PAYLOAD_CONVERTERS[recordType](record);
    const updatedAt = Date.parse(record.updatedAt);
    return { ...columns, id: record.id, updatedAt, baseUpdatedAt: updatedAt };
  });
}

/** The result has no entry for a record type without changes. */
export function convertToPulledRows(changes: PulledChanges): Map<RecordType, PulledRow[]> {
  const changedTypes = RECORD_TYPES.filter((recordType) => changes[recordType].length > 0);
  return new Map(
    changedTypes.map((recordType) => [recordType, convertRecords(changes, recordType)]),
  );
}
