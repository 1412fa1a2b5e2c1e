import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg from "react-native-svg";

import { useSettings } from "@/hooks/useSettings";
import { drawVariation, type DrawingOptions, type Variation } from "@/lib/diagrams";

import { describeVariation } from "./chordTexts";
import { DiagramShape } from "./DiagramShape";

interface ChordDiagramProps extends Pick<DrawingOptions, "width" | "height" | "detail"> {
  variation: Variation;
}

/** Every diagram on screen is drawn here, so all follow the player's hand and neck orientation. */
export const ChordDiagram = memo(function ChordDiagram({
  variation,
  width,
  height,
  detail,
}: ChordDiagramProps): ReactElement {
  const { t } = useTranslation("diagrams");
  const { leftHanded, neckOrientation } = useSettings();
  const options = { width, height, detail, orientation: neckOrientation, isLeftHanded: leftHanded };
  const handLabels =
    detail === "full" ? { left: t("hands.left"), right: t("hands.right") } : undefined;

  return (
    <View accessible role="img" accessibilityLabel={describeVariation(variation)}>
      <Svg width={width} height={height}>
        {drawVariation(variation, options, handLabels).map((shape, index) => (
          <DiagramShape key={index} shape={shape} />
        ))}
      </Svg>
    </View>
  );
});
