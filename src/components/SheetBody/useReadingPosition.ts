import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useRef, type RefObject } from "react";

import type { SheetRow } from "@/lib/sheets";

export type SheetList = FlashListRef<SheetRow>;

/**
 * Returns the list's scroll handler. When `columnCount` changes and the rows wrap anew, the list
 * scrolls to the same fraction of its rows.
 */
export function useReadingPosition(
  listRef: RefObject<SheetList | null>,
  rowCount: number,
  columnCount: number,
): () => void {
  const rowFraction = useRef(0);

  const restorePosition = useEffectEvent(() => {
    const index = Math.round(rowFraction.current * rowCount);
    if (index > 0) {
      void listRef.current?.scrollToIndex({ index, animated: false });
    }
  });
  useEffect(() => restorePosition(), [columnCount]);

  return function recordPosition() {
    const firstVisibleIndex = listRef.current?.getFirstVisibleIndex() ?? 0;
    rowFraction.current = firstVisibleIndex > 0 ? firstVisibleIndex / rowCount : 0;
  };
}
