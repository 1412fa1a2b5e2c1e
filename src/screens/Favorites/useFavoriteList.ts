import { useState } from "react";

import { useFavoriteCount, useFavorites } from "@/hooks/useFavorites";
import type { FavoriteFilter, FavoriteSortOrder, FavoriteSummary } from "@/storage/favorites";

const INITIAL_ROW_LIMIT = 50;

interface FavoriteListState {
  /** While a view is being read: the rows of the view before it, or undefined if it had none. */
  favorites: FavoriteSummary[] | undefined;
  /** Identifies the filter and sort order that `favorites` belong to. */
  viewKey: string;
  matchCount: number;
  hasFailed: boolean;
  loadMore: () => void;
  retry: () => void;
}

/** Reads the first rows of a view, and twice as many on each `loadMore`. */
export function useFavoriteList(
  filter: FavoriteFilter,
  sortOrder: FavoriteSortOrder,
): FavoriteListState {
  const requestedKey = JSON.stringify([filter, sortOrder]);
  const [view, setView] = useState({ key: requestedKey, limit: INITIAL_ROW_LIMIT });
  const limit = view.key === requestedKey ? view.limit : INITIAL_ROW_LIMIT;
  const countQuery = useFavoriteCount(filter);
  const listQuery = useFavorites({ ...filter, sortOrder, limit });
  const rowCount = listQuery.data?.length ?? 0;

  if (view.key !== requestedKey && !listQuery.isPlaceholderData) {
    setView({ key: requestedKey, limit });
  }

  function loadMore(): void {
    if (rowCount === limit) {
      setView({ key: view.key, limit: limit * 2 });
    }
  }

  return {
    favorites: listQuery.isPlaceholderData && rowCount === 0 ? undefined : listQuery.data,
    viewKey: view.key,
    matchCount: countQuery.data ?? rowCount,
    hasFailed: listQuery.isError,
    loadMore,
    retry: listQuery.refetch,
  };
}
