import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { GlassSurface, Icon, Slider, Touchable } from "@/components/ui";
import type { SongArrangement } from "@/hooks/useArrangement";
import type { UpdateSongPrefs } from "@/hooks/useSongPrefs";
import { SCROLL_SPEED_RANGE } from "@/lib/limits";
import {
  CONTROL_HEIGHTS,
  createStylesHook,
  MAX_BOTTOM_SHEET_WIDTH,
  RADII,
  SPACING,
} from "@/themes";

import { INLINE_CONTROLS_WIDTH } from "./controlMetrics";
import { TransposeControl } from "./TransposeControl";
import type { Autoscroll } from "./useAutoscroll";

interface ControlBarProps {
  arrangement: SongArrangement;
  scrollSpeed: number;
  autoscroll: Autoscroll;
  /** Sizes the bar for the title bar. Otherwise it fills its parent's width. */
  isInline: boolean;
  onChange: UpdateSongPrefs;
}

export function ControlBar({
  arrangement,
  scrollSpeed,
  autoscroll: { isScrolling, toggleScrolling },
  isInline,
  onChange,
}: ControlBarProps): ReactElement {
  const { t } = useTranslation("sheet");
  const styles = useStyles();

  return (
    <GlassSurface style={[styles.bar, isInline ? styles.inline : styles.floating]}>
      <TransposeControl
        offset={arrangement.options.offset}
        soundingKey={arrangement.soundingKey}
        onChange={onChange}
      />
      <Slider
        accessibilityLabel={t("autoscroll.speed")}
        range={SCROLL_SPEED_RANGE}
        value={scrollSpeed}
        onChange={(speed) => onChange({ scrollSpeed: speed })}
        style={styles.slider}
      />
      <Touchable
        accessibilityLabel={t(isScrolling ? "autoscroll.pause" : "autoscroll.start")}
        onPress={toggleScrolling}
        style={styles.playButton}
      >
        <Icon icon={isScrolling ? Pause : Play} color="labelInverse" isFilled />
      </Touchable>
    </GlassSurface>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { gap: SPACING.sm },
  floating: { width: "100%", maxWidth: MAX_BOTTOM_SHEET_WIDTH, padding: SPACING.sm },
  inline: { width: INLINE_CONTROLS_WIDTH, marginRight: SPACING.sm },
  slider: { flex: 1 },
  playButton: {
    alignItems: "center",
    justifyContent: "center",
    width: CONTROL_HEIGHTS.regular,
    height: CONTROL_HEIGHTS.regular,
    borderRadius: RADII.pill,
    backgroundColor: colors.labelPrimary,
  },
}));
