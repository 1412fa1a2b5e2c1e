import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { createStylesHook, RADII, TILE_SIZES } from "@/themes";

import { Icon } from "./Icon";

interface IconTileProps {
  icon: LucideIcon;
  tone?: "accent" | "positive";
  size?: keyof typeof TILE_SIZES;
}

export function IconTile({ icon, tone = "accent", size = "regular" }: IconTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tile, styles[size], styles[tone]]}>
      <Icon icon={icon} color={tone} size={size === "large" ? "xl" : "md"} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderCurve: "continuous",
  },
  regular: { width: TILE_SIZES.regular, borderRadius: RADII.md },
  large: { width: TILE_SIZES.large, borderRadius: RADII.lg },
  accent: { backgroundColor: colors.accentFill },
  positive: { backgroundColor: colors.positiveFill },
}));
