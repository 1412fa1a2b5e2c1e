import { useNavigation } from "@react-navigation/native";
import Folder from "lucide-react-native/icons/folder";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip, SectionLabel, usePageWidth } from "@/components/ui";
import { SPACING } from "@/themes";

import { SortChip } from "./SortChip";

/** In points. On a narrower page the chips fit beside the song count only without their icons. */
const MIN_PAGE_WIDTH_FOR_ICONS = 375;

export function ListHeader({ songCount }: { songCount: number }): ReactElement {
  const { t } = useTranslation(["favorites", "common"]);
  const navigation = useNavigation();
  const showsIcons = usePageWidth() >= MIN_PAGE_WIDTH_FOR_ICONS;

  return (
    <SectionLabel label={t("common:songCount", { count: songCount })}>
      <View style={styles.chips}>
        <Chip
          variant="outline"
          icon={showsIcons ? Folder : undefined}
          label={t("categories.title")}
          onPress={() => navigation.navigate("Categories")}
        />
        <SortChip showsIcon={showsIcons} />
      </View>
    </SectionLabel>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, gap: SPACING.sm },
});
