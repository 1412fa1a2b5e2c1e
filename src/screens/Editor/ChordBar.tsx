import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Chip, ChipRow } from "@/components/ui";
import { BORDER_WIDTH, createStylesHook, SPACING } from "@/themes";

import { insertBrackets, insertChord, type CaretEdit } from "./chordInsertion";

interface ChordBarProps {
  symbols: string[];
  onEdit: (edit: CaretEdit) => void;
  /** Reports the height that the bar takes above the keyboard. */
  onHeightChange: (height: number) => void;
}

export function ChordBar({ symbols, onEdit, onHeightChange }: ChordBarProps): ReactElement {
  const { t } = useTranslation("mySongs");
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  return (
    <KeyboardStickyView offset={{ opened: bottom }} style={[styles.bar, { paddingBottom: bottom }]}>
      <View
        style={styles.chips}
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      >
        <ChipRow>
          <Chip
            variant="outline"
            label="[ ]"
            accessibilityLabel={t("editor.insertBrackets")}
            onPress={() => onEdit(insertBrackets)}
          />
          {symbols.map((symbol) => (
            <Chip
              key={symbol}
              variant="accent"
              label={symbol}
              accessibilityLabel={t("editor.insertChord", { symbol })}
              onPress={() => onEdit((input) => insertChord(input, symbol))}
            />
          ))}
        </ChipRow>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { backgroundColor: colors.background },
  chips: {
    paddingVertical: SPACING.xs,
    borderTopWidth: BORDER_WIDTH,
    borderColor: colors.separator,
  },
}));
