/** The steps of autoscroll. Offsets are in points. */

const POINTS_PER_SECOND_PER_SPEED = 8;
const MS_PER_SECOND = 1000;
/** Covers the scroll view's rounding of an offset to whole pixels. */
const OFFSET_TOLERANCE = 4;
/** A scroll view stops short of a fractional `maxOffset`. */
const END_TOLERANCE = 1;

interface ScrollViewState {
  offset: number;
  maxOffset: number;
}

export interface ScrollProgress {
  /** Unrounded, because a slow speed moves less than a pixel in a frame. */
  targetOffset: number;
  /** What the scroll view last reported. It may trail `targetOffset` by several frames. */
  reportedOffset: number;
}

/** Starts from the current offset, or from the top if the sheet is at its end. */
export function startScroll({ offset, maxOffset }: ScrollViewState): ScrollProgress {
  const isAtEnd = maxOffset - offset <= END_TOLERANCE;
  return { targetOffset: isAtEnd ? 0 : offset, reportedOffset: offset };
}

/** Autoscroll only produces offsets between the last reported one and its target. */
function isManualScroll({ targetOffset, reportedOffset }: ScrollProgress, offset: number): boolean {
  "worklet";
  return (
    offset < Math.min(targetOffset, reportedOffset) - OFFSET_TOLERANCE ||
    offset > Math.max(targetOffset, reportedOffset) + OFFSET_TOLERANCE
  );
}

/** Returns null once the end is reached, or when the user has scrolled. */
export function advanceScroll(
  progress: ScrollProgress,
  { offset, maxOffset }: ScrollViewState,
  speed: number,
  elapsedMs: number,
): ScrollProgress | null {
  "worklet";
  if (progress.targetOffset >= maxOffset || isManualScroll(progress, offset)) {
    return null;
  }
  const distance = (POINTS_PER_SECOND_PER_SPEED * speed * elapsedMs) / MS_PER_SECOND;
  return {
    targetOffset: Math.min(progress.targetOffset + distance, maxOffset),
    reportedOffset: offset,
  };
}
