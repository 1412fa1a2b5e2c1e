import { keepPreviousData } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useShowToast } from "@/components/ui";
import type { Song } from "@/lib/songs";
import {
  addFavorites,
  listSavedSongRefs,
  removeFavorite,
  restoreFavorite,
} from "@/storage/favorites";

import { useDatabaseMutation, useDatabaseQuery } from "./useDatabase";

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

export function useAddFavorite(): (song: Song) => void {
  return useDatabaseMutation((database, song: Song) => addFavorites(database, [song])).mutate;
}

/** Returns the function that removes a favorite and offers to undo it. */
export function useRemoveFavorite(toastBottomOffset?: number): (songRef: string) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const restoration = useDatabaseMutation(restoreFavorite);

  const removal = useDatabaseMutation(removeFavorite, (favorite) => {
    if (favorite) {
      showToast({
        message: t("removed", { name: favorite.song.title }),
        action: { label: t("undo"), onPress: () => restoration.mutate(favorite) },
        bottomOffset: toastBottomOffset,
      });
    }
  });
  return removal.mutate;
}
