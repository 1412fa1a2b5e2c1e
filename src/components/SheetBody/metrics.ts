import { useMemo } from "react";
import { Platform, useWindowDimensions } from "react-native";

import { useSettings } from "@/hooks/useSettings";
import { MAX_FIXED_CONTROL_FONT_SCALE, MONO_ADVANCE_EM } from "@/themes";

const LINE_HEIGHT_EM = 1.4;
const ROW_GAP_EM = 0.45;

/** In points. */
export interface SheetMetrics {
  fontSize: number;
  lineHeight: number;
  columnWidth: number;
  /** The space above a chord line. */
  rowGap: number;
}

/** Android rounds a font size up to whole pixels, of which there are `pixelRatio` in a point. */
function getRenderedFontSize(fontSize: number, pixelRatio: number): number {
  return Platform.OS === "android" ? Math.ceil(fontSize * pixelRatio) / pixelRatio : fontSize;
}

/** Includes the system text size, because the column count depends on the final glyph width. */
export function useSheetMetrics(): SheetMetrics {
  const { fontScale, scale } = useWindowDimensions();
  const fontSize = useSettings().fontSize * Math.min(fontScale, MAX_FIXED_CONTROL_FONT_SCALE);

  return useMemo(
    () => ({
      fontSize,
      lineHeight: Math.round(fontSize * LINE_HEIGHT_EM),
      columnWidth: getRenderedFontSize(fontSize, scale) * MONO_ADVANCE_EM,
      rowGap: Math.round(fontSize * ROW_GAP_EM),
    }),
    [fontSize, scale],
  );
}
