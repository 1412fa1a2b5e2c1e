import { useState } from "react";
import { useDebounce } from "use-debounce";

import type { SearchResult } from "@/api/catalog";
import { useCatalogSearch } from "@/hooks/useCatalogSearch";
import { useIsOnline } from "@/hooks/useIsOnline";
import { QUERY_LENGTH_RANGE } from "@/lib/limits";

const SEARCH_DEBOUNCE_MS = 300;

/** A progress indicator for a shorter request would only flicker. */
const SLOW_REQUEST_THRESHOLD_MS = 400;

interface SearchResponse {
  query: string;
  results: SearchResult[];
}

export interface SearchState {
  /** The latest response. It stays while a newer query is loading, and when that query fails. */
  response: SearchResponse | null;
  /** True when `response` answers an earlier query. */
  isResponseOutdated: boolean;
  /** True while the first page has been loading for long enough to show progress. */
  isRequestSlow: boolean;
  hasFailed: boolean;
  /** True when the device is offline or the search has failed. */
  isUnreachable: boolean;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
  retry: () => void;
}

export function isSearchable(query: string): boolean {
  return query.length >= QUERY_LENGTH_RANGE.min && query.length <= QUERY_LENGTH_RANGE.max;
}

export function useSearchState(typedQuery: string): SearchState {
  const isOnline = useIsOnline();
  const [query] = useDebounce(typedQuery, SEARCH_DEBOUNCE_MS);
  const search = useCatalogSearch(isSearchable(query) ? query : null);
  const isLoading = search.isFetching && !search.isFetchingNextPage;
  const [wasLoading] = useDebounce(isLoading, SLOW_REQUEST_THRESHOLD_MS);
  const [response, setResponse] = useState<SearchResponse | null>(null);

  if (search.data && search.data !== response?.results) {
    setResponse({ query, results: search.data });
  }
  if (!isSearchable(query) && response) {
    setResponse(null);
  }

  const hasFailed = search.isError && !search.isFetching;
  return {
    response,
    isResponseOutdated: response?.query !== typedQuery,
    isRequestSlow: isLoading && wasLoading,
    hasFailed,
    isUnreachable: !isOnline || hasFailed,
    hasMore: search.hasNextPage,
    isLoadingMore: search.isFetchingNextPage,
    loadMore: search.fetchNextPage,
    retry: search.isFetchNextPageError ? search.fetchNextPage : search.refetch,
  };
}
