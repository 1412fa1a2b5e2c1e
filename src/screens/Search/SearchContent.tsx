import { useNavigation } from "@react-navigation/native";
import PenLine from "lucide-react-native/icons/pen-line";
import SearchX from "lucide-react-native/icons/search-x";
import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, SkeletonRows } from "@/components/ui";
import { useFavoriteCount } from "@/hooks/useFavorites";

import { ResultList } from "./ResultList";
import { useOfflineMatches } from "./useOfflineMatches";
import { useOpenFavoritesAction } from "./useOpenFavoritesAction";
import type { SaveAllState } from "./useSaveAll";
import type { SearchState } from "./useSearchState";

interface SearchContentProps {
  query: string;
  search: SearchState;
  saveAll: SaveAllState;
  onOpenSong: (songRef: string) => void;
}

function OfflineState(): ReactElement {
  const { t } = useTranslation("search");
  const openFavoritesAction = useOpenFavoritesAction();
  const { data: count = 0, isPending } = useFavoriteCount();

  if (isPending) {
    return <SkeletonRows />;
  }
  return (
    <EmptyState
      icon={Star}
      title={t("offlineState.title", { count })}
      message={t("offlineState.message", { count })}
    >
      <Button {...openFavoritesAction} />
    </EmptyState>
  );
}

export function SearchContent({ query, ...listProps }: SearchContentProps): ReactElement {
  const { t } = useTranslation("search");
  const navigation = useNavigation();
  const { response, isUnreachable } = listProps.search;
  const offlineMatches = useOfflineMatches(query);
  const visibleMatches = isUnreachable && offlineMatches ? offlineMatches : [];

  if (response?.results.length || visibleMatches.length > 0) {
    return <ResultList key={response?.query} offlineMatches={visibleMatches} {...listProps} />;
  }
  if (isUnreachable) {
    return offlineMatches ? <OfflineState /> : <SkeletonRows />;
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
