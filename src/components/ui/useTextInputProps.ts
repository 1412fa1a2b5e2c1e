import type { TextInputProps } from "react-native";

import { useTheme } from "@/themes";

/** The props that make a TextInput's placeholder, caret and keyboard follow the theme. */
export function useTextInputProps(): Pick<
  TextInputProps,
  "placeholderTextColor" | "cursorColor" | "keyboardAppearance"
> {
  const { colors, scheme } = useTheme();
  return {
    placeholderTextColor: colors.labelSecondary,
    cursorColor: colors.accent,
    keyboardAppearance: scheme,
  };
}
