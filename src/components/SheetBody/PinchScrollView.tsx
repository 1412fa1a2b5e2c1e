import { useMemo, type ComponentPropsWithRef, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { clamp, useSharedValue } from "react-native-reanimated";

import { useSettings, useUpdateSettings } from "@/hooks/useSettings";
import { FONT_SIZE_RANGE } from "@/lib/limits";

const SCROLL_EVENT_INTERVAL_MS = 16;

/** A scroll view on which a pinch changes the sheet font size. */
export function PinchScrollView(props: ComponentPropsWithRef<typeof ScrollView>): ReactElement {
  const { fontSize } = useSettings();
  const updateSettings = useUpdateSettings();
  const initialFontSize = useSharedValue(fontSize);

  // By default Android cancels a scroll whose finger leaves the view.
  const scrollGesture = useMemo(() => Gesture.Native().shouldCancelWhenOutside(false), []);
  const pinchGesture = useMemo(
    () =>
      Gesture.Pinch()
        .runOnJS(true)
        // Otherwise a scroll begun by the first finger would cancel the pinch.
        .simultaneousWithExternalGesture(scrollGesture)
        .onStart(() => initialFontSize.set(fontSize))
        .onUpdate(({ scale }) => {
          const { min, max } = FONT_SIZE_RANGE;
          const scaledSize = clamp(Math.round(initialFontSize.get() * scale), min, max);
          if (scaledSize !== fontSize) {
            updateSettings({ fontSize: scaledSize });
          }
        }),
    [scrollGesture, fontSize, initialFontSize, updateSettings],
  );

  return (
    <GestureDetector gesture={pinchGesture} touchAction="pan-y">
      <View style={styles.container}>
        <GestureDetector gesture={scrollGesture}>
          <ScrollView scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS} {...props} />
        </GestureDetector>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
