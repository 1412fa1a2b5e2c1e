import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/ui";
import type { PairRow, Segment } from "@/lib/sheets";
import { PAGE_MARGIN } from "@/themes";

import { ChordSpan, SheetText } from "./SheetText";
import type { RowProps } from "./types";

/** Unlike a space, it keeps its width at the end of a text. */
const NO_BREAK_SPACE = "\u00a0";

function SegmentView({
  segment: { chord, text },
  row,
  metrics,
  onPressChord,
}: RowProps<PairRow> & { segment: Segment }): ReactElement {
  const symbol = chord?.symbol;
  const isRightToLeft = row.direction === "rtl";
  const chordMargins = {
    marginTop: metrics.rowGap,
    [isRightToLeft ? "marginLeft" : "marginRight"]: metrics.columnWidth,
  };

  const content = (
    <View style={isRightToLeft && styles.rightAligned}>
      {chord && (
        <SheetText metrics={metrics} style={chordMargins}>
          <ChordSpan chord={chord} />
        </SheetText>
      )}
      <SheetText metrics={metrics} style={{ writingDirection: row.direction }}>
        {text.replaceAll(" ", NO_BREAK_SPACE) || NO_BREAK_SPACE}
      </SheetText>
    </View>
  );
  if (!symbol || !onPressChord) {
    return content;
  }
  return (
    <Touchable accessibilityLabel={chord.text} onPress={() => onPressChord(symbol)}>
      {content}
    </Touchable>
  );
}

/** Stacks each chord on its own text, for scripts whose glyphs do not fit monospace columns. */
export function SegmentedRow(props: RowProps<PairRow>): ReactElement {
  const { segments, direction } = props.row;
  return (
    <View style={[styles.row, styles[direction]]}>
      {segments.map((segment, index) => (
        <SegmentView key={index} segment={segment} {...props} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: "wrap", alignItems: "flex-end", paddingRight: PAGE_MARGIN },
  ltr: { flexDirection: "row" },
  rtl: { flexDirection: "row-reverse" },
  rightAligned: { alignItems: "flex-end" },
});
