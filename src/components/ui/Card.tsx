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
  return (
    <View
      style={[styles.surface, index === 0 && styles.top, index === rowCount - 1 && styles.bottom]}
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
    borderTopWidth: 0,
  },
  top: {
    borderTopWidth: BORDER_WIDTH,
    borderTopLeftRadius: RADII.lg,
    borderTopRightRadius: RADII.lg,
  },
  bottom: { borderBottomLeftRadius: RADII.lg, borderBottomRightRadius: RADII.lg },
  separated: { borderTopWidth: BORDER_WIDTH, borderColor: colors.separator },
}));
