import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Carousel, type CarouselRef } from "react-native-reanimated-carousel";

import { ChordDiagram } from "@/components/ChordDiagram";
import { playSelectionHaptic, RoundButton, Text, useChangeAnnouncement } from "@/components/ui";
import type { Variation } from "@/lib/diagrams";
import { SPACING, TEXT_VARIANTS } from "@/themes";

const PAGE_ANIMATION = { type: "timing", duration: 220 } as const;
/** In points. Until a drag leaves this range sideways, it can still pull the bottom sheet down. */
const SWIPE_THRESHOLDS: [number, number] = [-10, 10];

interface VariationPagerProps {
  variations: Variation[];
  index: number;
  caption: string;
  size: { width: number; height: number };
  onIndexChange: (index: number) => void;
}

export function VariationPager({
  variations,
  index,
  caption,
  size,
  onIndexChange,
}: VariationPagerProps): ReactElement {
  const { t } = useTranslation("diagrams");
  const carouselRef = useRef<CarouselRef>(null);
  const [initialIndex] = useState(index);
  const total = variations.length;
  const counter = t("variationCounter", { number: index + 1, total });
  useChangeAnnouncement(`${counter}, ${caption}`);

  function changePage(step: 1 | -1): void {
    const newIndex = (index + step + total) % total;
    playSelectionHaptic();
    onIndexChange(newIndex);
    carouselRef.current?.scrollTo({ index: newIndex, animated: true });
  }

  return (
    <View>
      <Carousel
        ref={carouselRef}
        loop
        data={variations}
        defaultIndex={initialIndex}
        animation={PAGE_ANIMATION}
        style={size}
        onConfigurePanGesture={(gesture) => gesture.activeOffsetX(SWIPE_THRESHOLDS)}
        onSnapToItem={onIndexChange}
        renderItem={({ item, index: itemIndex }) => (
          <View aria-hidden={itemIndex !== index}>
            <ChordDiagram variation={item} detail="full" {...size} />
          </View>
        )}
      />
      <View style={styles.controls}>
        <RoundButton
          icon={ChevronLeft}
          accessibilityLabel={t("previousVariation")}
          onPress={() => changePage(-1)}
        />
        <View accessible style={styles.texts}>
          <Text variant="bodyStrong" align="center">
            {counter}
          </Text>
          <Text variant="caption" color="labelSecondary" align="center">
            {caption}
          </Text>
        </View>
        <RoundButton
          icon={ChevronRight}
          accessibilityLabel={t("nextVariation")}
          onPress={() => changePage(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    // Fits a two-line caption, so that paging does not resize the sheet.
    minHeight: TEXT_VARIANTS.bodyStrong.lineHeight + 2 * TEXT_VARIANTS.caption.lineHeight,
  },
  texts: { flex: 1 },
});
