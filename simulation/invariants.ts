import assert from "node:assert/strict";

import { MAX_HISTORY_ENTRY_COUNT } from "@/lib/limits";

import { listMarkers, type Deletion, type EditLog } from "./editLog";
import { getTypedText, selectLiveRows, type Row, type Snapshot } from "./snapshot";

export function assertSameRecords(actual: Snapshot, expected: Snapshot): void {
  assert.deepEqual(selectLiveRows(actual), selectLiveRows(expected));
}

function assertNothingPending(rows: Row[]): void {
  assert.deepEqual(
    rows.filter((row) => row.isPending),
    [],
  );
}

function assertNoTextLost(rows: Row[], log: EditLog): void {
  const markers = new Set(rows.map(getTypedText).flatMap(listMarkers));
  const lostMarkers = [...log.expectedMarkers].filter((marker) => !markers.has(marker));
  assert.deepEqual(lostMarkers, [], `Typed text is lost: ${lostMarkers}`);
}

/** Every save adds a marker, so two songs with one body are a duplicated conflict copy. */
function assertNoDuplicateSong(rows: Row[]): void {
  const bodies = rows.filter((row) => "body" in row && !row.deleted).map(getTypedText);
  assert.equal(new Set(bodies).size, bodies.length, "A conflict copy is duplicated");
}

/** An edit is later by real time, by its device's clock, or in that the deletion never saw its text. */
function hasLaterEdit(row: Row, deletion: Deletion, log: EditLog): boolean {
  const isLaterInRealTime = (log.lastEditIndexes.get(row.id) ?? 0) > deletion.editIndex;
  const hasUnseenNoteText =
    "text" in row && listMarkers(row.text).some((marker) => !deletion.markers.includes(marker));
  return isLaterInRealTime || row.updatedAt >= deletion.updatedAt || hasUnseenNoteText;
}

function assertDeletionsHold(snapshot: Snapshot, log: EditLog): void {
  for (const deletion of log.deletions) {
    const row = snapshot.get(deletion.id);
    assert.ok(row, `Deleted record ${deletion.id} has no tombstone`);
    assert.ok(
      row.deleted || hasLaterEdit(row, deletion, log),
      `A deleted record returned: ${JSON.stringify(row)}`,
    );
  }
}

function assertHistoryTrimmed(rows: Row[]): void {
  const entryCount = rows.filter((row) => "viewedAt" in row && !row.deleted).length;
  assert.ok(entryCount <= MAX_HISTORY_ENTRY_COUNT, `The history has ${entryCount} entries`);
}

/** Throws unless `snapshot`, taken after the last sync, is consistent with the user's edits. */
export function assertInvariants(snapshot: Snapshot, log: EditLog): void {
  const rows = [...snapshot.values()];
  assertNothingPending(rows);
  assertNoTextLost(rows, log);
  assertNoDuplicateSong(rows);
  assertDeletionsHold(snapshot, log);
  assertHistoryTrimmed(rows);
}
