import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ErrorText, Text } from "@/components/ui";
import { SPACING } from "@/themes";

interface AccountRowProps {
  title: string;
  status?: string;
  warning?: string;
  /** The row's button. */
  children: ReactNode;
}

export function AccountRow({ title, status, warning, children }: AccountRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {title}
        </Text>
        {status !== undefined && (
          <Text variant="detail" color="labelSecondary">
            {status}
          </Text>
        )}
        {warning !== undefined && <ErrorText message={warning} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
});
