import { listStringNames, MUTED, OPEN, type Barre } from "@/lib/voicings";

import {
  drawFingerNumber,
  drawLabel,
  type DrawingOptions,
  type Label,
  type Line,
  type Paint,
  type Point,
  type Shape,
} from "./drawing";
import { computeNeckGeometry, type NeckGeometry } from "./neckGeometry";
import { drawFretNumbers, drawFretWires, drawStrings } from "./neckGrid";
import type { FrettedVariation } from "./variations";

const STRING_NAME_OFFSET = 43;
const NOTE_NAME_OFFSET = 17;
const STRING_NAME_STYLE = { fontSize: 12, isBold: false, fill: "labelSecondary" } as const;
const NOTE_NAME_FONT_SIZE = 13;
/** A cross looks as large as the open string's ring at this fraction of its radius. */
const CROSS_SIZE_PER_RADIUS = 0.85;

function getNotePaint(variation: FrettedVariation, stringIndex: number): Paint {
  return variation.stringNotes[stringIndex]?.isRoot ? "accent" : "labelPrimary";
}

function getFretCenter(
  neck: NeckGeometry,
  { voicing }: FrettedVariation,
  fret: number,
  stringIndex: number,
): Point {
  return neck.getPoint({ wireIndex: fret - voicing.baseFret + 0.5, stringIndex });
}

function getMarkCenter(neck: NeckGeometry, stringIndex: number): Point {
  return neck.getPoint({ wireIndex: 0, stringIndex, bodyOffset: -neck.metrics.markOffset });
}

function drawMutedMark(neck: NeckGeometry, stringIndex: number): Line[] {
  const { x, y } = getMarkCenter(neck, stringIndex);
  const size = neck.metrics.markRadius * CROSS_SIZE_PER_RADIUS;
  return [size, -size].map((rise) => ({
    kind: "line",
    start: { x: x - size, y: y - rise },
    end: { x: x + size, y: y + rise },
    stroke: "labelSecondary",
    strokeWidth: neck.metrics.markWidth,
  }));
}

function drawBarre(neck: NeckGeometry, variation: FrettedVariation, barre: Barre): Line {
  return {
    kind: "line",
    start: getFretCenter(neck, variation, barre.fret, barre.firstStringIndex),
    end: getFretCenter(neck, variation, barre.fret, barre.lastStringIndex),
    stroke: "labelPrimary",
    strokeWidth: 2 * neck.dotRadius,
  };
}

/** The cross, ring or numbered dot of one string. */
function drawStringMark(
  neck: NeckGeometry,
  variation: FrettedVariation,
  fret: number,
  stringIndex: number,
): Shape[] {
  const paint = getNotePaint(variation, stringIndex);
  if (fret === MUTED) {
    return drawMutedMark(neck, stringIndex);
  }
  if (fret === OPEN) {
    const { markRadius: radius, markWidth: strokeWidth } = neck.metrics;
    return [
      { kind: "circle", ...getMarkCenter(neck, stringIndex), radius, stroke: paint, strokeWidth },
    ];
  }

  const center = getFretCenter(neck, variation, fret, stringIndex);
  const dot: Shape = { kind: "circle", ...center, radius: neck.dotRadius, fill: paint };
  const finger = variation.voicing.fingers[stringIndex] ?? 0;
  // A barre is numbered once, on its first string.
  const continuesBarre = variation.voicing.barres.some(
    (barre) => barre.finger === finger && stringIndex > barre.firstStringIndex,
  );
  return continuesBarre
    ? [dot]
    : [dot, ...drawFingerNumber(finger, center, neck.dotRadius, "labelInverse")];
}

function drawStringNames(neck: NeckGeometry, { tuning }: FrettedVariation): Label[] {
  return listStringNames(tuning).map((name, stringIndex) => {
    const center = neck.getPoint({ wireIndex: 0, stringIndex, bodyOffset: -STRING_NAME_OFFSET });
    return drawLabel(name, center, STRING_NAME_STYLE);
  });
}

function drawNoteNames(neck: NeckGeometry, variation: FrettedVariation): Label[] {
  return variation.stringNotes.flatMap((stringNote, stringIndex) => {
    const center = neck.getPoint({
      wireIndex: neck.fretCount,
      stringIndex,
      bodyOffset: NOTE_NAME_OFFSET,
    });
    const style = {
      fontSize: NOTE_NAME_FONT_SIZE,
      isBold: true,
      fill: getNotePaint(variation, stringIndex),
    };
    return stringNote ? [drawLabel(stringNote.note, center, style)] : [];
  });
}

function drawLabels(
  neck: NeckGeometry,
  variation: FrettedVariation,
  options: DrawingOptions,
): Label[] {
  const { baseFret } = variation.voicing;
  if (options.detail === "compact") {
    return baseFret > 1 ? drawFretNumbers(neck, baseFret, 1) : [];
  }
  return [
    ...drawFretNumbers(neck, baseFret, neck.fretCount),
    ...drawStringNames(neck, variation),
    ...drawNoteNames(neck, variation),
  ];
}

export function drawFretboard(variation: FrettedVariation, options: DrawingOptions): Shape[] {
  const { frets, baseFret, barres } = variation.voicing;
  const usedFretCount = Math.max(...frets) - baseFret + 1;
  const neck = computeNeckGeometry(options, frets.length, usedFretCount);
  return [
    ...drawStrings(neck, variation),
    ...drawFretWires(neck, variation),
    ...barres.map((barre) => drawBarre(neck, variation, barre)),
    ...frets.flatMap((fret, stringIndex) => drawStringMark(neck, variation, fret, stringIndex)),
    ...drawLabels(neck, variation, options),
  ];
}
