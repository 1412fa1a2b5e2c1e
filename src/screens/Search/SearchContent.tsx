import { useNavigation } from "@react-navigation/native";
import PenLine from "lucide-react-native/icons/pen-line";
import SearchX from "lucide-react-native/icons/search-x";
import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, SkeletonRows } from "@/components/ui";

import { ResultList } from "./ResultList";
import type { SearchState } from "./useSearchState";

interface SearchContentProps {
  search: SearchState;
  onOpenSong: (songRef: string) => void;
}

export function SearchContent({ search, onOpenSong }: SearchContentProps): ReactElement {
  const { t } = useTranslation("search");
  const navigation = useNavigation();
  const { response } = search;

  if (response?.results.length) {
    return (
      <ResultList
        key={response.query}
        results={response.results}
        search={search}
        onOpenSong={onOpenSong}
      />
    );
  }
  if (search.hasFailed) {
    return (
      <EmptyState icon={Star} title={t("offlineState.title")} message={t("offlineState.message")}>
        <Button
          label={t("openFavorites")}
          onPress={() => navigation.navigate("Home", { screen: "Favorites" })}
        />
      </EmptyState>
    );
  }
  if (!response) {
    return <SkeletonRows />;
  }
  return (
    <EmptyState
      icon={SearchX}
      title={t("noResults.title")}
      message={t("noResults.message", { query: response.query })}
    >
      <Button
        icon={PenLine}
        label={t("noResults.action")}
        onPress={() => navigation.navigate("Editor", { initialTitle: response.query })}
      />
    </EmptyState>
  );
}
