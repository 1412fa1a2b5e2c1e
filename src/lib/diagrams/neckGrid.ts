/** The parts of a fretboard diagram that do not depend on the fingering. */
import { drawLabel, type Label, type Line } from "./drawing";
import type { NeckGeometry } from "./neckGeometry";
import type { FrettedVariation } from "./variations";

/** A string is drawn thicker by one line width for each such interval below the highest string. */
const SEMITONES_PER_LINE_WIDTH = 20;

export function drawStrings(neck: NeckGeometry, { tuning }: FrettedVariation): Line[] {
  const highestPitch = Math.max(...tuning);
  return tuning.map((pitch, stringIndex) => ({
    kind: "line",
    start: neck.getPoint({ wireIndex: 0, stringIndex }),
    end: neck.getPoint({ wireIndex: neck.fretCount, stringIndex }),
    stroke: "outline",
    strokeWidth: neck.metrics.lineWidth * (1 + (highestPitch - pitch) / SEMITONES_PER_LINE_WIDTH),
  }));
}

export function drawFretWires(neck: NeckGeometry, { tuning, voicing }: FrettedVariation): Line[] {
  return Array.from({ length: neck.fretCount + 1 }, (_, wireIndex) => {
    const isNut = wireIndex === 0 && voicing.baseFret === 1;
    return {
      kind: "line",
      start: neck.getPoint({ wireIndex, stringIndex: 0 }),
      end: neck.getPoint({ wireIndex, stringIndex: tuning.length - 1 }),
      stroke: isNut ? "labelPrimary" : "outline",
      strokeWidth: isNut ? neck.metrics.nutWidth : neck.metrics.lineWidth,
    };
  });
}

/** Numbers the first `labelCount` drawn frets. */
export function drawFretNumbers(neck: NeckGeometry, baseFret: number, labelCount: number): Label[] {
  const { fretLabelOffset, fretLabelSize } = neck.metrics;
  return Array.from({ length: labelCount }, (_, fretIndex) => {
    const center = neck.getPoint({
      wireIndex: fretIndex + 0.5,
      stringIndex: 0,
      bassOffset: fretLabelOffset,
    });
    // Away from the nut, the first number is the only sign of the hand's position.
    const isBold = fretIndex === 0 && baseFret > 1;
    const fill = isBold ? "labelPrimary" : "labelSecondary";
    return drawLabel(baseFret + fretIndex, center, { fontSize: fretLabelSize, isBold, fill });
  });
}
