import { useIsFocused } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import AudioLines from "lucide-react-native/icons/audio-lines";
import Ear from "lucide-react-native/icons/ear";
import Info from "lucide-react-native/icons/info";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useToastClearance } from "@/components/ui";
import type { SongArrangement } from "@/hooks/useArrangement";
import { toPitchClass } from "@/lib/chords";
import { SPACING, useTheme } from "@/themes";

import { CONTROLS_CLEARANCE } from "./controlMetrics";
import { StatusPill } from "./StatusPill";
import type { AutoStopStatus } from "./useSilenceDetection";

/** The fade is opaque from this fraction of its height. */
const FADE_END = 0.7;

/** Whether the transposition and the capo leave the chords in another key than the tab's frets. */
function hasUntransposedTabs({ writtenSheet, options, capo }: SongArrangement): boolean {
  const shapeOffset = options.offset + writtenSheet.metadata.capo - capo;
  return writtenSheet.hasTabs && toPitchClass(shapeOffset) !== 0;
}

interface SheetFooterProps {
  arrangement: SongArrangement;
  autoStopStatus: AutoStopStatus;
  children: ReactNode;
}

/** Floats over the bottom of the sheet, with the statuses that must stay visible as it scrolls. */
export function SheetFooter({
  arrangement,
  autoStopStatus,
  children,
}: SheetFooterProps): ReactElement {
  const { t } = useTranslation("sheet");
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  useToastClearance(useIsFocused() ? CONTROLS_CLEARANCE : 0);

  return (
    <View style={styles.footer}>
      <View style={styles.statuses}>
        {hasUntransposedTabs(arrangement) && (
          <StatusPill icon={Info} label={t("transpose.tabNotice")} />
        )}
        {autoStopStatus === "listening" && (
          <StatusPill isPositive icon={AudioLines} label={t("autoStop.listening")} />
        )}
        {autoStopStatus === "silent" && <StatusPill icon={Ear} label={t("autoStop.paused")} />}
      </View>
      <View style={[styles.controls, { paddingBottom: bottom + SPACING.sm }]}>
        <LinearGradient
          colors={[colors.backgroundTransparent, colors.background]}
          locations={[0, FADE_END]}
          style={[StyleSheet.absoluteFill, styles.fade]}
        />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "box-none" },
  statuses: { zIndex: 1, gap: SPACING.xs, paddingHorizontal: SPACING.md, pointerEvents: "none" },
  controls: { alignItems: "center", padding: SPACING.sm, pointerEvents: "box-none" },
  fade: { top: -SPACING.lg, pointerEvents: "none" },
});
