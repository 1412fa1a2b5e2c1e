import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SongbookError } from "@/components/SongbookError";
import { SongFilterField } from "@/components/SongFilterField";
import { Chip, ChipRow } from "@/components/ui";
import { useCategorySummaries } from "@/hooks/useCategories";
import { useFavoriteCount } from "@/hooks/useFavorites";
import type { FavoriteSummary } from "@/storage/favorites";
import { PAGE_MARGIN, SPACING } from "@/themes";

import { FavoriteList } from "./FavoriteList";
import { FavoriteMenu } from "./FavoriteMenu";
import { FavoritesEmptyState } from "./FavoritesEmptyState";

export function FavoritesScreen(): ReactElement {
  const { t } = useTranslation("favorites");
  const { data: categories = [], isError, refetch } = useCategorySummaries();
  const { data: favoriteCount = 0 } = useFavoriteCount();
  const [selectedCategoryId, setSelectedCategoryId] = useState<string | null>(null);
  const [filterText, setFilterText] = useState("");
  const [menuFavorite, setMenuFavorite] = useState<FavoriteSummary | null>(null);
  // Undefined also once the selected category is deleted, which selects "All".
  const selectedCategory = categories.find(({ id }) => id === selectedCategoryId);

  function showAll(): void {
    setSelectedCategoryId(null);
    setFilterText("");
  }

  if (isError) {
    return <SongbookError onRetry={refetch} />;
  }
  return (
    <View style={styles.screen}>
      {(favoriteCount > 0 || categories.length > 0) && (
        <ChipRow>
          <Chip
            label={t("all")}
            isSelected={!selectedCategory}
            onPress={() => setSelectedCategoryId(null)}
          />
          {categories.map((category) => (
            <Chip
              key={category.id}
              label={category.name}
              isSelected={category === selectedCategory}
              onPress={() => setSelectedCategoryId(category.id)}
            />
          ))}
        </ChipRow>
      )}
      <SongFilterField
        songCount={favoriteCount}
        value={filterText}
        onChangeText={setFilterText}
        style={styles.filter}
      />
      <FavoriteList
        filter={{ categoryId: selectedCategory?.id, filterText }}
        emptyState={
          <FavoritesEmptyState
            categoryName={selectedCategory?.name}
            filterText={filterText.trim()}
            onShowAll={showAll}
          />
        }
        onOpenMenu={setMenuFavorite}
      />
      {menuFavorite && (
        <FavoriteMenu favorite={menuFavorite} onClose={() => setMenuFavorite(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingTop: SPACING.md },
  filter: { paddingHorizontal: PAGE_MARGIN, paddingTop: SPACING.sm },
});
