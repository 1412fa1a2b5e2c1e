import { getTableColumns, sql, type SQL } from "drizzle-orm";

import type { RecordTable } from "./schema";

/** Keeps a statement far below SQLite's limit of 32,766 parameters, and bounds its memory. */
const MAX_ROW_COUNT_PER_INSERT = 50;

/** Splits `rows` into chunks that each fit in one statement. */
export function splitIntoChunks<Row>(rows: Row[]): Row[][] {
  const chunks: Row[][] = [];
  for (let start = 0; start < rows.length; start += MAX_ROW_COUNT_PER_INSERT) {
    chunks.push(rows.slice(start, start + MAX_ROW_COUNT_PER_INSERT));
  }
  return chunks;
}

/** For an upsert's `set`: takes all but `preservedNames` from the row that was to be inserted. */
export function buildReplacementColumns(
  table: RecordTable,
  preservedNames: string[] = [],
): Record<string, SQL> {
  const columns = Object.entries(getTableColumns(table)).filter(
    ([name]) => !preservedNames.includes(name),
  );
  return Object.fromEntries(
    columns.map(([name, column]) => [name, sql`excluded.${sql.identifier(column.name)}`]),
  );
}
