import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

import { ICON_SIZES, useTheme, type ColorName } from "@/themes";

interface IconProps {
  icon: LucideIcon;
  size?: keyof typeof ICON_SIZES;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({
  icon: Glyph,
  size = "md",
  color = "labelPrimary",
  isFilled = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Glyph
      size={ICON_SIZES[size]}
      color={colors[color]}
      fill={isFilled ? colors[color] : "none"}
      style={{ flexShrink: 0 }}
    />
  );
}
