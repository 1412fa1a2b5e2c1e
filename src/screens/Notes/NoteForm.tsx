import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextInput } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTextInputProps } from "@/components/ui";
import {
  BORDER_WIDTH,
  createStylesHook,
  PAGE_MARGIN,
  RADII,
  SPACING,
  TEXT_VARIANTS,
} from "@/themes";

import { NoteStatus } from "./NoteStatus";
import { UnsavedNoteGuard } from "./UnsavedNoteGuard";
import { useNoteEditor, type NoteSource } from "./useNoteEditor";

export function NoteForm(source: NoteSource): ReactElement {
  const { t } = useTranslation("notes");
  const styles = useStyles();
  const textInputProps = useTextInputProps();
  const { bottom } = useSafeAreaInsets();
  const editor = useNoteEditor(source);

  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      style={[styles.form, { marginBottom: bottom }]}
    >
      <TextInput
        multiline
        disableFullscreenUI
        autoFocus={editor.text === ""}
        accessibilityLabel={t("fieldLabel")}
        placeholder={t("placeholder")}
        value={editor.text}
        onChangeText={editor.changeText}
        style={styles.input}
        {...textInputProps}
      />
      <NoteStatus editor={editor} />
      <UnsavedNoteGuard editor={editor} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  form: { flex: 1, paddingHorizontal: PAGE_MARGIN, paddingTop: SPACING.xs },
  input: {
    ...TEXT_VARIANTS.body,
    flex: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    textAlignVertical: "top",
    color: colors.labelPrimary,
    backgroundColor: colors.backgroundElevated,
    borderColor: colors.separator,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADII.lg,
    borderCurve: "continuous",
  },
}));
