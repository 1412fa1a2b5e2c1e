import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FORM_ROW_HEIGHT, SPACING } from "@/themes";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface FormRowProps {
  label: string;
  children: ReactNode;
}

/** A label and its control. The control moves under the label when the row is too narrow. */
export function FormRow({ label, children }: FormRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      {children}
    </View>
  );
}

interface PickerRowProps {
  label: string;
  value: string;
  onPress: () => void;
}

/** A form row that shows a value and opens its picker. */
export function PickerRow({ label, value, onPress }: PickerRowProps): ReactElement {
  return (
    <Touchable accessibilityLabel={`${label}, ${value}`} onPress={onPress}>
      <FormRow label={label}>
        <Text color="labelSecondary">{value}</Text>
        <Icon icon={ChevronRight} size="sm" color="labelSecondary" />
      </FormRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    gap: SPACING.sm,
    minHeight: FORM_ROW_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
