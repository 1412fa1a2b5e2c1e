import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text, Touchable } from "@/components/ui";
import { formatSheetText, parseSheet } from "@/lib/sheets";
import { createStylesHook, FONTS, RADII, SPACING } from "@/themes";

import type { FoundSong } from "./readPickedFiles";

const EXCERPT_LINE_COUNT = 5;
const NO_BREAK_SPACE = "\u00a0";

interface FoundSongRowProps {
  song: FoundSong;
  isSelected: boolean;
  onToggle: () => void;
}

/** No-break spaces keep each chord in its column when a line is cut short. */
function listFirstLines(body: string): string[] {
  const lines = formatSheetText(parseSheet(body)).replaceAll(" ", NO_BREAK_SPACE).split("\n");
  return lines.filter((line) => line.trim() !== "").slice(0, EXCERPT_LINE_COUNT);
}

export function FoundSongRow({ song, isSelected, onToggle }: FoundSongRowProps): ReactElement {
  const { t } = useTranslation("mySongs");
  const styles = useStyles();
  const { title, artist, key, body } = song.fields;
  const firstLines = useMemo(() => listFirstLines(body), [body]);
  const details = [
    artist,
    key && t("import.key", { key }),
    song.isDuplicate && t("import.duplicate"),
  ].filter(Boolean);

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      accessibilityLabel={[title, ...details].join(", ")}
      onPress={onToggle}
      style={styles.row}
    >
      <View style={styles.heading}>
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          color={isSelected ? "accent" : "labelSecondary"}
        />
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          {details.length > 0 && (
            <Text variant="detail" color="labelSecondary">
              {details.join(" · ")}
            </Text>
          )}
        </View>
      </View>
      {firstLines.length > 0 && (
        <View style={styles.excerpt}>
          {firstLines.map((line, index) => (
            <Text key={index} variant="caption" numberOfLines={1} style={styles.line}>
              {line}
            </Text>
          ))}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  texts: { flex: 1 },
  excerpt: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sm,
    backgroundColor: colors.controlFill,
  },
  line: { fontFamily: FONTS.mono },
}));
