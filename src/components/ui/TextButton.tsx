import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { MIN_TOUCH_TARGET, type ColorName } from "@/themes";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface Action {
  label: string;
  onPress: () => void;
}

export function TextButton({
  label,
  onPress,
  color,
}: Action & { color?: ColorName }): ReactElement {
  return (
    <Touchable accessibilityLabel={label} onPress={() => onPress()} style={styles.button}>
      <Text variant="controlStrong" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET, justifyContent: "center" },
});
