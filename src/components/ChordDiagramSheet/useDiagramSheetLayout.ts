import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useSettings } from "@/hooks/useSettings";
import { MAX_BOTTOM_SHEET_WIDTH, MAX_PAGE_WIDTH, PAGE_MARGIN, SPACING } from "@/themes";

const DIAGRAM_HEIGHTS = { sideways: 212, upright: 272, twoColumns: 196 };
/** A window lower than this, such as a phone in landscape, gets two columns. */
const MIN_SINGLE_COLUMN_HEIGHT = 500;

export const COLUMN_GAP = SPACING.xxl;

interface DiagramSheetLayout {
  hasTwoColumns: boolean;
  sheetWidth: number;
  diagramSize: { width: number; height: number };
}

/** The diagram has one size for all instruments, so switching between them moves nothing. */
export function useDiagramSheetLayout(): DiagramSheetLayout {
  const window = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const { neckOrientation } = useSettings();

  const hasTwoColumns = window.height < MIN_SINGLE_COLUMN_HEIGHT && window.width > window.height;
  const safeWidth = window.width - 2 * Math.max(left, right);
  const sheetWidth = Math.min(safeWidth, hasTwoColumns ? MAX_PAGE_WIDTH : MAX_BOTTOM_SHEET_WIDTH);
  const contentWidth = sheetWidth - 2 * PAGE_MARGIN;
  const diagramSize = hasTwoColumns
    ? { width: (contentWidth - COLUMN_GAP) / 2, height: DIAGRAM_HEIGHTS.twoColumns }
    : { width: contentWidth, height: DIAGRAM_HEIGHTS[neckOrientation] };
  return { hasTwoColumns, sheetWidth, diagramSize };
}
