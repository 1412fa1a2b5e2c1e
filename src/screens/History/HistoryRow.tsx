import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SongRow } from "@/components/SongRow";
import { SwipeToRemove, Text } from "@/components/ui";
import { useOpenSong } from "@/hooks/useOpenSong";
import type { HistoryEntry } from "@/storage/history";

/** The device's region decides between a 12-hour and a 24-hour clock. */
const TIME_FORMAT = new Intl.DateTimeFormat(undefined, { hour: "numeric", minute: "2-digit" });

interface HistoryRowProps {
  entry: HistoryEntry;
  onRemove: () => void;
}

export function HistoryRow({ entry, onRemove }: HistoryRowProps): ReactElement {
  const { t } = useTranslation();
  const openSong = useOpenSong();
  const timeLabel = TIME_FORMAT.format(entry.viewedAt);

  return (
    <SwipeToRemove label={t("remove")} onRemove={onRemove}>
      <SongRow
        song={entry}
        onPress={() => openSong(entry.songRef)}
        accessibilityActions={[{ name: "remove", label: t("remove") }]}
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
