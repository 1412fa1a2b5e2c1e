import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type DimensionValue } from "react-native";

import { createStylesHook, PAGE_MARGIN, RADII, SPACING, TILE_SIZES } from "@/themes";

import { Card } from "./Card";

const TITLE_WIDTHS = ["62%", "48%", "70%", "40%", "56%", "66%"] as const;

interface SkeletonBarProps {
  width: DimensionValue;
  height?: number;
}

/** Stands in for a line of text that is loading. */
export function SkeletonBar({ width, height = SPACING.md }: SkeletonBarProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.bar, { width, height }]} />;
}

/** Stands in for a list of songs that is loading. */
export function SkeletonRows(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" accessibilityLabel={t("loading")} style={styles.list}>
      <Card>
        {TITLE_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <SkeletonBar width={TILE_SIZES.regular} height={TILE_SIZES.regular} />
            <View style={styles.lines}>
              <SkeletonBar width={width} />
              <SkeletonBar width="32%" />
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { borderRadius: RADII.md, backgroundColor: colors.controlFill },
  list: { flex: 1, overflow: "hidden", padding: PAGE_MARGIN },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
}));
