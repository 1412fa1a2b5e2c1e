import { Platform, type TextInputProps } from "react-native";

import { useTheme } from "@/themes";

/** The props that make a TextInput's placeholder, caret and keyboard follow the theme. */
export function useTextInputProps(): Pick<
  TextInputProps,
  "placeholderTextColor" | "cursorColor" | "selectionColor" | "keyboardAppearance"
> {
  const { colors, scheme } = useTheme();
  return {
    placeholderTextColor: colors.labelSecondary,
    cursorColor: colors.accent,
    // It colors the caret on iOS. On Android it would be an opaque highlight.
    selectionColor: Platform.select({ ios: colors.accent }),
    keyboardAppearance: scheme,
  };
}
