import Star from "lucide-react-native/icons/star";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { CategoryPicker } from "@/components/CategoryPicker";
import { BottomSheet, Chip, Text } from "@/components/ui";
import type { CategorySummary } from "@/storage/categories";
import { CONTROL_HEIGHTS, SPACING, useTheme } from "@/themes";

import type { SaveAllState } from "./useSaveAll";

interface SaveAllChipProps extends SaveAllState {
  songRefs: string[];
}

export function SaveAllChip({ songRefs, progress, saveSongs }: SaveAllChipProps): ReactElement {
  const { t } = useTranslation("search");
  const { colors } = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function saveToCategory(category: CategorySummary | null): void {
    setIsPickerOpen(false);
    saveSongs({ songRefs, categoryId: category?.id ?? null });
  }

  if (progress) {
    const progressLabel = t("saveAll.progress", progress);
    return (
      <View
        accessible
        role="progressbar"
        accessibilityLabel={progressLabel}
        style={styles.progress}
      >
        <ActivityIndicator aria-hidden color={colors.labelPrimary} />
        <Text variant="control">{progressLabel}</Text>
      </View>
    );
  }
  return (
    <>
      <Chip
        variant="outline"
        icon={Star}
        label={t("saveAll.action")}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <BottomSheet
          title={t("saveAll.pickerTitle", { count: songRefs.length })}
          onClose={() => setIsPickerOpen(false)}
        >
          <CategoryPicker onSelect={saveToCategory} />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHTS.compact,
    paddingRight: SPACING.xs,
  },
});
