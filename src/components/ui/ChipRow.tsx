import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ScrollView } from "react-native-gesture-handler";

import { COMPACT_HIT_SLOP, PAGE_MARGIN, SPACING } from "@/themes";

/** Scrolls edge to edge. Gesture Handler's ScrollView keeps a swipe from turning the tab pager. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: PAGE_MARGIN, paddingVertical: COMPACT_HIT_SLOP },
});
