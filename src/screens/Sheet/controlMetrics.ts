import { useWindowDimensions } from "react-native";

import { usePageWidth } from "@/components/ui";
import { CONTROL_HEIGHTS, SPACING } from "@/themes";

/** All values are in points. */

/** The height of the control bar and one status pill. The last row and toasts clear it. */
export const CONTROLS_CLEARANCE = CONTROL_HEIGHTS.large + CONTROL_HEIGHTS.compact + SPACING.lg;

export const INLINE_CONTROLS_WIDTH = 340;

/** The back button, five actions, and the margins and gaps around them. */
const TITLE_BAR_CONTENT_WIDTH = 312;
const MAX_SHORT_WINDOW_HEIGHT = 500;

/** A phone in landscape shows few rows, so its controls move into the title bar. */
export function useHasInlineControls(): boolean {
  const isShort = useWindowDimensions().height <= MAX_SHORT_WINDOW_HEIGHT;
  const isWide = usePageWidth() >= TITLE_BAR_CONTENT_WIDTH + INLINE_CONTROLS_WIDTH;
  return isShort && isWide;
}
