import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CategoryNameForm } from "@/components/CategoryNameForm";
import { BottomSheet, RoundButton, Screen, TitleBar } from "@/components/ui";
import type { ScreenProps } from "@/navigation/routes";
import type { Category } from "@/storage/categories";
import { SPACING } from "@/themes";

import { CategoryList } from "./CategoryList";

export function CategoriesScreen({ navigation }: ScreenProps<"Categories">): ReactElement {
  const { t } = useTranslation("favorites");
  const [form, setForm] = useState<{ category?: Category } | null>(null);

  function openEmptyForm(): void {
    setForm({});
  }

  function closeForm(): void {
    setForm(null);
  }

  return (
    <Screen>
      <TitleBar
        title={t("categories.title")}
        onDismiss={navigation.goBack}
        actions={
          <RoundButton
            icon={Plus}
            accessibilityLabel={t("categories.new")}
            onPress={openEmptyForm}
          />
        }
      />
      <View style={styles.content}>
        <CategoryList onCreate={openEmptyForm} onRename={(category) => setForm({ category })} />
      </View>
      {form && (
        <BottomSheet
          title={form.category ? t("categories.rename") : t("categories.new")}
          onClose={closeForm}
        >
          <CategoryNameForm category={form.category} onSaved={closeForm} />
        </BottomSheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingTop: SPACING.sm },
});
