import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useShowToast } from "@/components/ui";
import type { Song } from "@/lib/songs";
import type { CategorySummary } from "@/storage/categories";
import {
  addFavorites,
  countFavorites,
  listFavorites,
  listSavedSongRefs,
  moveFavorite,
  removeFavorite,
  restoreFavorite,
  setFavoriteCategory,
  type FavoriteFilter,
  type FavoriteListOptions,
  type FavoriteSummary,
} from "@/storage/favorites";
import type { Move } from "@/storage/ordering";

import { useDatabaseMutation, useDatabaseQuery } from "./useDatabase";
import { useOptimisticMove } from "./useOptimisticMove";

const LIST_QUERY_NAME = "favorites";

export function useFavorites(options: FavoriteListOptions): UseQueryResult<FavoriteSummary[]> {
  return useDatabaseQuery({
    queryKey: [LIST_QUERY_NAME, options],
    recordTypes: ["favorites", "categories"],
    read: (database) => listFavorites(database, options),
    placeholderData: keepPreviousData,
  });
}

export function useFavoriteCount({
  categoryId = null,
  filterText = "",
}: FavoriteFilter = {}): UseQueryResult<number> {
  return useDatabaseQuery({
    queryKey: ["favoriteCount", categoryId, filterText],
    recordTypes: ["favorites"],
    read: (database) => countFavorites(database, { categoryId, filterText }),
    placeholderData: keepPreviousData,
  });
}

/** Returns those of `songRefs` that are favorites. */
export function useSavedSongRefs(songRefs: string[]): string[] {
  const query = useDatabaseQuery({
    queryKey: ["savedSongRefs", songRefs],
    recordTypes: ["favorites"],
    read: (database) => listSavedSongRefs(database, songRefs),
    placeholderData: keepPreviousData,
  });
  return query.data ?? [];
}

export function useIsFavorite(songRef: string): UseQueryResult<boolean> {
  return useDatabaseQuery({
    queryKey: ["isFavorite", songRef],
    recordTypes: ["favorites"],
    async read(database) {
      const savedSongRefs = await listSavedSongRefs(database, [songRef]);
      return savedSongRefs.length > 0;
    },
  });
}

export function useAddFavorite(): (song: Song) => void {
  return useDatabaseMutation((database, song: Song) => addFavorites(database, [song])).mutate;
}

/** Returns the function that removes a favorite and offers to undo it. */
export function useRemoveFavorite(): (songRef: string) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const restoration = useDatabaseMutation(restoreFavorite);

  const removal = useDatabaseMutation(removeFavorite, (favorite) => {
    if (favorite) {
      showToast({
        message: t("removed", { name: favorite.song.title }),
        action: { label: t("undo"), onPress: () => restoration.mutate(favorite) },
      });
    }
  });
  return removal.mutate;
}

export function useMoveFavorite(): (move: Move) => void {
  return useOptimisticMove(LIST_QUERY_NAME, moveFavorite);
}

/** Returns the function that puts the favorite in a category, or in none, and confirms it. */
export function useSetFavoriteCategory(
  songRef: string,
): (category: CategorySummary | null) => void {
  const { t } = useTranslation("favorites");
  const showToast = useShowToast();

  return useDatabaseMutation(
    (database, category: CategorySummary | null) =>
      setFavoriteCategory(database, songRef, category?.id ?? null),
    (_result, category) =>
      showToast({ message: category ? t("moved", { name: category.name }) : t("movedOut") }),
  ).mutate;
}
