import ListMusic from "lucide-react-native/icons/list-music";
import Music from "lucide-react-native/icons/music";
import PenLine from "lucide-react-native/icons/pen-line";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { parseUserSongId, type SongSummary } from "@/lib/songs";
import { SPACING } from "@/themes";

import { IconTile, Text, Touchable, useSwipeTouchableProps, type TouchableProps } from "./ui";

const SONG_TILES = {
  chords: { icon: Music, tone: "accent" },
  tab: { icon: ListMusic, tone: "positive" },
  own: { icon: PenLine, tone: "accent" },
} as const;

/** In points, at the default text size. In a narrower window the texts need the tile's space. */
const MIN_WINDOW_WIDTH_FOR_TILE = 330;

interface SongRowProps extends Pick<
  TouchableProps,
  "onPress" | "onLongPress" | "accessibilityActions" | "onAccessibilityAction"
> {
  song: SongSummary;
  /** Drawn at the end of the row. */
  accessory?: ReactNode;
  /** What `accessory` says, for screen readers. */
  accessoryLabel?: string;
  /** A third line, such as a warning. */
  notice?: string;
}

export function SongRow({
  song,
  accessory,
  accessoryLabel,
  notice,
  ...touchableProps
}: SongRowProps): ReactElement {
  const { t } = useTranslation();
  const swipeProps = useSwipeTouchableProps();
  const { width, fontScale } = useWindowDimensions();
  const showsTile = width / fontScale >= MIN_WINDOW_WIDTH_FOR_TILE;
  const kind = parseUserSongId(song.songRef) === null ? song.type : "own";
  const kindLabel = t(`songTypes.${kind}`);
  const accessibilityLabel = [song.title, song.artist, kindLabel, notice, accessoryLabel]
    .filter(Boolean)
    .join(", ");

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      style={styles.row}
      {...swipeProps}
      {...touchableProps}
    >
      {showsTile && <IconTile {...SONG_TILES[kind]} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {song.title}
        </Text>
        {/* Two texts, so that a long artist is cut short and the type never is. */}
        <View style={styles.subtitle}>
          <Text variant="detail" color="labelSecondary" numberOfLines={1} style={styles.artist}>
            {song.artist}
          </Text>
          <Text variant="detail" color="labelSecondary" style={styles.kind}>
            {song.artist ? ` · ${kindLabel}` : kindLabel}
          </Text>
        </View>
        {notice !== undefined && (
          <Text variant="caption" color="negative">
            {notice}
          </Text>
        )}
      </View>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md },
  texts: { flex: 1 },
  subtitle: { flexDirection: "row" },
  artist: { flexShrink: 1 },
  kind: { flexShrink: 0 },
});
