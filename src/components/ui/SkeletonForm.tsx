import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PAGE_MARGIN, SPACING } from "@/themes";

import { Card } from "./Card";
import { SkeletonBar } from "./Skeleton";

const LINE_WIDTHS = ["70%", "48%", "30%"] as const;

/** Stands in for a card of text fields that is loading. */
export function SkeletonForm(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View accessible role="progressbar" accessibilityLabel={t("loading")} style={styles.lines}>
        {LINE_WIDTHS.map((width) => (
          <SkeletonBar key={width} width={width} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: PAGE_MARGIN, marginTop: SPACING.xs },
  lines: { gap: SPACING.xxl, padding: SPACING.xl },
});
