import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import type { SheetChord } from "@/lib/sheets";
import { createStylesHook, FONTS } from "@/themes";

import type { SheetMetrics } from "./metrics";

interface SheetTextProps extends TextProps {
  metrics: SheetMetrics;
}

/** Monospace text at the sheet's size, which already includes the system text size. */
export function SheetText({ metrics, style, ...textProps }: SheetTextProps): ReactElement {
  const styles = useStyles();
  const { fontSize, lineHeight } = metrics;
  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      style={[styles.text, { fontSize, lineHeight }, style]}
    />
  );
}

/** A chord, or a mark such as `|` or `x2`, inside a `SheetText`. */
export function ChordSpan({ chord }: { chord: SheetChord }): ReactElement {
  const styles = useStyles();
  return <Text style={chord.symbol === null ? styles.mark : styles.chord}>{chord.text}</Text>;
}

const useStyles = createStylesHook((colors) => ({
  text: { fontFamily: FONTS.mono, color: colors.labelPrimary },
  chord: { fontFamily: FONTS.monoBold, color: colors.accent },
  mark: { color: colors.labelSecondary },
}));
