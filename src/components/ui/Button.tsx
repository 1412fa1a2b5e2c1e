import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import {
  BORDER_WIDTH,
  CONTROL_HEIGHTS,
  createStylesHook,
  RADII,
  SPACING,
  useTheme,
  type ColorName,
} from "@/themes";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const LABEL_COLORS = {
  primary: "labelInverse",
  destructive: "labelInverse",
  outline: "labelPrimary",
  plain: "labelPrimary",
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  variant?: keyof typeof LABEL_COLORS;
  size?: "regular" | "large";
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = "primary",
  size = "large",
  isDisabled = false,
  isBusy = false,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant]]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && !isBusy && <Icon icon={icon} color={color} />}
      <Text variant="bodyStrong" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
  regular: { minHeight: CONTROL_HEIGHTS.regular, paddingHorizontal: SPACING.lg },
  large: { minHeight: CONTROL_HEIGHTS.large, paddingHorizontal: SPACING.xxl },
  primary: { backgroundColor: colors.labelPrimary },
  destructive: { backgroundColor: colors.negative },
  outline: { borderWidth: BORDER_WIDTH, borderColor: colors.outline },
  plain: {},
}));
