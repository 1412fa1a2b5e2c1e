import { getVariation, GUITAR, PIANO, UKULELE } from "@testing/variations";

import { drawVariation } from "../drawVariation";

const OPTIONS = {
  width: 360,
  height: 240,
  detail: "full",
  orientation: "sideways",
  isLeftHanded: false,
};
const SMALL_F = getVariation("F", GUITAR, {
  frets: [-1, -1, 3, 2, 1, 1],
  fingers: [0, 0, 3, 2, 1, 1],
});

function drawShapes(variation, kind, options = {}) {
  return drawVariation(variation, { ...OPTIONS, ...options }).filter(
    (shape) => shape.kind === kind,
  );
}

function listTexts(labels, compareLabels) {
  return labels
    .toSorted(compareLabels)
    .map((label) => label.text)
    .join(" ");
}

function drawStringNames(variation, options) {
  return drawShapes(variation, "label", options).filter(
    (label) => /[A-G]/.test(label.text) && !label.isBold,
  );
}

function drawNoteNames(variation) {
  return drawShapes(variation, "label").filter((label) => /[A-G]/.test(label.text) && label.isBold);
}

function drawInkLines(variation) {
  return drawShapes(variation, "line").filter((line) => line.stroke === "labelPrimary");
}

function listPoints(variation, options) {
  const shapes = drawVariation(variation, { ...OPTIONS, ...options });
  return shapes.flatMap((shape) => (shape.kind === "line" ? [shape.start, shape.end] : [shape]));
}

const compareByX = (first, second) => first.x - second.x;
const compareByY = (first, second) => first.y - second.y;

describe("a fretboard", () => {
  test("drawn sideways has its first string on top", () => {
    expect(listTexts(drawStringNames(getVariation("C", UKULELE)), compareByY)).toBe("A E C G");
  });

  test("drawn upright has its first string on the right", () => {
    const names = drawStringNames(getVariation("C", UKULELE), { orientation: "upright" });

    expect(listTexts(names, compareByX)).toBe("G C E A");
  });

  test("names the note of each sounding string", () => {
    expect(listTexts(drawNoteNames(getVariation("D")), compareByY)).toBe("F# D A D");
  });

  test("marks only its roots in the accent color", () => {
    const accentLabels = drawNoteNames(getVariation("C")).filter(
      (label) => label.fill === "accent",
    );

    expect(listTexts(accentLabels, compareByY)).toBe("C C");
  });

  test("has a nut but no barre for open B7", () => {
    expect(drawInkLines(getVariation("B7")).map((line) => line.strokeWidth)).toEqual([6]);
  });

  test("has a barre but no nut for Ebm at fret 6", () => {
    const variation = getVariation("Ebm", GUITAR, {
      frets: [-1, 6, 8, 8, 7, 6],
      fingers: [0, 1, 3, 4, 2, 1],
    });

    expect(drawInkLines(variation).map((line) => line.strokeWidth)).toEqual([28]);
  });

  test("numbers a barre once", () => {
    const fingerLabels = drawShapes(SMALL_F, "label").filter(
      (label) => label.fill === "labelInverse",
    );

    expect(listTexts(fingerLabels, compareByX)).toBe("1 2 3");
  });

  test("in a small size numbers only its first fret", () => {
    const labels = drawShapes(getVariation("Cm"), "label", {
      detail: "compact",
      width: 76,
      height: 70,
    });

    expect(listTexts(labels, compareByX)).toBe("3");
  });

  test.each(["sideways", "upright"])(
    "drawn %s is mirrored for the left hand, with the same texts",
    (orientation) => {
      const rightHandedPoints = listPoints(SMALL_F, { orientation });

      expect(listPoints(SMALL_F, { orientation, isLeftHanded: true })).toEqual(
        expect.arrayContaining(
          rightHandedPoints.map((point) => ({ ...point, x: expect.closeTo(360 - point.x) })),
        ),
      );
    },
  );
});

describe("a keyboard", () => {
  test("is never mirrored", () => {
    const variation = getVariation("D", PIANO);

    expect(listPoints(variation, { isLeftHanded: true })).toEqual(listPoints(variation));
  });

  test("has the slash note leftmost", () => {
    expect(listTexts(drawNoteNames(getVariation("D/F#", PIANO)), compareByX)).toMatch(/^F# /);
  });

  test("has black keys 58% as wide as its white keys", () => {
    const keys = drawShapes(getVariation("C", PIANO), "rectangle");

    expect(keys.at(-1).width / keys[0].width).toBeCloseTo(0.58);
  });

  test("highlights one key for each note", () => {
    const pressedKeys = drawShapes(getVariation("D7", PIANO), "rectangle").filter((key) =>
      key.fill.endsWith("Pressed"),
    );

    expect(pressedKeys).toHaveLength(4);
  });
});
