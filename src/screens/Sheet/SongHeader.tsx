import Archive from "lucide-react-native/icons/archive";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Grid from "lucide-react-native/icons/grid-3x3";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChordStrip } from "@/components/ChordStrip";
import { Banner, Chip, IconButton, Text } from "@/components/ui";
import {
  listArrangementDetails,
  listCapoDetails,
  type SongArrangement,
} from "@/hooks/useArrangement";
import { useSettings, useUpdateSettings } from "@/hooks/useSettings";
import type { SongVoicings } from "@/lib/diagrams";
import { listChordSymbols } from "@/lib/sheets";
import type { Song } from "@/lib/songs";
import { PAGE_MARGIN, SPACING } from "@/themes";

interface ChordOptionsProps {
  arrangement: SongArrangement;
  onOpenPicker: (picker: "key" | "capo") => void;
}

function ChordOptions({ arrangement, onOpenPicker }: ChordOptionsProps): ReactElement {
  const { t } = useTranslation("sheet");
  const { showsChordStrip } = useSettings();
  const updateSettings = useUpdateSettings();
  const { soundingKey, options } = arrangement;
  const capoLabel = listCapoDetails(arrangement).join(" · ") || t("capo.none");

  return (
    <View style={styles.options}>
      <View style={styles.chips}>
        {soundingKey !== null && (
          <Chip
            label={t("key.label")}
            value={soundingKey}
            trailingIcon={ChevronDown}
            onPress={() => onOpenPicker("key")}
          />
        )}
        {options.supportsCapo && (
          <Chip label={capoLabel} trailingIcon={ChevronDown} onPress={() => onOpenPicker("capo")} />
        )}
      </View>
      <IconButton
        icon={Grid}
        color={showsChordStrip ? "accent" : "labelSecondary"}
        accessibilityLabel={t(showsChordStrip ? "strip.hide" : "strip.show")}
        onPress={() => updateSettings({ showsChordStrip: !showsChordStrip })}
      />
    </View>
  );
}

interface SongHeaderProps extends ChordOptionsProps {
  song: Song;
  isRemovedFromCatalog: boolean;
  voicings: SongVoicings;
  onPressChord: (symbol: string) => void;
}

export function SongHeader({
  song,
  isRemovedFromCatalog,
  arrangement,
  voicings,
  onOpenPicker,
  onPressChord,
}: SongHeaderProps): ReactElement {
  const { t } = useTranslation("sheet");
  const { showsChordStrip } = useSettings();
  const { sheet } = arrangement;
  const symbols = useMemo(() => listChordSymbols(sheet), [sheet]);
  const hasChords = symbols.length > 0;
  const details = listArrangementDetails(arrangement).join(" · ");

  return (
    <View style={styles.header}>
      <View style={styles.summary}>
        <View>
          <Text role="heading" variant="title">
            {song.title}
          </Text>
          {song.artist !== "" && <Text color="labelSecondary">{song.artist}</Text>}
        </View>
        {isRemovedFromCatalog && <Banner icon={Archive} message={t("removedFromCatalog")} />}
        {hasChords && <ChordOptions arrangement={arrangement} onOpenPicker={onOpenPicker} />}
        {!hasChords && details !== "" && <Text variant="control">{details}</Text>}
        {sheet.lines.length === 0 && <Text color="labelSecondary">{t("emptyBody")}</Text>}
      </View>
      {hasChords && showsChordStrip && (
        <ChordStrip symbols={symbols} song={voicings} onPressChord={onPressChord} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  summary: { gap: SPACING.sm, paddingHorizontal: PAGE_MARGIN },
  options: { flexDirection: "row", alignItems: "center" },
  chips: { flex: 1, flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
