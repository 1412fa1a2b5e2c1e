import { eq, getTableColumns, sql, type SQL } from "drizzle-orm";

import { buildReplacementColumns } from "@/storage/bulkInsert";
import type { Orm } from "@/storage/database";
import type { NewRecordRows, RecordTable, RecordType } from "@/storage/schema";

const PRESERVED_COLUMN_NAMES = ["id", "isRemovedFromCatalog"];

export type PulledRow = NewRecordRows[RecordType];

/** Passes all `rows` as one JSON parameter. A column that a row lacks takes its default. */
function selectJsonRows(table: RecordTable, rows: PulledRow[]): SQL {
  const values = Object.entries(getTableColumns(table)).map(
    ([name, column]) =>
      sql`coalesce(value ->> ${name}, ${sql.param(column.default ?? null, column)})`,
  );
  // Without a WHERE clause, SQLite reads the upsert's ON as a join constraint.
  return sql`select ${sql.join(values, sql`, `)} from json_each(${JSON.stringify(rows)}) where true`;
}

/** A pending row is not replaced. If it loses once it is pushed, the response has the winner. */
export async function upsertPulledRows(
  orm: Orm,
  table: RecordTable,
  rows: PulledRow[],
): Promise<void> {
  await orm
    .insert(table)
    .select(selectJsonRows(table, rows))
    .onConflictDoUpdate({
      target: table.id,
      set: buildReplacementColumns(table, PRESERVED_COLUMN_NAMES),
      setWhere: eq(table.isPending, false),
    });
}
