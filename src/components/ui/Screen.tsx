import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook, MAX_PAGE_WIDTH, PAGE_MARGIN } from "@/themes";

/** A page inside the top and side safe areas. Its content scrolls under the home indicator. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.page}>{children}</View>
    </View>
  );
}

/** The width of a `Screen`'s content, known before layout. */
export function usePageWidth(): number {
  const { left, right } = useSafeAreaInsets();
  return Math.min(useWindowDimensions().width - left - right, MAX_PAGE_WIDTH);
}

/** The padding of a screen's scrolling content: the page margins, clear of the home indicator. */
export function useContentPadding(): { paddingHorizontal: number; paddingBottom: number } {
  const { bottom } = useSafeAreaInsets();
  return { paddingHorizontal: PAGE_MARGIN, paddingBottom: bottom + PAGE_MARGIN };
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, alignItems: "center", backgroundColor: colors.background },
  page: { flex: 1, width: "100%", maxWidth: MAX_PAGE_WIDTH },
}));
