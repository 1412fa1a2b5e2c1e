/** Converts rows to the records of a request. */
import type { ApiSchemas } from "@/api/client";
import { MAX_NOTE_LENGTH } from "@/lib/limits";
import type { RecordRows, RecordType } from "@/storage/schema";
import type { BatchRows } from "@/storage/sync/batch";

/** A base that is not null, and that no stored version has. */
const UNKNOWN_BASE_TIME = 0;

type Tombstone = ApiSchemas["PushedTombstone"];

type LiveRecord<Payload> = Omit<Tombstone, "deleted"> & { deleted: false } & Payload;

function formatTime(time: number): string {
  return new Date(time).toISOString();
}

function formatNullableTime(time: number | null): string | null {
  return time === null ? null : formatTime(time);
}

function convertRows<Row extends RecordRows[RecordType], Payload>(
  rows: Row[],
  buildPayload: (row: Row) => Payload,
): (Tombstone | LiveRecord<Payload>)[] {
  return rows.map((row) => {
    const base =
      "baseUpdatedAt" in row ? { baseUpdatedAt: formatNullableTime(row.baseUpdatedAt) } : {};
    const envelope = { id: row.id, updatedAt: formatTime(row.updatedAt), ...base };
    return row.deleted
      ? { ...envelope, deleted: true }
      : { ...envelope, deleted: false, ...buildPayload(row) };
  });
}

/** Only a merge takes a note past the limit. The server would refuse that note as a new one. */
function markMergedNote(row: RecordRows["notes"]): RecordRows["notes"] {
  const isMerged = row.text.length > MAX_NOTE_LENGTH;
  return isMerged ? { ...row, baseUpdatedAt: row.baseUpdatedAt ?? UNKNOWN_BASE_TIME } : row;
}

export function convertToPushedChanges(rows: BatchRows): ApiSchemas["PushedChanges"] {
  return {
    favorites: convertRows(rows.favorites, (row) => ({
      songRef: row.songRef,
      categoryId: row.categoryId,
      sortIndex: row.sortIndex,
      addedAt: formatTime(row.addedAt),
      cachedTitle: row.cachedTitle,
      cachedArtist: row.cachedArtist,
      cachedType: row.cachedType,
      cachedKey: row.cachedKey,
      cachedVideoId: row.cachedVideoId,
      cachedUpdatedAt: formatNullableTime(row.cachedUpdatedAt),
      cachedBody: row.cachedBody,
    })),
    categories: convertRows(rows.categories, ({ name, sortIndex }) => ({ name, sortIndex })),
    notes: convertRows(rows.notes.map(markMergedNote), ({ songRef, text }) => ({ songRef, text })),
    songPrefs: convertRows(rows.songPrefs, (row) => ({
      songRef: row.songRef,
      transpose: row.transpose,
      scrollSpeed: row.scrollSpeed,
      spelling: row.spelling,
      capo: row.capo,
      pinnedVoicings: row.pinnedVoicings,
    })),
    history: convertRows(rows.history, (row) => ({
      songRef: row.songRef,
      title: row.title,
      artist: row.artist,
      songType: row.songType,
      viewedAt: formatTime(row.viewedAt),
    })),
    userSongs: convertRows(rows.userSongs, (row) => ({
      title: row.title,
      artist: row.artist,
      key: row.key,
      createdAt: formatTime(row.createdAt),
      body: row.body,
    })),
  };
}
