import type { PositionedChord } from "@/lib/sheets";
import { MIN_TOUCH_TARGET, PAGE_MARGIN } from "@/themes/metrics";

/** In points: how far a target extends on each side. The page margin clips the first one. */
const MAX_EXTENSION = MIN_TOUCH_TARGET - PAGE_MARGIN;

/** `left` and `right` are in points from the row's first column. */
interface TouchTarget {
  text: string;
  symbol: string;
  left: number;
  right: number;
}

/** Widens each chord to a touch target. Neighbors meet halfway, so the nearest chord is pressed. */
export function listTouchTargets(chords: PositionedChord[], columnWidth: number): TouchTarget[] {
  const textBounds = chords.flatMap(({ text, symbol, column }) => {
    const left = column * columnWidth;
    return symbol === null ? [] : { text, symbol, left, right: left + text.length * columnWidth };
  });

  return textBounds.map((bounds, index) => {
    const leftGap = bounds.left - (textBounds[index - 1]?.right ?? -Infinity);
    const rightGap = (textBounds[index + 1]?.left ?? Infinity) - bounds.right;
    return {
      ...bounds,
      left: Math.max(bounds.left - Math.min(leftGap / 2, MAX_EXTENSION), -PAGE_MARGIN),
      right: bounds.right + Math.min(rightGap / 2, MAX_EXTENSION),
    };
  });
}
