import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui";
import type { Chord, ChordTone } from "@/lib/chords";
import { BORDER_WIDTH, createStylesHook, RADII, SPACING } from "@/themes";

const TONE_COLORS = {
  root: { note: "accent", degree: "accent" },
  sounding: { note: "labelPrimary", degree: "labelSecondary" },
  omitted: { note: "labelSecondary", degree: "labelSecondary" },
} as const;

interface ToneBadgeProps {
  note: string;
  degreeName: string;
  appearance: keyof typeof TONE_COLORS;
}

function ToneBadge({ note, degreeName, appearance }: ToneBadgeProps): ReactElement {
  const styles = useStyles();
  const colors = TONE_COLORS[appearance];
  return (
    <View accessible style={[styles.badge, styles[appearance]]}>
      <Text
        variant="controlStrong"
        color={colors.note}
        style={appearance === "omitted" && styles.struck}
      >
        {note}
      </Text>
      <Text variant="caption" color={colors.degree}>
        {degreeName}
      </Text>
    </View>
  );
}

interface ToneListProps {
  chord: Chord;
  omittedTones: ChordTone[];
}

/** Every tone has a badge whether it sounds or not, so the list has one size for all variations. */
export function ToneList({ chord, omittedTones }: ToneListProps): ReactElement {
  const { t } = useTranslation(["diagrams", "music"]);
  const styles = useStyles();

  function getAppearance({ degree }: ChordTone): ToneBadgeProps["appearance"] {
    if (omittedTones.some((tone) => tone.degree === degree)) {
      return "omitted";
    }
    return degree === "root" ? "root" : "sounding";
  }

  return (
    <View style={styles.list}>
      {chord.tones.map((tone) => (
        <ToneBadge
          key={tone.degree}
          note={tone.note}
          degreeName={t(`music:degrees.${tone.degree}`)}
          appearance={getAppearance(tone)}
        />
      ))}
      {chord.bass && (
        <ToneBadge note={chord.bass.note} degreeName={t("bass")} appearance="sounding" />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: SPACING.sm },
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: BORDER_WIDTH,
  },
  root: { backgroundColor: colors.accentFill, borderColor: colors.accentFill },
  sounding: { backgroundColor: colors.controlFill, borderColor: colors.controlFill },
  omitted: { borderColor: colors.outline, borderStyle: "dashed" },
  struck: { textDecorationLine: "line-through" },
}));
