import NativeSlider from "@react-native-community/slider";
import type { ReactElement } from "react";
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { clamp } from "react-native-reanimated";

import { MAX_FIXED_CONTROL_FONT_SCALE, MIN_TOUCH_TARGET, SPACING, useTheme } from "@/themes";

import { playSelectionHaptic } from "./haptics";
import { Text } from "./Text";

const ADJUSTMENT_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface SliderProps {
  accessibilityLabel: string;
  range: { min: number; max: number };
  value: number;
  onChange: (value: number) => void;
  formatValue?: (value: number) => string;
  style?: StyleProp<ViewStyle>;
}

/** A slider over whole numbers, followed by its value. */
export function Slider({
  accessibilityLabel,
  range,
  value,
  onChange,
  formatValue = String,
  style,
}: SliderProps): ReactElement {
  const { colors } = useTheme();

  function handleValueChange(newValue: number): void {
    if (newValue !== value) {
      playSelectionHaptic();
      onChange(newValue);
    }
  }

  function adjustValue({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === "increment" ? 1 : -1;
    handleValueChange(clamp(value + step, range.min, range.max));
  }

  return (
    <View style={[styles.row, style]}>
      {/* VoiceOver would read the native slider as a percentage without a name. */}
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityLabel={accessibilityLabel}
        aria-valuetext={formatValue(value)}
        accessibilityActions={ADJUSTMENT_ACTIONS}
        onAccessibilityAction={adjustValue}
        style={styles.track}
      >
        <NativeSlider
          aria-hidden
          importantForAccessibility="no"
          minimumValue={range.min}
          maximumValue={range.max}
          step={1}
          tapToSeek
          value={value}
          onValueChange={handleValueChange}
          minimumTrackTintColor={colors.labelPrimary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.labelPrimary}
          style={styles.slider}
        />
      </View>
      <View aria-hidden>
        {/* The widest value reserves the width, so that the track does not resize during a drag. */}
        <Text
          variant="controlStrong"
          maxFontSizeMultiplier={MAX_FIXED_CONTROL_FONT_SCALE}
          style={styles.widestValue}
        >
          {formatValue(range.max).replace(/\d/g, "0")}
        </Text>
        <Text
          variant="controlStrong"
          align="right"
          maxFontSizeMultiplier={MAX_FIXED_CONTROL_FONT_SCALE}
          style={StyleSheet.absoluteFill}
        >
          {formatValue(value)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  track: { flex: 1 },
  slider: { height: MIN_TOUCH_TARGET },
  widestValue: { opacity: 0 },
});
