import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { Action } from "@/components/ui";

export function useOpenFavoritesAction(): Action {
  const { t } = useTranslation("search");
  const navigation = useNavigation();
  return {
    label: t("openFavorites"),
    onPress: () => navigation.navigate("Home", { screen: "Favorites" }),
  };
}
