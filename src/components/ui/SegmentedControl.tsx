import NativeSegmentedControl from "@react-native-segmented-control/segmented-control";
import type { ReactElement } from "react";
import { Platform, StyleSheet, useWindowDimensions } from "react-native";

import {
  CONTROL_HEIGHTS,
  INLINE_CONTROL_WIDTH,
  MAX_FIXED_CONTROL_FONT_SCALE,
  MIN_TOUCH_TARGET,
  RADII,
  TEXT_VARIANTS,
  useTheme,
} from "@/themes";

import { playSelectionHaptic } from "./haptics";

interface SegmentedControlProps<Value> {
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
  /** Sizes the control by its segments, for a form row. Otherwise it fills its parent's width. */
  isInline?: boolean;
}

/** On Android the library scales its labels without a limit, which a smaller size offsets. */
function useLabelFontSize(): number {
  const { fontScale } = useWindowDimensions();
  const { fontSize } = TEXT_VARIANTS.controlStrong;
  const isOverLimit = Platform.OS === "android" && fontScale > MAX_FIXED_CONTROL_FONT_SCALE;
  return isOverLimit ? (fontSize * MAX_FIXED_CONTROL_FONT_SCALE) / fontScale : fontSize;
}

export function SegmentedControl<Value>({
  values,
  selectedValue,
  getLabel,
  onSelect,
  isInline = false,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, scheme } = useTheme();
  const labels = values.map((value) => getLabel(value));
  const fontStyle = {
    fontFamily: TEXT_VARIANTS.controlStrong.fontFamily,
    fontSize: useLabelFontSize(),
    color: colors.labelPrimary,
    fontWeight: "normal",
  } as const;

  function selectSegment(index: number): void {
    const value = values[index];
    if (value !== undefined) {
      playSelectionHaptic();
      onSelect(value);
    }
  }

  return (
    <NativeSegmentedControl
      values={labels}
      // On Android the library reads each segment's accessibility label from `testIDS`.
      {...{ testIDS: labels }}
      selectedIndex={values.indexOf(selectedValue)}
      onChange={(event) => selectSegment(event.nativeEvent.selectedSegmentIndex)}
      appearance={scheme}
      backgroundColor={colors.controlFill}
      tintColor={colors.segmentSelected}
      fontStyle={fontStyle}
      activeFontStyle={fontStyle}
      sliderStyle={styles.selection}
      tabStyle={styles.segment}
      style={[styles.control, isInline && styles.inline]}
    />
  );
}

const styles = StyleSheet.create({
  control: {
    height: CONTROL_HEIGHTS.compact,
    borderRadius: CONTROL_HEIGHTS.compact / 2,
    overflow: "visible",
  },
  // The library has no hit slop, so a segment's touch target overflows the control instead.
  segment: { height: MIN_TOUCH_TARGET },
  inline: { width: INLINE_CONTROL_WIDTH },
  selection: { borderRadius: RADII.pill },
});
