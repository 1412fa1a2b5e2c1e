import { and, sql, type SQL } from "drizzle-orm";

import { normalizeSearchText } from "@/lib/songs";

import type { favorites, userSongs } from "./schema";

/** Matches the songs whose title or artist contains each word of `filterText`. */
export function matchFilterText(
  table: typeof favorites | typeof userSongs,
  filterText: string,
): SQL | undefined {
  const words = normalizeSearchText(filterText).split(/\s+/).filter(Boolean);
  return and(
    ...words.map((word) => sql`instr(${table.titleKey} || ' ' || ${table.artistKey}, ${word}) > 0`),
  );
}
