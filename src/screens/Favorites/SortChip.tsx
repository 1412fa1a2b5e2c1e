import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet, Card, Chip, MenuRow } from "@/components/ui";
import { useSettings, useUpdateSettings } from "@/hooks/useSettings";
import { FAVORITE_SORT_ORDERS, type FavoriteSortOrder } from "@/storage/favorites";

export function SortChip({ showsIcon }: { showsIcon: boolean }): ReactElement {
  const { t } = useTranslation("favorites");
  const { favoriteSortOrder } = useSettings();
  const updateSettings = useUpdateSettings();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const label = t(`sort.orders.${favoriteSortOrder}`);

  function selectSortOrder(sortOrder: FavoriteSortOrder): void {
    updateSettings({ favoriteSortOrder: sortOrder });
    setIsMenuOpen(false);
  }

  return (
    <>
      <Chip
        variant="outline"
        icon={showsIcon ? ArrowUpDown : undefined}
        label={label}
        accessibilityLabel={t("sort.label", { order: label })}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <BottomSheet title={t("sort.title")} onClose={() => setIsMenuOpen(false)}>
          <Card>
            {FAVORITE_SORT_ORDERS.map((sortOrder) => (
              <MenuRow
                key={sortOrder}
                label={t(`sort.orders.${sortOrder}`)}
                detail={t(`sort.details.${sortOrder}`)}
                isSelected={sortOrder === favoriteSortOrder}
                onPress={() => selectSortOrder(sortOrder)}
              />
            ))}
          </Card>
        </BottomSheet>
      )}
    </>
  );
}
