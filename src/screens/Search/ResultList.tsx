import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { SearchResult } from "@/api/catalog";
import { Button, CardRow, SectionLabel, useContentPadding } from "@/components/ui";
import { SPACING } from "@/themes";

import { ResultRow } from "./ResultRow";
import type { SearchState } from "./useSearchState";

interface ResultListProps {
  results: SearchResult[];
  search: SearchState;
  onOpenSong: (songRef: string) => void;
}

export function ResultList({ results, search, onOpenSong }: ResultListProps): ReactElement {
  const { t } = useTranslation(["search", "common"]);
  const contentPadding = useContentPadding();

  const footer = (
    <View style={styles.footer}>
      <Button
        variant="outline"
        label={t("loadMore")}
        isBusy={search.isLoadingMore}
        onPress={search.loadMore}
      />
    </View>
  );

  return (
    <FlashList
      data={results}
      keyExtractor={(result) => result.songRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentPadding}
      ListHeaderComponent={
        <SectionLabel label={t("common:songCount", { count: results.length })} />
      }
      ListFooterComponent={search.hasMore ? footer : null}
      renderItem={({ item, index }) => (
        <CardRow index={index} rowCount={results.length}>
          <ResultRow result={item} onPress={() => onOpenSong(item.songRef)} />
        </CardRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: "center", paddingTop: SPACING.lg },
});
