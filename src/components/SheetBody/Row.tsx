import type { ReactElement } from "react";
import { View } from "react-native";

import { CHORUS_INSET_COLUMNS, type SheetRow } from "@/lib/sheets";
import { BORDER_WIDTH, createStylesHook, PAGE_MARGIN, TEXT_VARIANTS } from "@/themes";

import { MonospaceRow } from "./MonospaceRow";
import { SegmentedRow } from "./SegmentedRow";
import { SheetText } from "./SheetText";
import type { RowProps } from "./types";

const HEADING_SIZE_EM = 0.84;

function RowContent({ row, ...rowProps }: RowProps<SheetRow>): ReactElement {
  const styles = useStyles();
  const { metrics } = rowProps;

  switch (row.kind) {
    case "blank":
      return <View style={{ height: metrics.lineHeight - metrics.rowGap }} />;
    case "heading":
      return (
        <SheetText
          role="heading"
          metrics={metrics}
          style={[styles.heading, { fontSize: metrics.fontSize * HEADING_SIZE_EM }]}
        >
          {row.text}
        </SheetText>
      );
    case "comment":
      return (
        <SheetText metrics={metrics} style={styles.comment}>
          {row.text}
        </SheetText>
      );
    case "pair":
      return row.isMonospace ? (
        <MonospaceRow row={row} {...rowProps} />
      ) : (
        <SegmentedRow row={row} {...rowProps} />
      );
    case "tab":
      return <MonospaceRow row={row} {...rowProps} />;
  }
}

/** It has no right padding, so that a full line whose glyph widths round up does not wrap. */
export function Row(props: RowProps<SheetRow>): ReactElement {
  const styles = useStyles();
  const { isChorus } = props.row;
  const inset = isChorus ? CHORUS_INSET_COLUMNS * props.metrics.columnWidth : 0;

  return (
    <View style={{ paddingLeft: PAGE_MARGIN + inset }}>
      {isChorus && <View style={styles.chorusRule} />}
      <RowContent {...props} />
    </View>
  );
}

const { fontFamily, letterSpacing, textTransform } = TEXT_VARIANTS.sectionLabel;

const useStyles = createStylesHook((colors) => ({
  heading: {
    fontFamily,
    letterSpacing,
    textTransform,
    color: colors.labelSecondary,
    paddingRight: PAGE_MARGIN,
  },
  comment: { color: colors.labelSecondary, paddingRight: PAGE_MARGIN },
  chorusRule: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: PAGE_MARGIN,
    width: 3 * BORDER_WIDTH,
    backgroundColor: colors.outline,
  },
}));
