import {
  useMutation,
  useQuery,
  type QueryClient,
  type QueryFilters,
  type QueryKey,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { createContext } from "react";

import type { Database, DatabaseChange } from "@/storage/database";
import type { RecordType } from "@/storage/schema";

import { useReportSaveError } from "./useReportSaveError";
import { useRequiredContext } from "./useRequiredContext";

/** "any" also covers a write that changes no record, such as a sync that only moves its cursor. */
type QueryDependencies = readonly RecordType[] | "any";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { recordTypes: QueryDependencies };
  }
}

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, "DatabaseContext");
}

/** Each account has its own file, and must never see another's cached results. */
export function buildDatabaseQueryKey({ fileName }: Database, queryKey: QueryKey): QueryKey {
  return [fileName, ...queryKey];
}

interface DatabaseQueryOptions<Result> extends Pick<
  UseQueryOptions<Result>,
  "queryKey" | "placeholderData"
> {
  /** The query runs again whenever a record of one of these types changes. */
  recordTypes: QueryDependencies;
  read: (database: Database) => Promise<Result>;
}

export function useDatabaseQuery<Result>({
  queryKey,
  recordTypes,
  read,
  placeholderData,
}: DatabaseQueryOptions<Result>): UseQueryResult<Result> {
  const database = useDatabase();
  return useQuery({
    queryKey: buildDatabaseQueryKey(database, queryKey),
    queryFn: () => read(database),
    placeholderData,
    meta: { recordTypes },
    staleTime: Infinity,
    // An unobserved query is not refreshed, so its next observer would first get an outdated result.
    gcTime: 0,
  });
}

/** Returns the function that runs the failed ones of `queries` again, or null if none has failed. */
export function createQueryRetry(queries: UseQueryResult[]): (() => void) | null {
  const failedQueries = queries.filter((query) => query.isError);
  return failedQueries.length > 0 ? () => failedQueries.forEach((query) => query.refetch()) : null;
}

export type DatabaseMutation<Input = void, Result = void> = UseMutationResult<Result, Error, Input>;

/** Runs `write` and shows a toast if it fails. The queries that it affects refresh themselves. */
export function useDatabaseMutation<Input = void, Result = void>(
  write: (database: Database, input: Input) => Promise<Result>,
  onSuccess?: (result: Result, input: Input) => void,
): DatabaseMutation<Input, Result> {
  const database = useDatabase();
  const reportSaveError = useReportSaveError();
  return useMutation({
    mutationFn: (input) => write(database, input),
    onSuccess,
    onError: reportSaveError,
  });
}

function isAffected(dependencies: QueryDependencies, change: DatabaseChange): boolean {
  return dependencies === "any" || change.recordTypes.some((type) => dependencies.includes(type));
}

export async function refreshAffectedQueries(
  queryClient: QueryClient,
  change: DatabaseChange,
): Promise<void> {
  const filters: QueryFilters = {
    predicate: (query) => isAffected(query.meta?.recordTypes ?? [], change),
  };
  // Invalidation alone would let a first read that began before the change stand as fresh.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
