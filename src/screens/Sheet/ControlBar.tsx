import { LinearGradient } from "expo-linear-gradient";
import AudioLines from "lucide-react-native/icons/audio-lines";
import Ear from "lucide-react-native/icons/ear";
import Info from "lucide-react-native/icons/info";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GlassSurface, Icon, Slider, Touchable } from "@/components/ui";
import type { SongArrangement } from "@/hooks/useArrangement";
import type { UpdateSongPrefs } from "@/hooks/useSongPrefs";
import { toPitchClass } from "@/lib/chords";
import { SCROLL_SPEED_RANGE } from "@/lib/limits";
import {
  CONTROL_HEIGHTS,
  createStylesHook,
  MAX_BOTTOM_SHEET_WIDTH,
  RADII,
  SPACING,
  useTheme,
} from "@/themes";

import { StatusPill } from "./StatusPill";
import { TransposeControl } from "./TransposeControl";
import type { Autoscroll } from "./useAutoscroll";

/** The fade is opaque from this fraction of its height. */
const FADE_END = 0.7;

/** Whether the transposition and the capo leave the chords in another key than the tab's frets. */
function hasUntransposedTabs({ writtenSheet, options, capo }: SongArrangement): boolean {
  const shapeOffset = options.offset + writtenSheet.metadata.capo - capo;
  return writtenSheet.hasTabs && toPitchClass(shapeOffset) !== 0;
}

interface ControlBarProps {
  arrangement: SongArrangement;
  scrollSpeed: number;
  autoscroll: Autoscroll;
  onChange: UpdateSongPrefs;
}

/** Floats over the bottom of the sheet, with the statuses that must stay visible as it scrolls. */
export function ControlBar({
  arrangement,
  scrollSpeed,
  autoscroll: { isScrolling, autoStopStatus, toggleScrolling },
  onChange,
}: ControlBarProps): ReactElement {
  const { t } = useTranslation("sheet");
  const styles = useStyles();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();

  return (
    <View style={styles.overlay}>
      <View style={[styles.centered, styles.statuses]}>
        {hasUntransposedTabs(arrangement) && (
          <StatusPill icon={Info} label={t("transpose.tabNotice")} />
        )}
        {autoStopStatus === "listening" && (
          <StatusPill isPositive icon={AudioLines} label={t("autoStop.listening")} />
        )}
        {autoStopStatus === "silent" && <StatusPill icon={Ear} label={t("autoStop.paused")} />}
      </View>
      <View style={[styles.footer, { paddingBottom: bottom + SPACING.sm }]}>
        <LinearGradient
          colors={[colors.backgroundTransparent, colors.background]}
          locations={[0, FADE_END]}
          style={[StyleSheet.absoluteFill, styles.fade]}
        />
        <GlassSurface style={[styles.centered, styles.bar]}>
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
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "box-none" },
  centered: { alignSelf: "center", width: "100%", maxWidth: MAX_BOTTOM_SHEET_WIDTH },
  statuses: { zIndex: 1, gap: SPACING.xs, paddingHorizontal: SPACING.md, pointerEvents: "none" },
  footer: { padding: SPACING.sm, pointerEvents: "box-none" },
  fade: { top: -SPACING.lg, pointerEvents: "none" },
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    height: CONTROL_HEIGHTS.large + SPACING.md,
  },
  slider: { flex: 1 },
  playButton: {
    alignItems: "center",
    justifyContent: "center",
    width: CONTROL_HEIGHTS.large,
    height: CONTROL_HEIGHTS.large,
    borderRadius: RADII.pill,
    backgroundColor: colors.labelPrimary,
  },
}));
