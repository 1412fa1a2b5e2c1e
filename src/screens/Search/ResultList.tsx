import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, Chip, SectionedCardList } from "@/components/ui";
import { useSavedSongRefs } from "@/hooks/useFavorites";
import type { SongSummary } from "@/lib/songs";
import { SPACING } from "@/themes";

import { ResultRow } from "./ResultRow";
import { SaveAllChip } from "./SaveAllChip";
import { useOpenFavoritesAction } from "./useOpenFavoritesAction";
import type { SaveAllState } from "./useSaveAll";
import type { SearchState } from "./useSearchState";

interface ResultListProps {
  offlineMatches: SongSummary[];
  search: SearchState;
  saveAll: SaveAllState;
  onOpenSong: (songRef: string) => void;
}

export function ResultList({
  offlineMatches,
  search,
  saveAll,
  onOpenSong,
}: ResultListProps): ReactElement {
  const { t } = useTranslation(["search", "common"]);
  const openFavoritesAction = useOpenFavoritesAction();
  const results = search.response?.results ?? [];
  const songRefs = [...offlineMatches, ...results].map((song) => song.songRef);
  const savedSongRefs = useSavedSongRefs(songRefs);

  const resultsLabel =
    search.isUnreachable && search.isResponseOutdated
      ? t("earlierResults")
      : t("common:songCount", { count: results.length });
  const action = search.isUnreachable ? (
    <Chip variant="outline" icon={Star} {...openFavoritesAction} />
  ) : (
    <SaveAllChip songRefs={results.map((result) => result.songRef)} {...saveAll} />
  );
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
    <SectionedCardList
      sections={[
        { key: "device", label: t("offlineMatches"), items: offlineMatches },
        { key: "catalog", label: resultsLabel, items: results },
      ]}
      getItemKey={(song) => song.songRef}
      renderItem={(song) => (
        <ResultRow
          result={song}
          isSaved={savedSongRefs.includes(song.songRef)}
          onPress={() => onOpenSong(song.songRef)}
        />
      )}
      action={action}
      footer={search.hasMore ? footer : null}
    />
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: "center", paddingTop: SPACING.lg },
});
