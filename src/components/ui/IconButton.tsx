import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { MIN_TOUCH_TARGET, type ColorName } from "@/themes";

import { GlassSurface } from "./GlassSurface";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  accessibilityLabel,
  onPress,
  isDisabled,
  ...iconProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon {...iconProps} />
    </Touchable>
  );
}

export function RoundButton(props: IconButtonProps): ReactElement {
  return (
    <GlassSurface>
      <IconButton {...props} />
    </GlassSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
});
