import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { SearchField } from "./ui";

/** A list of up to this many songs is short enough to need no filter. */
const MAX_SONG_COUNT_WITHOUT_FILTER = 10;

interface SongFilterFieldProps {
  /** The length of the unfiltered list. */
  songCount: number;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for a short list, unless `value` still has text to clear. */
export function SongFilterField({
  songCount,
  value,
  onChangeText,
  style,
}: SongFilterFieldProps): ReactElement | null {
  const { t } = useTranslation("favorites");
  if (songCount <= MAX_SONG_COUNT_WITHOUT_FILTER && value === "") return null;

  return (
    <View style={style}>
      <SearchField
        accessibilityLabel={t("filter.label")}
        placeholder={t("filter.placeholder")}
        value={value}
        onChangeText={onChangeText}
      />
    </View>
  );
}
