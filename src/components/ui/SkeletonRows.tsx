import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING, TILE_SIZES } from "@/themes";

import { Card } from "./Card";
import { Skeleton, SkeletonBar } from "./Skeleton";

const TITLE_WIDTHS = ["62%", "48%", "70%", "40%", "56%", "66%"] as const;

/** The placeholder of a list of songs. */
export function SkeletonRows(): ReactElement {
  return (
    <Skeleton>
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
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
