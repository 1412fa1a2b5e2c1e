import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  ChordDiagram,
  formatChordName,
  formatChordQuality,
  formatTuningName,
} from "@/components/ChordDiagram";
import { Card, Icon, Text, Touchable, usePageWidth } from "@/components/ui";
import { useChordVariations, useInstrumentSetup } from "@/hooks/useChordVariations";
import { useSettings } from "@/hooks/useSettings";
import type { Instrument } from "@/lib/voicings";
import { BORDER_WIDTH, PAGE_MARGIN, SPACING } from "@/themes";

const MIN_DIAGRAM_COUNT = 3;
const PREFERRED_DIAGRAM_WIDTH = 110;
const DIAGRAM_HEIGHTS = { sideways: 79, upright: 92 };
const DIAGRAM_GAP = SPACING.md;
const CARD_PADDING = SPACING.md;

interface ChordCardProps {
  symbol: string;
  instrument: Instrument;
  onPress: () => void;
}

export function ChordCard({ symbol, instrument, onPress }: ChordCardProps): ReactElement {
  const { t } = useTranslation("diagrams");
  const { neckOrientation } = useSettings();
  const chordVariations = useChordVariations(symbol, instrument);
  const tuningName = formatTuningName(useInstrumentSetup(instrument));
  const orientation = instrument === "piano" ? "sideways" : neckOrientation;

  const rowWidth = usePageWidth() - 2 * (PAGE_MARGIN + BORDER_WIDTH + CARD_PADDING);
  const diagramCount = Math.max(MIN_DIAGRAM_COUNT, Math.floor(rowWidth / PREFERRED_DIAGRAM_WIDTH));
  const diagramWidth = (rowWidth + DIAGRAM_GAP) / diagramCount - DIAGRAM_GAP;

  return (
    <Touchable
      accessibilityLabel={chordVariations ? formatChordName(chordVariations.chord) : symbol}
      onPress={onPress}
      style={styles.card}
    >
      <Card>
        <View style={[styles.content, orientation === "upright" && styles.uprightContent]}>
          <View style={styles.header}>
            <Text variant="headline">{symbol}</Text>
            <Text variant="detail" color="labelSecondary" numberOfLines={1} style={styles.quality}>
              {chordVariations ? formatChordQuality(chordVariations.chord) : t("noShape")}
            </Text>
            {tuningName && (
              <Text variant="caption" color="labelSecondary">
                {tuningName}
              </Text>
            )}
            <Icon icon={ChevronRight} size="sm" color="labelSecondary" />
          </View>
          <View style={styles.diagrams}>
            {chordVariations?.variations.slice(0, diagramCount).map((variation, index) => (
              <ChordDiagram
                key={index}
                variation={variation}
                detail="compact"
                width={diagramWidth}
                height={DIAGRAM_HEIGHTS[orientation]}
              />
            ))}
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.md },
  content: {
    paddingHorizontal: CARD_PADDING,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    gap: SPACING.xs,
  },
  uprightContent: { paddingBottom: CARD_PADDING },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, paddingLeft: SPACING.xs },
  quality: { flex: 1 },
  diagrams: { flexDirection: "row", gap: DIAGRAM_GAP },
});
