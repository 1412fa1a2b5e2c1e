import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, useWindowDimensions, View } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

import { Card, Text, useTextInputProps } from "@/components/ui";
import type { SongFieldErrors, SongFieldName, UserSongFields } from "@/lib/songs/validation";
import { CONTROL_HEIGHTS, createStylesHook, FONTS, SPACING, TEXT_VARIANTS } from "@/themes";

import { FieldErrorText } from "./FieldErrorText";

const DETAIL_FIELD_NAMES = ["title", "artist", "key"] as const;
const LABEL_WIDTH_EM = 4;

interface DetailFieldsProps {
  fields: UserSongFields;
  errors: SongFieldErrors;
  onChangeField: (name: SongFieldName, text: string) => void;
  onFocus: () => void;
}

export function DetailFields({
  fields,
  errors,
  onChangeField,
  onFocus,
}: DetailFieldsProps): ReactElement {
  const { t } = useTranslation("mySongs");
  const styles = useStyles();
  const textInputProps = useTextInputProps();
  const { fontScale } = useWindowDimensions();
  const labelWidth = LABEL_WIDTH_EM * TEXT_VARIANTS.body.fontSize * fontScale;

  return (
    <Card>
      {DETAIL_FIELD_NAMES.map((name) => (
        <View key={name} style={styles.row}>
          <View aria-hidden style={[styles.label, { minWidth: labelWidth }]}>
            <Text color={errors[name] ? "negative" : "labelSecondary"}>
              {t(`editor.fields.${name}`)}
            </Text>
          </View>
          <View style={styles.field}>
            <TextInput
              accessibilityLabel={t(`editor.fields.${name}`)}
              placeholder={t(`editor.placeholders.${name}`)}
              value={fields[name]}
              onChangeText={(text) => onChangeField(name, text)}
              onFocus={onFocus}
              autoCapitalize="words"
              autoCorrect={false}
              disableFullscreenUI
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => KeyboardController.setFocusTo("next")}
              style={styles.input}
              {...textInputProps}
            />
            {errors[name] && <FieldErrorText error={errors[name]} />}
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: "row", alignItems: "flex-start", paddingHorizontal: SPACING.lg },
  label: { minHeight: CONTROL_HEIGHTS.large, justifyContent: "center" },
  field: { flex: 1 },
  input: {
    minHeight: CONTROL_HEIGHTS.large,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.labelPrimary,
  },
}));
