/** A diagram as plain shapes, which the screen and the print HTML both render. Units are points. */

export const NECK_ORIENTATIONS = ["sideways", "upright"] as const;

type NeckOrientation = (typeof NECK_ORIENTATIONS)[number];

export interface DrawingOptions {
  width: number;
  height: number;
  /** A compact diagram has no note names, and numbers only its first fret. */
  detail: "full" | "compact";
  orientation: NeckOrientation;
  isLeftHanded: boolean;
}

/** The name of a theme color. */
export type Paint =
  | "labelPrimary"
  | "labelSecondary"
  | "labelInverse"
  | "outline"
  | "accent"
  | "whiteKey"
  | "whiteKeyPressed"
  | "blackKey"
  | "blackKeyPressed"
  | "keyRoot";

export interface Point {
  x: number;
  y: number;
}

/** Its ends are round. */
export interface Line {
  kind: "line";
  start: Point;
  end: Point;
  stroke: Paint;
  strokeWidth: number;
}

export interface Circle extends Point {
  kind: "circle";
  radius: number;
  fill?: Paint;
  stroke?: Paint;
  strokeWidth?: number;
}

/** `x` and `y` are its top left corner. */
export interface Rectangle extends Point {
  kind: "rectangle";
  width: number;
  height: number;
  cornerRadius: number;
  fill: Paint;
  stroke: Paint;
}

/** Centered on `x`, with its baseline at `y`. */
export interface Label extends Point {
  kind: "label";
  text: string;
  fontSize: number;
  isBold: boolean;
  fill: Paint;
}

export type Shape = Line | Circle | Rectangle | Label;

/** Half the height of a capital letter or digit, as a fraction of the font size. */
const HALF_CAP_HEIGHT_EM = 0.36;

/** Centers by arithmetic, because SVG renderers disagree on baseline alignment. */
export function drawLabel(
  text: string | number,
  center: Point,
  style: Pick<Label, "fontSize" | "isBold" | "fill">,
): Label {
  const baseline = center.y + style.fontSize * HALF_CAP_HEIGHT_EM;
  return { kind: "label", text: String(text), x: center.x, y: baseline, ...style };
}

/** A smaller dot cannot hold a legible digit. */
const MIN_NUMBERED_DOT_RADIUS = 5.5;
const FINGER_FONT_SIZE_PER_RADIUS = 1.4;
const MAX_FINGER_FONT_SIZE = 15;

export function drawFingerNumber(
  finger: number,
  center: Point,
  dotRadius: number,
  fill: Paint,
): Label[] {
  if (finger === 0 || dotRadius < MIN_NUMBERED_DOT_RADIUS) {
    return [];
  }
  const fontSize = Math.min(dotRadius * FINGER_FONT_SIZE_PER_RADIUS, MAX_FINGER_FONT_SIZE);
  return [drawLabel(finger, center, { fontSize, fill, isBold: true })];
}
