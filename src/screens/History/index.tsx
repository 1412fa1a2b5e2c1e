import { useNavigation } from "@react-navigation/native";
import Clock from "lucide-react-native/icons/clock";
import Search from "lucide-react-native/icons/search";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SongbookError } from "@/components/SongbookError";
import { Button, EmptyState, SectionedCardList, SkeletonRows } from "@/components/ui";
import { useHistory, useRemoveHistoryEntry } from "@/hooks/useHistory";

import { ClearHistoryChip } from "./ClearHistoryChip";
import { groupEntriesByDay } from "./groupEntriesByDay";
import { HistoryRow } from "./HistoryRow";
import { useFormatDay } from "./useFormatDay";

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation(["history", "common"]);
  const navigation = useNavigation();
  const { data: entries, isError, refetch } = useHistory();
  const removeEntry = useRemoveHistoryEntry();
  const formatDay = useFormatDay();

  if (isError) {
    return <SongbookError onRetry={refetch} />;
  }
  if (!entries) {
    return <SkeletonRows />;
  }
  if (entries.length === 0) {
    return (
      <EmptyState icon={Clock} title={t("empty.title")} message={t("empty.message")}>
        <Button
          icon={Search}
          label={t("common:findSong")}
          onPress={() => navigation.navigate("Home", { screen: "Search" })}
        />
      </EmptyState>
    );
  }

  const sections = groupEntriesByDay(entries).map((day) => ({
    key: String(day.startTime),
    label: formatDay(day.startTime),
    items: day.entries,
  }));
  return (
    <SectionedCardList
      sections={sections}
      getItemKey={(entry) => entry.id}
      renderItem={(entry) => <HistoryRow entry={entry} onRemove={() => removeEntry(entry)} />}
      action={<ClearHistoryChip />}
    />
  );
}
