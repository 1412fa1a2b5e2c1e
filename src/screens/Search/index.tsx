import Info from "lucide-react-native/icons/info";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner, SearchField } from "@/components/ui";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useOpenSong } from "@/hooks/useOpenSong";
import { useRecentSearches } from "@/hooks/useRecentSearches";
import { QUERY_LENGTH_RANGE } from "@/lib/limits";
import { PAGE_MARGIN, SPACING } from "@/themes";

import { RecentSearches } from "./RecentSearches";
import { SearchContent } from "./SearchContent";
import { useOpenFavoritesAction } from "./useOpenFavoritesAction";
import { useSaveAll } from "./useSaveAll";
import { isSearchable, useSearchState } from "./useSearchState";

export function SearchScreen(): ReactElement {
  const { t } = useTranslation(["search", "common"]);
  const openSong = useOpenSong();
  const isOnline = useIsOnline();
  const recentSearches = useRecentSearches();
  const [text, setText] = useState("");
  const query = text.trim();
  const search = useSearchState(query);
  const saveAll = useSaveAll();
  const openFavoritesAction = useOpenFavoritesAction();
  const retryAction = search.hasFailed
    ? { label: t("common:tryAgain"), onPress: search.retry }
    : undefined;
  const isTooShort = query.length < QUERY_LENGTH_RANGE.min;
  const isTooLong = query.length > QUERY_LENGTH_RANGE.max;

  function saveQuery(): void {
    if (isSearchable(query)) {
      recentSearches.addQuery(query);
    }
  }

  function openResult(songRef: string): void {
    saveQuery();
    openSong(songRef);
  }

  return (
    <View style={styles.screen}>
      <View style={styles.controls}>
        <SearchField
          accessibilityLabel={t("fieldLabel")}
          placeholder={t("placeholder")}
          value={text}
          isBusy={search.isRequestSlow}
          onChangeText={setText}
          onSubmitEditing={saveQuery}
        />
        {isTooLong && (
          <Banner icon={Info} message={t("queryTooLong", { max: QUERY_LENGTH_RANGE.max })} />
        )}
        {search.isUnreachable && (
          <Banner
            icon={WifiOff}
            message={isOnline ? t("unreachable") : t("offline")}
            action={isTooShort ? openFavoritesAction : retryAction}
          />
        )}
      </View>
      {isTooShort && <RecentSearches onSelect={setText} />}
      {isSearchable(query) && (
        <SearchContent query={query} search={search} saveAll={saveAll} onOpenSong={openResult} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: {
    gap: SPACING.md,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
});
