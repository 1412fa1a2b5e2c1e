import CircleArrowDown from "lucide-react-native/icons/circle-arrow-down";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SongRow } from "@/components/SongRow";
import { Icon, playSelectionHaptic } from "@/components/ui";
import { useOpenSong } from "@/hooks/useOpenSong";
import type { FavoriteSummary } from "@/storage/favorites";

interface FavoriteRowProps {
  favorite: FavoriteSummary;
  onOpenMenu: (favorite: FavoriteSummary) => void;
}

export const FavoriteRow = memo(function FavoriteRow({
  favorite,
  onOpenMenu,
}: FavoriteRowProps): ReactElement {
  const { t } = useTranslation("favorites");
  const openSong = useOpenSong();

  function openMenu(): void {
    playSelectionHaptic();
    onOpenMenu(favorite);
  }

  return (
    <SongRow
      song={favorite}
      notice={favorite.isRemovedFromCatalog ? t("removedFromCatalog") : undefined}
      accessory={<Icon icon={CircleArrowDown} color="positive" />}
      accessoryLabel={t("offlineReady")}
      onPress={() => openSong(favorite.songRef)}
      onLongPress={openMenu}
      accessibilityActions={[{ name: "openMenu", label: t("menu.open") }]}
      onAccessibilityAction={openMenu}
    />
  );
});
