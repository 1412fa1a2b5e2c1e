import { useNavigation } from "@react-navigation/native";
import { format } from "date-fns/format";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SongRow } from "@/components/SongRow";
import { SwipeToRemove, Text } from "@/components/ui";
import type { HistoryEntry } from "@/storage/history";

interface HistoryRowProps {
  entry: HistoryEntry;
  onRemove: () => void;
}

export function HistoryRow({ entry, onRemove }: HistoryRowProps): ReactElement {
  const { t } = useTranslation(["history", "common"]);
  const navigation = useNavigation();
  const timeLabel = format(entry.viewedAt, t("datePatterns.time"));

  return (
    <SwipeToRemove label={t("common:remove")} onRemove={onRemove}>
      <SongRow
        song={entry}
        onPress={() => navigation.navigate("Sheet", { songRef: entry.songRef })}
        accessibilityActions={[{ name: "remove", label: t("common:remove") }]}
        onAccessibilityAction={onRemove}
        accessoryLabel={timeLabel}
        accessory={
          <Text variant="caption" color="labelSecondary">
            {timeLabel}
          </Text>
        }
      />
    </SwipeToRemove>
  );
}
