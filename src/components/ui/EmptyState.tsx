import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { MAX_MESSAGE_WIDTH, SPACING } from "@/themes";

import { IconTile } from "./IconTile";
import { useContentPadding } from "./Screen";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The buttons that offer the next step. */
  children: ReactNode;
}

/** Fills a screen that has nothing to show, or that failed to load. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const contentPadding = useContentPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, contentPadding]}
    >
      <View style={styles.spaceAbove} />
      <IconTile icon={icon} size="large" />
      <View style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="labelSecondary" align="center">
          {message}
        </Text>
      </View>
      <View style={styles.actions}>{children}</View>
      <View style={styles.spaceBelow} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: "center" },
  spaceAbove: { flexGrow: 2, minHeight: SPACING.lg },
  spaceBelow: { flexGrow: 3 },
  texts: {
    gap: SPACING.sm,
    width: "100%",
    maxWidth: MAX_MESSAGE_WIDTH,
    marginTop: SPACING.lg,
    marginBottom: SPACING.xxl,
  },
  actions: { alignItems: "center", gap: SPACING.sm, maxWidth: "100%" },
});
