import { CONTROL_HEIGHTS, SPACING } from "@/themes";

/** The height of the control bar with one status pill above it. The last row and toasts clear it. */
export const CONTROLS_CLEARANCE = CONTROL_HEIGHTS.large + CONTROL_HEIGHTS.compact + SPACING.lg;
