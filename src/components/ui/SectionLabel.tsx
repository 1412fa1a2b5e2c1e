import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/themes";

import { Text } from "./Text";

interface SectionLabelProps {
  label: string;
  /** Controls at the end of the line. They move to a second line when it is too narrow. */
  children?: ReactNode;
}

export function SectionLabel({ label, children }: SectionLabelProps): ReactElement {
  return (
    <View style={styles.line}>
      <Text role="heading" variant="sectionLabel" color="labelSecondary" style={styles.label}>
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  label: { flexGrow: 1, paddingLeft: SPACING.xs },
});
