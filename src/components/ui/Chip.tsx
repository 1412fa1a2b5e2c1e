import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

import {
  BORDER_WIDTH,
  COMPACT_HIT_SLOP,
  CONTROL_HEIGHTS,
  createStylesHook,
  FONTS,
  MIN_TOUCH_TARGET,
  RADII,
  SPACING,
  type ColorName,
} from "@/themes";

import { playSelectionHaptic } from "./haptics";
import { Icon } from "./Icon";
import { SelectionSpring } from "./SelectionSpring";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const LABEL_COLORS = {
  filled: "labelPrimary",
  outline: "labelPrimary",
  accent: "accent",
  selected: "labelInverse",
} satisfies Record<string, ColorName>;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Shown in bold after the label, as in "Key A". */
  value?: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  variant?: "filled" | "outline" | "accent";
  /** Leave it out for a chip that is an action and not a choice. */
  isSelected?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  value,
  icon,
  trailingIcon,
  variant = "filled",
  isSelected,
  isDisabled,
  accessibilityLabel = value ? `${label} ${value}` : label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const appearance = isSelected ? "selected" : variant;
  const color = LABEL_COLORS[appearance];
  const isEmphasized = appearance === "selected" || appearance === "accent";

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <SelectionSpring isSelected={isSelected ?? false}>
      <Touchable
        accessibilityLabel={accessibilityLabel}
        aria-selected={isSelected}
        disabled={isDisabled}
        hitSlop={COMPACT_HIT_SLOP}
        onPress={handlePress}
        style={[styles.chip, styles[appearance]]}
      >
        {icon && <Icon icon={icon} size="sm" color={color} />}
        <Text variant={isEmphasized ? "controlStrong" : "control"} color={color} numberOfLines={1}>
          {label}
        </Text>
        {value !== undefined && (
          <Text variant="control" color={color} style={styles.value}>
            {value}
          </Text>
        )}
        {trailingIcon && <Icon icon={trailingIcon} size="sm" color={color} />}
      </Touchable>
    </SelectionSpring>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs + BORDER_WIDTH,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: CONTROL_HEIGHTS.compact,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: BORDER_WIDTH,
  },
  value: { fontFamily: FONTS.bold },
  filled: { backgroundColor: colors.controlFill, borderColor: colors.controlFill },
  outline: { backgroundColor: colors.backgroundElevated, borderColor: colors.outline },
  accent: { backgroundColor: colors.accentFill, borderColor: colors.accentFill },
  selected: { backgroundColor: colors.labelPrimary, borderColor: colors.labelPrimary },
}));
