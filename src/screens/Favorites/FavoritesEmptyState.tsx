import { useNavigation } from "@react-navigation/native";
import Folder from "lucide-react-native/icons/folder";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, EmptyState } from "@/components/ui";

interface FavoritesEmptyStateProps {
  categoryName: string | undefined;
  filterText: string;
  onShowAll: () => void;
}

/** Names the cause of an empty list: the filter text, the category, or no favorites at all. */
export function FavoritesEmptyState({
  categoryName,
  filterText,
  onShowAll,
}: FavoritesEmptyStateProps): ReactElement {
  const { t } = useTranslation(["favorites", "common"]);
  const navigation = useNavigation();
  const showAllButton = <Button label={t("showAll")} onPress={onShowAll} />;
  const categoriesButton = (
    <Button
      variant="plain"
      label={t("categories.title")}
      onPress={() => navigation.navigate("Categories")}
    />
  );

  if (filterText !== "") {
    return (
      <EmptyState
        icon={SearchX}
        title={t("noMatches.title")}
        message={t("noMatches.message", { text: filterText })}
      >
        {showAllButton}
      </EmptyState>
    );
  }
  if (categoryName !== undefined) {
    return (
      <EmptyState
        icon={Folder}
        title={t("emptyCategory.title", { name: categoryName })}
        message={t("emptyCategory.message")}
      >
        {showAllButton}
        {categoriesButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={Star} title={t("empty.title")} message={t("empty.message")}>
      <Button
        icon={Search}
        label={t("common:findSong")}
        onPress={() => navigation.navigate("Home", { screen: "Search" })}
      />
      {categoriesButton}
    </EmptyState>
  );
}
