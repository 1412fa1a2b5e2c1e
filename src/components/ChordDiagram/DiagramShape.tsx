import type { ReactElement } from "react";
import { Circle, Line, Rect, Text } from "react-native-svg";

import { getPaintColor, type Shape } from "@/lib/diagrams";
import { FONTS, useTheme } from "@/themes";

export function DiagramShape({ shape }: { shape: Shape }): ReactElement {
  const { colors } = useTheme();

  switch (shape.kind) {
    case "line":
      return (
        <Line
          x1={shape.start.x}
          y1={shape.start.y}
          x2={shape.end.x}
          y2={shape.end.y}
          stroke={colors[shape.stroke]}
          strokeWidth={shape.strokeWidth}
          strokeLinecap="round"
        />
      );
    case "circle":
      return (
        <Circle
          cx={shape.x}
          cy={shape.y}
          r={shape.radius}
          fill={getPaintColor(colors, shape.fill)}
          stroke={getPaintColor(colors, shape.stroke)}
          strokeWidth={shape.strokeWidth}
        />
      );
    case "rectangle":
      return (
        <Rect
          x={shape.x}
          y={shape.y}
          width={shape.width}
          height={shape.height}
          rx={shape.cornerRadius}
          fill={colors[shape.fill]}
          stroke={colors[shape.stroke]}
        />
      );
    case "label":
      return (
        <Text
          x={shape.x}
          y={shape.y}
          fill={colors[shape.fill]}
          fontFamily={shape.isBold ? FONTS.bold : FONTS.medium}
          fontSize={shape.fontSize}
          textAnchor="middle"
        >
          {shape.text}
        </Text>
      );
  }
}
