import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/themes";

import { FormRow } from "./FormRow";
import { Slider } from "./Slider";

type SliderRowProps = { label: string } & Omit<
  ComponentProps<typeof Slider>,
  "accessibilityLabel" | "style"
>;

export function SliderRow({ label, ...sliderProps }: SliderRowProps): ReactElement {
  return (
    <FormRow label={label}>
      <Slider accessibilityLabel={label} style={styles.slider} {...sliderProps} />
    </FormRow>
  );
}

const styles = StyleSheet.create({
  slider: { width: "56%", marginVertical: -SPACING.xs },
});
