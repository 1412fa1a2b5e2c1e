import type { ReactElement } from "react";
import { Switch } from "react-native";

import { useTheme } from "@/themes";

import { FormRow } from "./FormRow";

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ label, isOn, onChange }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <FormRow label={label}>
      <Switch
        accessibilityLabel={label}
        value={isOn}
        onValueChange={onChange}
        thumbColor={colors.controlThumb}
        trackColor={{ false: colors.outline, true: colors.switchOn }}
      />
    </FormRow>
  );
}
