import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BottomSheet, Chip, SectionLabel, SegmentedControl } from "@/components/ui";
import type { SongArrangement } from "@/hooks/useArrangement";
import type { UpdateSongPrefs } from "@/hooks/useSongPrefs";
import { toPitchClass } from "@/lib/chords";
import { arrangeSheet } from "@/lib/sheets";
import { SPACING } from "@/themes";

/** The shortest transposition to each of the twelve keys. */
const KEY_OFFSETS = [-5, -4, -3, -2, -1, 0, 1, 2, 3, 4, 5, 6];
const SPELLINGS = [null, "sharp", "flat"] as const;

interface KeyChoice {
  offset: number;
  key: string;
}

function listKeyChoices({ writtenSheet, options }: SongArrangement): KeyChoice[] {
  return KEY_OFFSETS.flatMap((offset) => {
    const { soundingKey } = arrangeSheet(writtenSheet, { ...options, offset });
    return soundingKey === null ? [] : { offset, key: soundingKey };
  });
}

function getOriginalKey({ writtenSheet, options }: SongArrangement): string | null {
  return arrangeSheet(writtenSheet, { ...options, offset: 0, spelling: null }).soundingKey;
}

interface KeyPickerProps {
  arrangement: SongArrangement;
  onChange: UpdateSongPrefs;
  onClose: () => void;
}

/** It stays open after a choice, since the sheet above it shows the result. */
export function KeyPicker({ arrangement, onChange, onClose }: KeyPickerProps): ReactElement {
  const { t } = useTranslation("sheet");
  const { options } = arrangement;
  const choices = useMemo(() => listKeyChoices(arrangement), [arrangement]);
  const originalKey = useMemo(() => getOriginalKey(arrangement), [arrangement]);

  return (
    <BottomSheet
      title={t("key.label")}
      subtitle={originalKey ? t("key.original", { key: originalKey }) : undefined}
      onClose={onClose}
    >
      <View style={styles.grid}>
        {choices.map(({ offset, key }) => (
          <View key={offset} style={styles.cell}>
            <Chip
              label={key}
              isSelected={toPitchClass(offset) === toPitchClass(options.offset)}
              onPress={() => onChange({ transpose: offset })}
            />
          </View>
        ))}
      </View>
      <View>
        <SectionLabel label={t("key.spelling")} />
        <SegmentedControl
          values={SPELLINGS}
          selectedValue={options.spelling ?? null}
          getLabel={(spelling) => t(`key.spellings.${spelling ?? "automatic"}`)}
          onSelect={(spelling) => onChange({ spelling })}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.xs },
  cell: { width: "25%", padding: SPACING.xs },
});
