import type { DrawingOptions, Paint, Shape } from "./drawing";
import { drawVariation } from "./drawVariation";
import type { Variation } from "./variations";

export type Palette = Record<Paint, string>;

/** An absent paint is SVG's "none". */
export function getPaintColor(palette: Palette, paint: Paint | undefined): string {
  return paint ? palette[paint] : "none";
}

function formatElement(
  name: string,
  attributes: Record<string, string | number>,
  content = "",
): string {
  const formattedAttributes = Object.entries(attributes).map(([key, value]) => `${key}="${value}"`);
  return `<${name} ${formattedAttributes.join(" ")}>${content}</${name}>`;
}

function formatShape(shape: Shape, palette: Palette): string {
  switch (shape.kind) {
    case "line":
      return formatElement("line", {
        x1: shape.start.x,
        y1: shape.start.y,
        x2: shape.end.x,
        y2: shape.end.y,
        stroke: palette[shape.stroke],
        "stroke-width": shape.strokeWidth,
        "stroke-linecap": "round",
      });
    case "circle":
      return formatElement("circle", {
        cx: shape.x,
        cy: shape.y,
        r: shape.radius,
        fill: getPaintColor(palette, shape.fill),
        stroke: getPaintColor(palette, shape.stroke),
        "stroke-width": shape.strokeWidth ?? 0,
      });
    case "rectangle":
      return formatElement("rect", {
        x: shape.x,
        y: shape.y,
        width: shape.width,
        height: shape.height,
        rx: shape.cornerRadius,
        fill: palette[shape.fill],
        stroke: palette[shape.stroke],
      });
    case "label":
      return formatElement(
        "text",
        {
          x: shape.x,
          y: shape.y,
          fill: palette[shape.fill],
          "font-size": shape.fontSize,
          "font-weight": shape.isBold ? "bold" : "normal",
          "text-anchor": "middle",
        },
        shape.text,
      );
  }
}

/** An `<svg>` element for HTML. Its labels are note names and digits, never the user's text. */
export function formatVariationSvg(
  variation: Variation,
  options: DrawingOptions,
  palette: Palette,
): string {
  const { width, height } = options;
  const elements = drawVariation(variation, options).map((shape) => formatShape(shape, palette));
  return formatElement(
    "svg",
    { width, height, viewBox: `0 0 ${width} ${height}` },
    elements.join(""),
  );
}
