import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { Text, useTextInputProps } from "@/components/ui";
import {
  BORDER_WIDTH,
  createStylesHook,
  MAX_FIXED_CONTROL_FONT_SCALE,
  RADII,
  SPACING,
} from "@/themes";

export const CODE_LENGTH = 6;

/** iOS ignores touches on a view that is any more transparent, and would offer no Paste. */
const MIN_TOUCHABLE_OPACITY = 0.02;

const WHOLE_CODE_PATTERN = /\b\d{6}\b/;

/** Takes the code out of typed or pasted text, such as "123 456" or the email's whole sentence. */
function extractCode(text: string): string {
  return WHOLE_CODE_PATTERN.exec(text)?.[0] ?? text.replace(/\D/g, "").slice(-CODE_LENGTH);
}

interface CodeFieldProps {
  code: string;
  isInvalid: boolean;
  onCodeChange: (code: string) => void;
}

/** One real input covers the six boxes, so that paste and one-time-code autofill work. */
export function CodeField({ code, isInvalid, onCodeChange }: CodeFieldProps): ReactElement {
  const { t } = useTranslation("account");
  const styles = useStyles();
  const textInputProps = useTextInputProps();

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === code.length && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <Text variant="title" maxFontSizeMultiplier={MAX_FIXED_CONTROL_FONT_SCALE}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        {...textInputProps}
        accessibilityLabel={t("code.label")}
        value={code}
        onChangeText={(text) => onCodeChange(extractCode(text))}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  boxes: { flexDirection: "row", gap: SPACING.sm },
  box: {
    flex: 1,
    aspectRatio: 0.85,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.md,
    borderCurve: "continuous",
    borderWidth: 2 * BORDER_WIDTH,
    borderColor: colors.controlFill,
    backgroundColor: colors.controlFill,
  },
  activeBox: { borderColor: colors.labelPrimary },
  invalidBox: { borderColor: colors.negative },
  input: { opacity: MIN_TOUCHABLE_OPACITY, color: colors.backgroundTransparent },
}));
