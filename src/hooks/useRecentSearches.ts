import { useQuery, useQueryClient } from "@tanstack/react-query";

import {
  listRecentSearches,
  prependRecentSearch,
  saveRecentSearches,
} from "@/storage/recentSearches";

import { useReportSaveError } from "./useReportSaveError";
import { useServices } from "./useServices";

const QUERY_KEY = ["recentSearches"];

interface RecentSearches {
  /** Undefined until they are read. */
  queries: string[] | undefined;
  addQuery: (query: string) => void;
  replaceQueries: (queries: string[]) => void;
}

export function useRecentSearches(): RecentSearches {
  const { keyValueStore } = useServices();
  const queryClient = useQueryClient();
  const reportSaveError = useReportSaveError();
  const { data: queries = [], isPending } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => listRecentSearches(keyValueStore),
    staleTime: Infinity,
  });

  function replaceQueries(newQueries: string[]): void {
    queryClient.setQueryData(QUERY_KEY, newQueries);
    saveRecentSearches(keyValueStore, newQueries).catch(reportSaveError);
  }

  return {
    queries: isPending ? undefined : queries,
    addQuery: (query) => replaceQueries(prependRecentSearch(queries, query)),
    replaceQueries,
  };
}
