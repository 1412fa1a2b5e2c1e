import { useQueryClient, type QueryFilters } from "@tanstack/react-query";

import type { Database } from "@/storage/database";
import { applyMove, type Move } from "@/storage/ordering";

import { buildDatabaseQueryKey, useDatabaseMutation } from "./useDatabase";

/**
 * Returns the function that reorders the list query `queryName` at once and then stores the move.
 * A later read waits in the database's queue behind the write, so it cannot show the old order.
 */
export function useOptimisticMove(
  queryName: string,
  writeMove: (database: Database, move: Move) => Promise<void>,
): (move: Move) => void {
  const queryClient = useQueryClient();

  return useDatabaseMutation(async (database, move: Move) => {
    const queryKey = buildDatabaseQueryKey(database, [queryName]);
    const filters: QueryFilters = { queryKey, type: "active" };
    await queryClient.cancelQueries(filters);
    queryClient.setQueriesData<{ id: string }[]>(
      filters,
      (records) => records && applyMove(records, move),
    );
    try {
      await writeMove(database, move);
    } catch (error) {
      await queryClient.invalidateQueries(filters);
      throw error;
    }
  }).mutate;
}
