import { useMemo, type ReactElement } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { clamp, useSharedValue } from "react-native-reanimated";

import { useSettings, useUpdateSettings } from "@/hooks/useSettings";
import { FONT_SIZE_RANGE } from "@/lib/limits";

const SCROLL_EVENT_INTERVAL_MS = 16;

/** A scroll view on which a pinch changes the sheet font size. */
export function PinchScrollView(props: ScrollViewProps): ReactElement {
  const { fontSize } = useSettings();
  const updateSettings = useUpdateSettings();
  const initialFontSize = useSharedValue(fontSize);

  const gesture = useMemo(() => {
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onStart(() => initialFontSize.set(fontSize))
      .onUpdate(({ scale }) => {
        const { min, max } = FONT_SIZE_RANGE;
        const scaledSize = clamp(Math.round(initialFontSize.get() * scale), min, max);
        if (scaledSize !== fontSize) {
          updateSettings({ fontSize: scaledSize });
        }
      });
    // Without the native gesture, a scroll begun by the first finger would cancel the pinch.
    return Gesture.Simultaneous(pinch, Gesture.Native());
  }, [fontSize, initialFontSize, updateSettings]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <ScrollView scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS} {...props} />
    </GestureDetector>
  );
}
