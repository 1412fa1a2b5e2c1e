import { useNavigation } from "@react-navigation/native";
import Grid from "lucide-react-native/icons/grid-3x3";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { GlassSurface, IconButton, Text } from "@/components/ui";
import { MAX_FIXED_CONTROL_FONT_SCALE, PAGE_MARGIN, SPACING } from "@/themes";

export function HomeHeader(): ReactElement {
  const { t } = useTranslation(["common", "diagrams", "settings"]);
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="largeTitle"
        maxFontSizeMultiplier={MAX_FIXED_CONTROL_FONT_SCALE}
      >
        {t("appName")}
      </Text>
      <GlassSurface>
        <IconButton
          icon={Grid}
          accessibilityLabel={t("diagrams:library.title")}
          onPress={() => navigation.navigate("Chords")}
        />
        <IconButton
          icon={Settings}
          accessibilityLabel={t("settings:title")}
          onPress={() => navigation.navigate("Settings")}
        />
      </GlassSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: SPACING.sm,
  },
});
