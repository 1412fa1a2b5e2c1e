import CircleX from "lucide-react-native/icons/circle-x";
import Search from "lucide-react-native/icons/search";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, TextInput, View } from "react-native";

import {
  CONTROL_HEIGHTS,
  createStylesHook,
  FONTS,
  RADII,
  SPACING,
  TEXT_VARIANTS,
  useTheme,
} from "@/themes";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { useTextInputProps } from "./useTextInputProps";

interface SearchFieldProps {
  accessibilityLabel: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmitEditing?: () => void;
  isBusy?: boolean;
}

export function SearchField({ isBusy = false, ...props }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const textInputProps = useTextInputProps();

  return (
    <View style={styles.field}>
      {isBusy ? (
        <ActivityIndicator accessibilityLabel={t("searching")} color={colors.labelSecondary} />
      ) : (
        <Icon icon={Search} color="labelSecondary" />
      )}
      <TextInput
        role="searchbox"
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="search"
        style={styles.input}
        {...textInputProps}
        {...props}
      />
      {props.value !== "" && (
        <IconButton
          icon={CircleX}
          color="labelSecondary"
          accessibilityLabel={t("clearText")}
          onPress={() => props.onChangeText("")}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.controlFill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHTS.regular,
    paddingHorizontal: SPACING.sm,
    fontFamily: FONTS.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.labelPrimary,
  },
}));
