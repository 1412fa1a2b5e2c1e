import {
  skipToken,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { searchCatalog, type SearchPage, type SearchResult } from "@/api/catalog";

import { useServices } from "./useServices";

const RESULTS_STALE_TIME_MS = 5 * 60 * 1000;

/** A song can be on two pages if the catalog was re-ranked between their requests. */
function mergePages({ pages }: InfiniteData<SearchPage>): SearchResult[] {
  const results = pages.flatMap((page) => page.results);
  return [...new Map(results.map((result) => [result.songRef, result])).values()];
}

/** Results are cached by query, so a late response never replaces those of a newer query. */
export function useCatalogSearch(query: string | null): UseInfiniteQueryResult<SearchResult[]> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: ["catalogSearch", query],
    queryFn: query === null ? skipToken : ({ pageParam }) => searchCatalog(api, query, pageParam),
    initialPageParam: 1,
    getNextPageParam: (page) => page.nextPage,
    select: mergePages,
    staleTime: RESULTS_STALE_TIME_MS,
  });
}
