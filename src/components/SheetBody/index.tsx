import type { FlashListProps, ListRenderItem } from "@shopify/flash-list";
import { useCallback, useMemo, useRef, useState, type ReactElement, type RefObject } from "react";
import { StyleSheet, View } from "react-native";

import { PageList, useContentPadding, usePageWidth } from "@/components/ui";
import { layoutSheet, type Sheet, type SheetRow } from "@/lib/sheets";
import { PAGE_MARGIN } from "@/themes";

import { useSheetMetrics } from "./metrics";
import { PinchScrollView } from "./PinchScrollView";
import { Row } from "./Row";
import { RowCell } from "./RowCell";
import { useReadingPosition, type SheetList } from "./useReadingPosition";

export type { SheetList };

/** Fills a tablet at the smallest font size. The other rows are laid out after the first paint. */
const INITIAL_ROW_COUNT = 80;

export type SheetScrollProps = Pick<
  FlashListProps<SheetRow>,
  "onLayout" | "onContentSizeChange" | "onScrollBeginDrag" | "onResponderRelease"
> & { listRef?: RefObject<SheetList | null> };

interface SheetBodyProps extends SheetScrollProps {
  sheet: Sheet;
  /** With it, each chord is a button. */
  onPressChord?: (symbol: string) => void;
  /** Scrolls with the rows. */
  header?: ReactElement;
  /** The height of any floating controls that the last row must clear. */
  bottomInset?: number;
}

/** Rows of one type have about one height, from which the list estimates those not yet rendered. */
function getRowType(row: SheetRow): string {
  if (row.kind !== "pair") {
    return row.kind;
  }
  if (row.chords.length === 0) {
    return "lyrics";
  }
  return row.lyrics === "" ? "chords" : "pair";
}

/** A sheet as a virtualized list. It fills its parent, and has its own page margins. */
export function SheetBody({
  sheet,
  onPressChord,
  header,
  bottomInset = 0,
  listRef: externalListRef,
  ...scrollProps
}: SheetBodyProps): ReactElement {
  const internalListRef = useRef<SheetList>(null);
  const listRef = externalListRef ?? internalListRef;
  const metrics = useSheetMetrics();
  const { paddingBottom } = useContentPadding();
  const pageWidth = usePageWidth();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  // Not a deferred value: a discarded render would corrupt the layout that FlashList mutates.
  const [maxRowCount, setMaxRowCount] = useState(INITIAL_ROW_COUNT);

  const textWidth = (measuredWidth || pageWidth) - 2 * PAGE_MARGIN;
  const columnCount = Math.floor(textWidth / metrics.columnWidth);
  const rows = useMemo(
    () => layoutSheet(sheet, columnCount, { maxRowCount }),
    [sheet, columnCount, maxRowCount],
  );
  const recordPosition = useReadingPosition(listRef, rows.length, columnCount);

  const renderRow = useCallback<ListRenderItem<SheetRow>>(
    ({ item }) => <Row row={item} metrics={metrics} onPressChord={onPressChord} />,
    [metrics, onPressChord],
  );

  return (
    <View
      style={styles.body}
      onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)}
    >
      <PageList
        {...scrollProps}
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        getItemType={getRowType}
        CellRendererComponent={RowCell}
        renderScrollComponent={PinchScrollView}
        ListHeaderComponent={header}
        contentContainerStyle={{ paddingBottom: paddingBottom + bottomInset }}
        onLoad={() => setMaxRowCount(Infinity)}
        onScroll={recordPosition}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
