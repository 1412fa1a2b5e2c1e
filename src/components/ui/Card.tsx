import { Children, type ReactElement, type ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { BORDER_WIDTH, createStylesHook, RADII } from "@/themes";

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A bordered card with a separator between its children. */
export function Card({ children, style }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.top, styles.bottom, style]}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.separated}>{child}</View>
      ))}
    </View>
  );
}

interface CardRowProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row of a virtualized list whose rows together look like a `Card`. */
export function CardRow({ index, rowCount, children }: CardRowProps): ReactElement {
  const styles = useStyles();
  const isFirst = index === 0;
  const isLast = index === rowCount - 1;
  return (
    <View
      style={[styles.surface, isFirst && styles.top, isLast && [styles.bottom, styles.lastRow]]}
    >
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  surface: {
    overflow: "hidden",
    backgroundColor: colors.backgroundElevated,
    borderColor: colors.separator,
    borderCurve: "continuous",
    borderWidth: BORDER_WIDTH,
    borderBottomWidth: 0,
  },
  top: { borderTopLeftRadius: RADII.lg, borderTopRightRadius: RADII.lg },
  bottom: {
    borderBottomWidth: BORDER_WIDTH,
    borderBottomLeftRadius: RADII.lg,
    borderBottomRightRadius: RADII.lg,
  },
  // All rows then have one height. FlashList ignores a difference of one pixel and leaves a gap.
  lastRow: { marginBottom: -BORDER_WIDTH },
  separated: { borderTopWidth: BORDER_WIDTH, borderColor: colors.separator },
}));
