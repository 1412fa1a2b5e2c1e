import { useNavigation } from "@react-navigation/native";
import Clock from "lucide-react-native/icons/clock";
import Grid from "lucide-react-native/icons/grid-3x3";
import Guitar from "lucide-react-native/icons/guitar";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import {
  Button,
  Card,
  EmptyState,
  IconButton,
  MenuRow,
  SectionLabel,
  useContentPadding,
  useShowToast,
} from "@/components/ui";
import { useRecentSearches } from "@/hooks/useRecentSearches";
import { SPACING } from "@/themes";

function FirstRunState(): ReactElement {
  const { t } = useTranslation("search");
  const navigation = useNavigation();
  return (
    <EmptyState icon={Guitar} title={t("firstRun.title")} message={t("firstRun.message")}>
      <Button
        icon={Grid}
        label={t("firstRun.browseChords")}
        onPress={() => navigation.navigate("Chords")}
      />
    </EmptyState>
  );
}

export function RecentSearches({
  onSelect,
}: {
  onSelect: (query: string) => void;
}): ReactElement | null {
  const { t } = useTranslation(["search", "common"]);
  const { queries, replaceQueries } = useRecentSearches();
  const showToast = useShowToast();
  const contentPadding = useContentPadding();

  function removeQuery(query: string, allQueries: string[]): void {
    replaceQueries(allQueries.filter((other) => other !== query));
    showToast({
      message: t("common:removed", { name: query }),
      action: { label: t("common:undo"), onPress: () => replaceQueries(allQueries) },
    });
  }

  if (!queries) {
    return null;
  }
  if (queries.length === 0) {
    return <FirstRunState />;
  }
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentPadding}
    >
      <SectionLabel label={t("recent.title")} />
      <Card>
        {queries.map((query) => (
          <View key={query} style={styles.row}>
            <View style={styles.query}>
              <MenuRow icon={Clock} label={query} onPress={() => onSelect(query)} />
            </View>
            <IconButton
              icon={X}
              color="labelSecondary"
              accessibilityLabel={t("recent.remove", { query })}
              onPress={() => removeQuery(query, queries)}
            />
          </View>
        ))}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: SPACING.xs },
  query: { flex: 1 },
});
