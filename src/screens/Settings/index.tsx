import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Screen, TitleBar, useContentPadding } from "@/components/ui";
import type { ScreenProps } from "@/navigation/routes";
import { SPACING } from "@/themes";

import { AccountActionsSection, AccountSection } from "./account";
import { AppearanceSection } from "./AppearanceSection";
import { AutoscrollSection } from "./AutoscrollSection";
import { DiagramSection } from "./DiagramSection";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactElement {
  const { t } = useTranslation("settings");
  const contentPadding = useContentPadding();

  return (
    <Screen>
      <TitleBar title={t("title")} onDismiss={navigation.goBack} />
      <ScrollView contentContainerStyle={[styles.content, contentPadding]}>
        <AccountSection />
        <AppearanceSection />
        <DiagramSection />
        <AutoscrollSection />
        <AccountActionsSection />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingTop: SPACING.sm },
});
