import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { FORM_ROW_HEIGHT, SPACING, type ColorName } from "@/themes";

import { playSelectionHaptic } from "./haptics";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface MenuRowProps {
  label: string;
  onPress: () => void;
  detail?: string;
  detailColor?: ColorName;
  icon?: LucideIcon;
  /** Leave it out for a row that is an action and not a choice. */
  isSelected?: boolean;
  isDestructive?: boolean;
}

/** An action or a choice inside a `Card`. */
export function MenuRow({
  label,
  onPress,
  detail,
  detailColor = "labelSecondary",
  icon,
  isSelected,
  isDestructive = false,
}: MenuRowProps): ReactElement {
  const color = isDestructive ? "negative" : "labelPrimary";

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      accessibilityLabel={detail ? `${label}, ${detail}` : label}
      onPress={handlePress}
      style={styles.row}
    >
      {icon && <Icon icon={icon} color={color} />}
      <View style={styles.texts}>
        <Text variant={isSelected ? "bodyStrong" : "body"} color={color}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="detail" color={detailColor}>
            {detail}
          </Text>
        )}
      </View>
      {isSelected && <Icon icon={Check} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: FORM_ROW_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
});
