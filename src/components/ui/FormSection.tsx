import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/themes";

import { Card } from "./Card";
import { Text } from "./Text";

interface FormSectionProps {
  label: string;
  footnote?: string;
  children: ReactNode;
}

export function FormSection({ label, footnote, children }: FormSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="sectionLabel" color="labelSecondary" style={styles.inset}>
        {label}
      </Text>
      <Card>{children}</Card>
      {footnote !== undefined && (
        <Text variant="caption" color="labelSecondary" style={styles.inset}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  inset: { paddingHorizontal: SPACING.lg },
});
