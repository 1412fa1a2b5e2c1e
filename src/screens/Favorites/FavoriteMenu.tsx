import FolderInput from "lucide-react-native/icons/folder-input";
import Share from "lucide-react-native/icons/share";
import StarOff from "lucide-react-native/icons/star-off";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CategoryPicker } from "@/components/CategoryPicker";
import { BottomSheet, Card, MenuRow } from "@/components/ui";
import { useRemoveFavorite, useSetFavoriteCategory } from "@/hooks/useFavorites";
import { useShareSong } from "@/hooks/useShareSong";
import { useSong } from "@/hooks/useSong";
import type { CategorySummary } from "@/storage/categories";
import type { FavoriteSummary } from "@/storage/favorites";

interface FavoriteMenuProps {
  favorite: FavoriteSummary;
  onClose: () => void;
}

export function FavoriteMenu({ favorite, onClose }: FavoriteMenuProps): ReactElement {
  const { t } = useTranslation(["favorites", "common"]);
  const songState = useSong(favorite.songRef);
  const shareSong = useShareSong();
  const removeFavorite = useRemoveFavorite();
  const setCategory = useSetFavoriteCategory(favorite.songRef);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function runAndClose(action: () => void): void {
    action();
    onClose();
  }

  function moveToCategory(category: CategorySummary | null): void {
    if ((category?.id ?? null) !== favorite.categoryId) {
      setCategory(category);
    }
    onClose();
  }

  if (isPickerOpen) {
    return (
      <BottomSheet title={t("menu.move")} subtitle={favorite.title} onClose={onClose}>
        <CategoryPicker selectedId={favorite.categoryId} onSelect={moveToCategory} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title={favorite.title} subtitle={favorite.artist || undefined} onClose={onClose}>
      <Card>
        <MenuRow icon={FolderInput} label={t("menu.move")} onPress={() => setIsPickerOpen(true)} />
        {songState.status === "ready" && (
          <MenuRow
            icon={Share}
            label={t("common:share")}
            onPress={() => runAndClose(() => shareSong(songState.song))}
          />
        )}
        <MenuRow
          isDestructive
          icon={StarOff}
          label={t("menu.remove")}
          onPress={() => runAndClose(() => removeFavorite(favorite.songRef))}
        />
      </Card>
    </BottomSheet>
  );
}
