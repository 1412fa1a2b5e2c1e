import type { ReactElement } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { DISABLED_OPACITY, PRESSED_OPACITY } from "@/themes";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  /** False for a control that only ignores presses for the duration of a gesture. */
  dimsWhenDisabled?: boolean;
}

/** The base of every control: it has a role and a label, and dims while pressed. */
export function Touchable({
  style,
  dimsWhenDisabled = true,
  ...pressableProps
}: TouchableProps): ReactElement {
  const isDimmed = pressableProps.disabled && dimsWhenDisabled;
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles.pressed, isDimmed && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
