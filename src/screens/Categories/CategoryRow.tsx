import Folder from "lucide-react-native/icons/folder";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon, IconButton, IconTile, Text, Touchable } from "@/components/ui";
import type { Category } from "@/storage/categories";
import { SPACING } from "@/themes";

interface CategoryRowProps {
  category: Category;
  onRename: () => void;
  onDelete: () => void;
}

export function CategoryRow({ category, onRename, onDelete }: CategoryRowProps): ReactElement {
  const { t } = useTranslation(["favorites", "common"]);
  const { name } = category;
  const songCount = t("common:songCount", { count: category.songCount });

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityLabel={t("categories.renameNamed", { name, songCount })}
        onPress={onRename}
        style={[styles.row, styles.summary]}
      >
        <IconTile icon={Folder} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="detail" color="labelSecondary">
            {songCount}
          </Text>
        </View>
        <Icon icon={Pencil} color="labelSecondary" />
      </Touchable>
      <IconButton
        icon={Trash}
        color="labelSecondary"
        accessibilityLabel={t("categories.deleteNamed", { name })}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  summary: { flex: 1, gap: SPACING.md, padding: SPACING.md },
  texts: { flex: 1 },
});
