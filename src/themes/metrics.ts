/** All values are in points. */

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const RADII = { sm: 10, md: 14, lg: 20, xl: 28, pill: 999 } as const;

export const ICON_SIZES = { sm: 16, md: 20, xl: 32 } as const;

export const CONTROL_HEIGHTS = { compact: 36, regular: 44, large: 50 } as const;

export const TILE_SIZES = { regular: 44, large: 72 } as const;

export const FORM_ROW_HEIGHT = 52;
export const INLINE_CONTROL_WIDTH = 222;
export const PAGE_MARGIN = 16;
export const BORDER_WIDTH = 1;
export const MIN_TOUCH_TARGET = 44;

/** Extends a compact control to the minimum touch target. */
export const COMPACT_HIT_SLOP = (MIN_TOUCH_TARGET - CONTROL_HEIGHTS.compact) / 2;

/** On a tablet or in landscape, content is centered at these widths. */
export const MAX_PAGE_WIDTH = 760;
export const MAX_BOTTOM_SHEET_WIDTH = 520;
export const MAX_FORM_WIDTH = 420;
export const MAX_MESSAGE_WIDTH = 300;

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.35;
