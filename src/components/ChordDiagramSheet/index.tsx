import Volume2 from "lucide-react-native/icons/volume-2";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatChordName } from "@/components/ChordDiagram";
import { InstrumentSwitch } from "@/components/InstrumentSwitch";
import { BottomSheet, RoundButton, Text } from "@/components/ui";
import { useChordVariations, useInstrumentSetup } from "@/hooks/useChordVariations";
import { replacePin, type PinnedVoicing, type SongVoicings } from "@/lib/diagrams";
import type { Instrument } from "@/lib/voicings";
import { SPACING } from "@/themes";

import { DiagramOptions } from "./DiagramOptions";
import { formatCaption } from "./formatCaption";
import { ToneList } from "./ToneList";
import { COLUMN_GAP, useDiagramSheetLayout } from "./useDiagramSheetLayout";
import { usePlayChord } from "./usePlayChord";
import { VariationPager } from "./VariationPager";

interface ChordDiagramSheetProps {
  symbol: string;
  /** What `symbol` sounds as under the song's capo. The piano has no capo, so it shows this. */
  soundingSymbol?: string;
  initialInstrument: Instrument;
  /** Memoize it: the voicings are looked up again whenever it changes. */
  song?: SongVoicings;
  /** With it, the sheet offers to pin a variation. */
  onPinsChange?: (pins: PinnedVoicing[]) => void;
  /** Receives the instrument that was on screen. */
  onClose: (instrument: Instrument) => void;
}

export function ChordDiagramSheet({
  symbol: shapeSymbol,
  soundingSymbol = shapeSymbol,
  initialInstrument,
  song,
  onPinsChange,
  onClose,
}: ChordDiagramSheetProps): ReactElement {
  const { t } = useTranslation("diagrams");
  const { hasTwoColumns, sheetWidth, diagramSize } = useDiagramSheetLayout();
  const [instrument, setInstrument] = useState(initialInstrument);
  const [pageIndexes, setPageIndexes] = useState<Partial<Record<Instrument, number>>>({});
  const symbol = instrument === "piano" ? soundingSymbol : shapeSymbol;
  const setup = useInstrumentSetup(instrument);
  const chordVariations = useChordVariations(symbol, instrument, song);
  const playChord = usePlayChord(instrument);

  const variations = chordVariations?.variations ?? [];
  const preferredIndex = chordVariations
    ? variations.indexOf(chordVariations.preferredVariation)
    : 0;
  const pageIndex = pageIndexes[instrument] ?? preferredIndex;
  const variation = variations[pageIndex];
  const capoNotice = symbol === shapeSymbol ? null : t("soundingChord", { shapeSymbol });
  const isPinned = variation === chordVariations?.pinnedVariation;

  function showPage(index: number): void {
    setPageIndexes((indexes) => ({ ...indexes, [instrument]: index }));
  }

  function togglePin(): void {
    // Without this, removing the pin would reset the pager to the first variation.
    showPage(pageIndex);
    onPinsChange?.(replacePin(song?.pins ?? [], symbol, setup, isPinned ? undefined : variation));
  }

  const instrumentSwitch = <InstrumentSwitch instrument={instrument} onSelect={setInstrument} />;

  return (
    <BottomSheet
      title={symbol}
      titleVariant="title"
      subtitle={chordVariations ? formatChordName(chordVariations.chord) : undefined}
      actions={
        variation && (
          <RoundButton
            icon={Volume2}
            accessibilityLabel={t("play")}
            onPress={() => playChord(variation.midiNotes)}
          />
        )
      }
      maxWidth={sheetWidth}
      onClose={() => onClose(instrument)}
    >
      {!(hasTwoColumns && variation) && instrumentSwitch}
      {chordVariations && variation ? (
        <View style={hasTwoColumns ? styles.twoColumns : styles.column}>
          <View style={{ width: diagramSize.width }}>
            <VariationPager
              key={instrument}
              variations={variations}
              index={pageIndex}
              caption={formatCaption(variation, setup, capoNotice)}
              size={diagramSize}
              onIndexChange={showPage}
            />
          </View>
          <View style={[styles.column, { width: diagramSize.width }]}>
            {hasTwoColumns && instrumentSwitch}
            <ToneList chord={chordVariations.chord} omittedTones={variation.voicing.omittedTones} />
            <DiagramOptions
              isFretted={variation.kind === "fretted"}
              pin={onPinsChange && { isPinned, onToggle: togglePin }}
            />
          </View>
        </View>
      ) : (
        <Text color="labelSecondary" align="center" style={styles.unplayable}>
          {t("unplayable")}
        </Text>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.md, justifyContent: "space-between" },
  twoColumns: { flexDirection: "row", gap: COLUMN_GAP },
  unplayable: { padding: SPACING.xxl },
});
