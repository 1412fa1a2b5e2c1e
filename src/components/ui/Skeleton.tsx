import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type DimensionValue, type StyleProp, type ViewStyle } from "react-native";
import Animated, { type CSSAnimationProperties } from "react-native-reanimated";

import { createStylesHook, PAGE_MARGIN, RADII, SPACING } from "@/themes";

/** Most reads finish within the delay, and their skeleton would only flicker. */
const DELAYED_FADE_IN: CSSAnimationProperties = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDelay: "150ms",
  animationDuration: "150ms",
  animationFillMode: "backwards",
};

interface SkeletonProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Fills a screen whose content is loading. */
export function Skeleton({ children, style }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Animated.View
      accessible
      role="progressbar"
      accessibilityLabel={t("loading")}
      style={[styles.skeleton, DELAYED_FADE_IN, style]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBarProps {
  width: DimensionValue;
  height?: number;
}

/** The placeholder of one line of text. */
export function SkeletonBar({ width, height = SPACING.md }: SkeletonBarProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.bar, { width, height }]} />;
}

const useStyles = createStylesHook((colors) => ({
  skeleton: { flex: 1, overflow: "hidden", padding: PAGE_MARGIN },
  bar: { borderRadius: RADII.md, backgroundColor: colors.controlFill },
}));
