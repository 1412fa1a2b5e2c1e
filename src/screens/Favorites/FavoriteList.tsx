import type { ReactElement } from "react";

import { ReorderableCardList } from "@/components/ReorderableCardList";
import { SongbookError } from "@/components/SongbookError";
import { SkeletonRows } from "@/components/ui";
import { useMoveFavorite } from "@/hooks/useFavorites";
import { useSettings } from "@/hooks/useSettings";
import type { FavoriteFilter, FavoriteSummary } from "@/storage/favorites";

import { FavoriteRow } from "./FavoriteRow";
import { ListHeader } from "./ListHeader";
import { useFavoriteList } from "./useFavoriteList";

interface FavoriteListProps {
  filter: FavoriteFilter;
  emptyState: ReactElement;
  onOpenMenu: (favorite: FavoriteSummary) => void;
}

export function FavoriteList({ filter, emptyState, onOpenMenu }: FavoriteListProps): ReactElement {
  const { favoriteSortOrder } = useSettings();
  const list = useFavoriteList(filter, favoriteSortOrder);
  const moveFavorite = useMoveFavorite();

  if (list.hasFailed) {
    return <SongbookError onRetry={list.retry} />;
  }
  if (!list.favorites) {
    return <SkeletonRows />;
  }
  if (list.favorites.length === 0) {
    return emptyState;
  }
  return (
    <ReorderableCardList
      key={list.viewKey}
      items={list.favorites}
      getItemName={(favorite) => favorite.title}
      renderItem={(favorite) => <FavoriteRow favorite={favorite} onOpenMenu={onOpenMenu} />}
      canReorder={favoriteSortOrder === "custom"}
      header={<ListHeader songCount={list.matchCount} />}
      onMove={moveFavorite}
      onEndReached={list.loadMore}
    />
  );
}
