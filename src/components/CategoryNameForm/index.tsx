import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TextInput } from "react-native-gesture-handler";

import {
  Button,
  ErrorText,
  Text,
  useBottomSheetInputProps,
  useTextInputProps,
} from "@/components/ui";
import { useCategorySummaries, useSaveCategoryName } from "@/hooks/useCategories";
import { MAX_CATEGORY_NAME_LENGTH } from "@/lib/limits";
import type { CategorySummary } from "@/storage/categories";
import {
  BORDER_WIDTH,
  CONTROL_HEIGHTS,
  createStylesHook,
  FONTS,
  RADII,
  SPACING,
  TEXT_VARIANTS,
} from "@/themes";

import { validateCategoryName } from "./validateCategoryName";

interface CategoryNameFormProps {
  /** The category to rename. Without it the form creates one. */
  category?: CategorySummary;
  onSaved: (category: CategorySummary) => void;
}

/** Must be rendered inside a `BottomSheet`. */
export function CategoryNameForm({ category, onSaved }: CategoryNameFormProps): ReactElement {
  const { t } = useTranslation(["favorites", "common"]);
  const styles = useStyles();
  const textInputProps = useTextInputProps();
  const bottomSheetInputProps = useBottomSheetInputProps();
  const { data: categories = [] } = useCategorySummaries();
  const saving = useSaveCategoryName(category?.id, onSaved);
  const [text, setText] = useState(category?.name ?? "");
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const otherNames = categories.filter(({ id }) => id !== category?.id).map(({ name }) => name);
  const { name, error } = validateCategoryName(text, otherNames);
  // The form stays mounted while its sheet closes, when the saved name is among `otherNames`.
  const isAccepted = saving.isPending || saving.isSuccess;
  const showsError = error !== null && !isAccepted && (wasSubmitted || error !== "empty");

  function submitName(): void {
    setWasSubmitted(true);
    if (error === null && !isAccepted) {
      saving.mutate(name);
    }
  }

  return (
    <>
      <View style={styles.field}>
        <Text variant="sectionLabel" color="labelSecondary" style={styles.inset}>
          {t("categoryName.label")}
        </Text>
        <TextInput
          autoFocus
          accessibilityLabel={t("categoryName.label")}
          placeholder={t("categoryName.placeholder")}
          enterKeyHint="done"
          submitBehavior="submit"
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitName}
          style={[styles.input, showsError && styles.invalidInput]}
          {...textInputProps}
          {...bottomSheetInputProps}
        />
        {showsError && (
          <ErrorText
            message={t(`categoryName.errors.${error}`, { max: MAX_CATEGORY_NAME_LENGTH })}
            style={styles.inset}
          />
        )}
      </View>
      <Button
        label={category ? t("common:save") : t("categories.create")}
        isBusy={saving.isPending}
        onPress={submitName}
      />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: SPACING.sm },
  inset: { paddingHorizontal: SPACING.lg },
  input: {
    minHeight: CONTROL_HEIGHTS.large,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.md,
    borderCurve: "continuous",
    borderWidth: BORDER_WIDTH,
    borderColor: colors.controlFill,
    backgroundColor: colors.controlFill,
    fontFamily: FONTS.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.labelPrimary,
  },
  invalidInput: { borderColor: colors.negative },
}));
