import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, Text } from "@/components/ui";
import { createStylesHook, MAX_FIXED_CONTROL_FONT_SCALE, RADII, SPACING } from "@/themes";

interface StatusPillProps {
  icon: LucideIcon;
  label: string;
  isPositive?: boolean;
}

/** It is not announced, since the microphone would take a screen reader's voice for playing. */
export function StatusPill({ icon, label, isPositive = false }: StatusPillProps): ReactElement {
  const styles = useStyles();
  const color = isPositive ? "positive" : "labelPrimary";

  return (
    <View style={[styles.pill, isPositive && styles.positive]}>
      <Icon icon={icon} size="sm" color={color} />
      <Text variant="control" color={color} maxFontSizeMultiplier={MAX_FIXED_CONTROL_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-end",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.controlFill,
    pointerEvents: "none",
  },
  positive: { backgroundColor: colors.positiveFill },
}));
