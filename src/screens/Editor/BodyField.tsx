import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextInput } from "react-native";

import { useTextInputProps } from "@/components/ui";
import { useSettings } from "@/hooks/useSettings";
import { createStylesHook, FONTS } from "@/themes";

import type { BodyInputProps } from "./useBodyInput";

const LINE_HEIGHT_EM = 1.6;
const MIN_LINE_COUNT = 6;

/** Grows with its text, so that the scroll view around it can follow the caret. */
export function BodyField(inputProps: BodyInputProps): ReactElement {
  const { t } = useTranslation("mySongs");
  const styles = useStyles();
  const textInputProps = useTextInputProps();
  const { fontSize } = useSettings();
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_EM);

  return (
    <TextInput
      multiline
      scrollEnabled={false}
      accessibilityLabel={t("editor.fields.body")}
      placeholder={t("editor.placeholders.body")}
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      disableFullscreenUI
      style={[styles.input, { fontSize, lineHeight, minHeight: MIN_LINE_COUNT * lineHeight }]}
      {...textInputProps}
      {...inputProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    flexGrow: 1,
    padding: 0,
    textAlignVertical: "top",
    fontFamily: FONTS.mono,
    color: colors.labelPrimary,
  },
}));
