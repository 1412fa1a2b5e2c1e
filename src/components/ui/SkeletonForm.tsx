import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/themes";

import { Card } from "./Card";
import { Skeleton, SkeletonBar } from "./Skeleton";

const LINE_WIDTHS = ["70%", "48%", "30%"] as const;

/** The placeholder of a card of text fields. */
export function SkeletonForm(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <Card>
        <View style={styles.lines}>
          {LINE_WIDTHS.map((width) => (
            <SkeletonBar key={width} width={width} />
          ))}
        </View>
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingTop: SPACING.xs },
  lines: { gap: SPACING.xxl, padding: SPACING.xl },
});
