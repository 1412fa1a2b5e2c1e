import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDebounce } from "use-debounce";

import { Chip, ChipRow } from "@/components/ui";
import type { UserSongFields } from "@/lib/songs/validation";
import { BORDER_WIDTH, createStylesHook, SPACING } from "@/themes";

import { insertBrackets, insertChord, type TextWithCaret } from "./chordInsertion";
import { suggestChords } from "./chordSuggestions";

/** Keeps parsing off each keystroke, and the chips still during a run of taps. */
const SUGGESTION_DEBOUNCE_MS = 800;

interface ChordBarProps {
  fields: UserSongFields;
  onEdit: (edit: (input: TextWithCaret) => TextWithCaret) => void;
  /** Reports the height that the bar takes above the keyboard. */
  onHeightChange: (height: number) => void;
}

export function ChordBar({ fields, onEdit, onHeightChange }: ChordBarProps): ReactElement {
  const { t } = useTranslation("mySongs");
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [body] = useDebounce(fields.body, SUGGESTION_DEBOUNCE_MS);
  const symbols = useMemo(() => suggestChords(body, fields.key), [body, fields.key]);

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
