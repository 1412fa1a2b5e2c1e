import type { DrawingOptions, Point } from "./drawing";

/** Distances in points. A margin is between the grid and the edge of the diagram. */
const NECK_METRICS = {
  full: {
    minFretCount: 5,
    nutMargin: 54,
    bodyMargin: 30,
    trebleMargin: 16,
    bassMargin: 36,
    maxDotRadius: 14,
    nutWidth: 6,
    lineWidth: 1.2,
    markOffset: 18,
    markRadius: 6,
    markWidth: 2,
    fretLabelOffset: 27,
    fretLabelSize: 12,
  },
  compact: {
    minFretCount: 4,
    nutMargin: 12,
    bodyMargin: 2,
    trebleMargin: 7,
    bassMargin: 20,
    maxDotRadius: 6.5,
    nutWidth: 2.5,
    lineWidth: 0.8,
    markOffset: 7.5,
    markRadius: 2.5,
    markWidth: 1.1,
    fretLabelOffset: 13,
    fretLabelSize: 10,
  },
};

/** The grid is at most this wide across the strings, as a fraction of its length. */
const MAX_NECK_ASPECT_RATIO = 0.85;
/** As a fraction of the smaller of the string and fret spacings, so that dots never touch. */
const DOT_RADIUS_PER_SPACING = 0.45;

/** A point on the neck, the same for every hand and orientation. */
interface NeckPosition {
  /** 0 is the nut or first drawn fret wire, and 0.5 the middle of the first drawn fret. */
  wireIndex: number;
  stringIndex: number;
  /** Points along the neck, towards the body. */
  bodyOffset?: number;
  /** Points across the neck, towards string index 0. */
  bassOffset?: number;
}

export interface NeckGeometry {
  metrics: (typeof NECK_METRICS)["full"];
  fretCount: number;
  dotRadius: number;
  getPoint: (position: NeckPosition) => Point;
}

/** The one mapping from the neck to a diagram of any size, hand and orientation. */
export function computeNeckGeometry(
  options: DrawingOptions,
  stringCount: number,
  usedFretCount: number,
): NeckGeometry {
  const metrics = NECK_METRICS[options.detail];
  const fretCount = Math.max(metrics.minFretCount, usedFretCount);
  const isSideways = options.orientation === "sideways";
  const { width, height } = options;

  const neckLength = (isSideways ? width : height) - metrics.nutMargin - metrics.bodyMargin;
  const availableWidth = (isSideways ? height : width) - metrics.trebleMargin - metrics.bassMargin;
  const neckWidth = Math.min(availableWidth, neckLength * MAX_NECK_ASPECT_RATIO);
  // Spare width first evens out the two margins, and so centers the grid.
  const spareWidth = availableWidth - neckWidth;
  const evenMargin = (spareWidth + metrics.trebleMargin + metrics.bassMargin) / 2;
  const trebleEdge = Math.min(evenMargin, metrics.trebleMargin + spareWidth);

  const fretSpacing = neckLength / fretCount;
  const stringSpacing = neckWidth / (stringCount - 1);
  const fittingDotRadius = Math.min(fretSpacing, stringSpacing) * DOT_RADIUS_PER_SPACING;

  function getPoint({
    wireIndex,
    stringIndex,
    bodyOffset = 0,
    bassOffset = 0,
  }: NeckPosition): Point {
    const sidewaysPoint = {
      x: metrics.nutMargin + wireIndex * fretSpacing + bodyOffset,
      y: trebleEdge + neckWidth - stringIndex * stringSpacing + bassOffset,
    };
    // An upright diagram is the sideways one rotated 90 degrees clockwise.
    const { x, y } = isSideways
      ? sidewaysPoint
      : { x: width - sidewaysPoint.y, y: sidewaysPoint.x };
    return { x: options.isLeftHanded ? width - x : x, y };
  }

  return {
    metrics,
    fretCount,
    dotRadius: Math.min(fittingDotRadius, metrics.maxDotRadius),
    getPoint,
  };
}
