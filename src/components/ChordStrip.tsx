import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { useChordVariations, useInstrumentSetup } from "@/hooks/useChordVariations";
import { useSettings } from "@/hooks/useSettings";
import type { SongVoicings } from "@/lib/diagrams";
import { BORDER_WIDTH, createStylesHook, PAGE_MARGIN, RADII, SPACING } from "@/themes";

import { ChordDiagram, describeVariation, formatTuningName } from "./ChordDiagram";
import { Text, Touchable } from "./ui";

const DIAGRAM_SIZES = {
  sideways: { width: 76, height: 70 },
  upright: { width: 76, height: 76 },
  piano: { width: 108, height: 70 },
};
const INITIAL_CARD_COUNT = 5;

interface ChordCardProps {
  symbol: string;
  /** Memoize it: the voicings are looked up again whenever it changes. */
  song: SongVoicings;
  onPressChord: (symbol: string) => void;
}

function ChordCard({ symbol, song, onPressChord }: ChordCardProps): ReactElement {
  const { t } = useTranslation("diagrams");
  const styles = useStyles();
  const { instrument, neckOrientation } = useSettings();
  const variation = useChordVariations(symbol, instrument, song)?.preferredVariation;
  const size = DIAGRAM_SIZES[instrument === "piano" ? "piano" : neckOrientation];

  return (
    <Touchable
      accessibilityLabel={t("strip.open", { symbol })}
      accessibilityHint={variation && describeVariation(variation)}
      onPress={() => onPressChord(symbol)}
      style={[styles.card, neckOrientation === "upright" && styles.uprightCard]}
    >
      <Text variant="controlStrong" style={styles.symbol}>
        {symbol}
      </Text>
      {variation ? (
        <ChordDiagram variation={variation} detail="compact" {...size} />
      ) : (
        <Text variant="caption" color="labelSecondary" style={styles.symbol}>
          {t("noShape")}
        </Text>
      )}
    </Touchable>
  );
}

interface ChordStripProps extends Omit<ChordCardProps, "symbol"> {
  symbols: string[];
}

/** A small diagram of each of a song's chords. It scrolls edge to edge. */
export function ChordStrip({ symbols, ...cardProps }: ChordStripProps): ReactElement {
  const { t } = useTranslation("diagrams");
  const styles = useStyles();
  const tuningName = formatTuningName(useInstrumentSetup(useSettings().instrument));

  return (
    <View style={styles.strip}>
      <FlatList
        horizontal
        role="list"
        aria-label={t("strip.label")}
        data={symbols}
        keyExtractor={(symbol) => symbol}
        initialNumToRender={INITIAL_CARD_COUNT}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}
        renderItem={({ item }) => <ChordCard symbol={item} {...cardProps} />}
      />
      {tuningName && (
        <Text variant="caption" color="labelSecondary" style={styles.tuningName}>
          {tuningName}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: { gap: SPACING.xs },
  cards: { gap: SPACING.sm, paddingHorizontal: PAGE_MARGIN },
  card: {
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.md,
    borderCurve: "continuous",
    borderWidth: BORDER_WIDTH,
    borderColor: colors.separator,
    backgroundColor: colors.backgroundElevated,
  },
  uprightCard: { paddingBottom: SPACING.sm },
  symbol: { paddingHorizontal: SPACING.sm },
  tuningName: { paddingHorizontal: PAGE_MARGIN },
}));
