/** Custom order by sparse `sortIndex` values, so that a move normally writes one row. */
import { eq, max, ne } from "drizzle-orm";

import { matchLiveRecords, stampUpdate, type Edit } from "./records";
import type { categories, favorites } from "./schema";

export const SORT_INDEX_GAP = 2 ** 20;

type OrderedTable = typeof favorites | typeof categories;

interface OrderedRow {
  id: string;
  sortIndex: number;
}

/** A record's new position, next to a record that stays where it is. */
export interface Move {
  id: string;
  side: "before" | "after";
  targetId: string;
}

/** Returns `records` in the order that they have once `move` is stored. */
export function applyMove<Item extends { id: string }>(records: Item[], move: Move): Item[] {
  const movedRecord = records.find((record) => record.id === move.id);
  const orderedRecords = records.filter((record) => record !== movedRecord);
  const targetIndex = orderedRecords.findIndex((record) => record.id === move.targetId);
  if (!movedRecord || targetIndex === -1) {
    return records;
  }
  orderedRecords.splice(move.side === "after" ? targetIndex + 1 : targetIndex, 0, movedRecord);
  return orderedRecords;
}

/** Returns the rows to write so that `id` sorts at `insertionIndex` among `otherRows`. */
function assignSortIndexes(
  otherRows: OrderedRow[],
  id: string,
  insertionIndex: number,
): OrderedRow[] {
  const followingRows = otherRows.slice(insertionIndex);
  const nextIndex = followingRows[0]?.sortIndex;
  const lowerBound =
    otherRows[insertionIndex - 1]?.sortIndex ?? (nextIndex ?? 0) - 2 * SORT_INDEX_GAP;
  const upperBound = nextIndex ?? lowerBound + 2 * SORT_INDEX_GAP;

  let sortIndex = Math.max(lowerBound + 1, Math.floor((lowerBound + upperBound) / 2));
  const changedRows = [{ id, sortIndex }];
  // With no gap left, the following rows shift up as far as the next gap.
  for (const row of followingRows) {
    if (row.sortIndex > sortIndex) {
      break;
    }
    sortIndex += 1;
    changedRows.push({ id: row.id, sortIndex });
  }
  return changedRows;
}

/** Does nothing if either record has been deleted meanwhile, as a sync can do during a drag. */
export async function moveRecord(edit: Edit, table: OrderedTable, move: Move): Promise<void> {
  const otherRows = await edit.orm
    .select({ id: table.id, sortIndex: table.sortIndex })
    .from(table)
    .where(matchLiveRecords(table, ne(table.id, move.id)))
    .orderBy(table.sortIndex, table.id);
  const targetIndex = otherRows.findIndex((row) => row.id === move.targetId);
  if (targetIndex === -1) {
    return;
  }

  const insertionIndex = move.side === "after" ? targetIndex + 1 : targetIndex;
  for (const { id, sortIndex } of assignSortIndexes(otherRows, move.id, insertionIndex)) {
    await edit.orm
      .update(table)
      .set({ sortIndex, ...stampUpdate(edit, table) })
      .where(matchLiveRecords(table, eq(table.id, id)));
  }
}

/** The `sortIndex` that puts a new record last. */
export async function getNextSortIndex(edit: Edit, table: OrderedTable): Promise<number> {
  const [row] = await edit.orm
    .select({ lastIndex: max(table.sortIndex) })
    .from(table)
    .where(matchLiveRecords(table));
  return (row?.lastIndex ?? 0) + SORT_INDEX_GAP;
}
