/** Custom order by sparse `sortIndex` values, so that a move normally writes one row. */
import { asc, desc, eq, gt, lt, max, ne, sql } from "drizzle-orm";

import { matchLiveRecords, stampUpdate, type Edit } from "./records";
import type { categories, favorites } from "./schema";

export const SORT_INDEX_GAP = 2 ** 20;

/** In SQLite a negative limit selects all rows. */
const NO_LIMIT = -1;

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

interface NeighborQuery {
  row: OrderedRow;
  side: Move["side"];
  skippedId: string;
  limit: number;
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

/** The live rows on one side of `row`, nearest first. */
function selectNeighbors(
  edit: Edit,
  table: OrderedTable,
  { row, side, skippedId, limit }: NeighborQuery,
): Promise<OrderedRow[]> {
  const [compare, direction] = side === "after" ? [gt, asc] : [lt, desc];
  const isOnSide = compare(
    sql`(${table.sortIndex}, ${table.id})`,
    sql`(${row.sortIndex}, ${row.id})`,
  );
  return edit.orm
    .select({ id: table.id, sortIndex: table.sortIndex })
    .from(table)
    .where(matchLiveRecords(table, isOnSide, ne(table.id, skippedId)))
    .orderBy(direction(table.sortIndex), direction(table.id))
    .limit(limit);
}

/** Halfway between the rows, and always above `previous`. A missing row is an end of the list. */
function chooseSortIndex(previous: OrderedRow | undefined, next: OrderedRow | undefined): number {
  if (!next) {
    return (previous?.sortIndex ?? 0) + SORT_INDEX_GAP;
  }
  if (!previous) {
    return next.sortIndex - SORT_INDEX_GAP;
  }
  const midpoint = Math.floor((previous.sortIndex + next.sortIndex) / 2);
  return Math.max(midpoint, previous.sortIndex + 1);
}

async function writeSortIndex(edit: Edit, table: OrderedTable, row: OrderedRow): Promise<void> {
  await edit.orm
    .update(table)
    .set({ sortIndex: row.sortIndex, ...stampUpdate(edit, table) })
    .where(matchLiveRecords(table, eq(table.id, row.id)));
}

/** Raises `firstRow` and the rows after it above `movedRow`, as far as the next gap. */
async function shiftRows(
  edit: Edit,
  table: OrderedTable,
  firstRow: OrderedRow,
  movedRow: OrderedRow,
): Promise<void> {
  const laterRows = await selectNeighbors(edit, table, {
    row: firstRow,
    side: "after",
    skippedId: movedRow.id,
    limit: NO_LIMIT,
  });
  let sortIndex = movedRow.sortIndex;
  for (const row of [firstRow, ...laterRows]) {
    if (row.sortIndex > sortIndex) {
      return;
    }
    sortIndex += 1;
    await writeSortIndex(edit, table, { id: row.id, sortIndex });
  }
}

/** Keeps the order if either record has been deleted meanwhile, as a sync can do during a drag. */
export async function moveRecord(
  edit: Edit,
  table: OrderedTable,
  { id, side, targetId }: Move,
): Promise<void> {
  const [target] = await edit.orm
    .select({ id: table.id, sortIndex: table.sortIndex })
    .from(table)
    .where(matchLiveRecords(table, eq(table.id, targetId)));
  if (!target || targetId === id) {
    return;
  }

  const [neighbor] = await selectNeighbors(edit, table, {
    row: target,
    side,
    skippedId: id,
    limit: 1,
  });
  const [previous, next] = side === "after" ? [target, neighbor] : [neighbor, target];
  const sortIndex = chooseSortIndex(previous, next);
  await writeSortIndex(edit, table, { id, sortIndex });
  if (next && next.sortIndex <= sortIndex) {
    await shiftRows(edit, table, next, { id, sortIndex });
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
