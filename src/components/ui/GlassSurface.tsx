import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from "expo-glass-effect";
import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { BORDER_WIDTH, createStylesHook, RADII, SPACING, useTheme } from "@/themes";

interface GlassSurfaceProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A pill that holds a row of controls: glass on iOS 26 and later, a bordered surface elsewhere. */
export function GlassSurface({ children, style }: GlassSurfaceProps): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();

  if (isLiquidGlassAvailable() && isGlassEffectAPIAvailable()) {
    return (
      <GlassView colorScheme={scheme} style={[styles.pill, style]}>
        {children}
      </GlassView>
    );
  }
  return <View style={[styles.pill, styles.opaque, style]}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  pill: { flexDirection: "row", alignItems: "center", borderRadius: RADII.pill },
  opaque: {
    backgroundColor: colors.backgroundElevated,
    // The hairline is a shadow too, so that both forms have the same size.
    boxShadow: `0 0 0 ${BORDER_WIDTH}px ${colors.separator}, 0 2px ${SPACING.md}px ${colors.shadow}`,
  },
}));
