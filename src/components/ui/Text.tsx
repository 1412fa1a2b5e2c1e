import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { TEXT_VARIANTS, useTheme, type ColorName, type TextVariant } from "@/themes";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "center" | "right";
}

export function Text({
  variant = "body",
  color = "labelPrimary",
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      {...textProps}
      style={[TEXT_VARIANTS[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
