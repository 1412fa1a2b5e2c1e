import type { Hand } from "@/lib/voicings";

import {
  drawFingerNumber,
  drawLabel,
  type DrawingOptions,
  type Label,
  type Rectangle,
  type Shape,
} from "./drawing";
import {
  computeKeyboardGeometry,
  type KeyboardGeometry,
  type KeyGeometry,
} from "./keyboardGeometry";
import type { PianoVariation, PressedKey } from "./variations";

/** Above a full diagram are the hands' brackets, and below it up to two rows of note names. */
const MARGINS = {
  full: { top: 20, bottom: 32, side: 1 },
  compact: { top: 6, bottom: 14, side: 1 },
};

const KEY_PAINTS = {
  white: { fill: "whiteKey", pressedFill: "whiteKeyPressed", stroke: "outline" },
  black: { fill: "blackKey", pressedFill: "blackKeyPressed", stroke: "blackKey" },
} as const;

/** As fractions of a white key's width. */
const CORNER_RADIUS_PER_WIDTH = 0.12;
const DOT_RADIUS_PER_WIDTH = 0.4;

const MAX_DOT_RADIUS = 11;
/** From a key's front edge to its dot's center, in dot radii. */
const DOT_INSET_PER_RADIUS = 1.7;

const NOTE_NAME = { fontSize: 13, characterWidth: 10, firstRowOffset: 12, secondRowOffset: 25 };
const HAND_BRACKET = { fontSize: 11, lineOffset: 4, labelOffset: 13, strokeWidth: 1.5 };

type PositionedKey = PressedKey & KeyGeometry;

function drawKey(keyboard: KeyboardGeometry, key: KeyGeometry, isPressed: boolean): Rectangle {
  const paints = KEY_PAINTS[key.isBlack ? "black" : "white"];
  return {
    kind: "rectangle",
    x: key.x - key.width / 2,
    y: key.y,
    width: key.width,
    height: key.height,
    cornerRadius: keyboard.whiteKeyWidth * CORNER_RADIUS_PER_WIDTH,
    fill: isPressed ? paints.pressedFill : paints.fill,
    stroke: paints.stroke,
  };
}

function drawFingerDot(keyboard: KeyboardGeometry, key: PositionedKey): Shape[] {
  const radius = Math.min(keyboard.whiteKeyWidth * DOT_RADIUS_PER_WIDTH, MAX_DOT_RADIUS);
  const center = { x: key.x, y: key.y + key.height - radius * DOT_INSET_PER_RADIUS };
  return [
    { kind: "circle", ...center, radius, fill: key.isRoot ? "keyRoot" : "blackKey" },
    ...drawFingerNumber(key.finger, center, radius, "whiteKey"),
  ];
}

/** A name that would overlap the one before it goes on a second row. */
function drawNoteNames(keyboard: KeyboardGeometry, keys: PositionedKey[]): Label[] {
  let firstRowEnd = -Infinity;
  return keys.map(({ note, x, isRoot }) => {
    const halfWidth = (note.length * NOTE_NAME.characterWidth) / 2;
    const fitsFirstRow = x - halfWidth >= firstRowEnd;
    if (fitsFirstRow) {
      firstRowEnd = x + halfWidth;
    }
    const y =
      keyboard.bottom + (fitsFirstRow ? NOTE_NAME.firstRowOffset : NOTE_NAME.secondRowOffset);
    return drawLabel(
      note,
      { x, y },
      { fontSize: NOTE_NAME.fontSize, isBold: true, fill: isRoot ? "accent" : "labelPrimary" },
    );
  });
}

function drawHandBracket(
  keyboard: KeyboardGeometry,
  keys: PositionedKey[],
  handLabel: string,
): Shape[] {
  const { fontSize, lineOffset, labelOffset, strokeWidth } = HAND_BRACKET;
  const left = Math.min(...keys.map((key) => key.x - key.width / 2));
  const right = Math.max(...keys.map((key) => key.x + key.width / 2));
  const y = keyboard.top - lineOffset;
  const labelCenter = { x: (left + right) / 2, y: keyboard.top - labelOffset };
  return [
    {
      kind: "line",
      start: { x: left, y },
      end: { x: right, y },
      stroke: "labelSecondary",
      strokeWidth,
    },
    drawLabel(handLabel, labelCenter, { fontSize, isBold: false, fill: "labelSecondary" }),
  ];
}

function drawHandBrackets(
  keyboard: KeyboardGeometry,
  keys: PositionedKey[],
  handLabels: Record<Hand, string>,
): Shape[] {
  const hands = [...new Set(keys.map((key) => key.hand))];
  return hands.flatMap((hand) =>
    drawHandBracket(
      keyboard,
      keys.filter((key) => key.hand === hand),
      handLabels[hand],
    ),
  );
}

/** The same for either hand and orientation. With `handLabels` it marks the keys of each hand. */
export function drawKeyboard(
  { voicing, pressedKeys }: PianoVariation,
  options: DrawingOptions,
  handLabels?: Record<Hand, string>,
): Shape[] {
  const { top, bottom, side } = MARGINS[options.detail];
  const area = {
    x: side,
    y: top,
    width: options.width - 2 * side,
    height: options.height - top - bottom,
  };
  const keyboard = computeKeyboardGeometry(voicing.keys, area);

  const whiteKeys = keyboard.keys.filter((key) => !key.isBlack);
  const blackKeys = keyboard.keys.filter((key) => key.isBlack);
  const positionedKeys = keyboard.keys.flatMap((key) => {
    const pressedKey = pressedKeys.find(({ midiNote }) => midiNote === key.midiNote);
    return pressedKey ? [{ ...key, ...pressedKey }] : [];
  });

  return [
    ...[...whiteKeys, ...blackKeys].map((key) =>
      drawKey(keyboard, key, voicing.keys.includes(key.midiNote)),
    ),
    ...positionedKeys.flatMap((key) => drawFingerDot(keyboard, key)),
    ...(options.detail === "full" ? drawNoteNames(keyboard, positionedKeys) : []),
    ...(handLabels ? drawHandBrackets(keyboard, positionedKeys, handLabels) : []),
  ];
}
