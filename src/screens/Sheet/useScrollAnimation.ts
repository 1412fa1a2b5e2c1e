import { useCallback, useEffect } from "react";
import {
  scrollTo,
  useAnimatedRef,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
  type FrameInfo,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { SheetList, SheetScrollProps } from "@/components/SheetBody";
import { advanceScroll, startScroll, type ScrollProgress } from "@/lib/autoscroll";

interface ScrollAnimation {
  scrollProps: SheetScrollProps;
  canScroll: () => boolean;
}

/**
 * Scrolls the list on the UI thread while `isRunning`. `onStop` must be memoized; it is called at
 * the end of the sheet and when the user drags or taps it.
 */
export function useScrollAnimation(
  isRunning: boolean,
  speed: number,
  onStop: () => void,
): ScrollAnimation {
  const listRef = useAnimatedRef<SheetList>();
  const scrollOffset = useScrollOffset(isRunning ? listRef : null);
  const contentHeight = useSharedValue(Infinity);
  const viewportHeight = useSharedValue(0);
  const progress = useSharedValue<ScrollProgress | null>(null);

  const getMaxOffset = useCallback(() => {
    "worklet";
    return contentHeight.get() - viewportHeight.get();
  }, [contentHeight, viewportHeight]);

  const scrollFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      "worklet";
      const previousProgress = progress.get();
      if (!previousProgress) {
        return;
      }
      const view = { offset: scrollOffset.get(), maxOffset: getMaxOffset() };
      const nextProgress = advanceScroll(
        previousProgress,
        view,
        speed,
        timeSincePreviousFrame ?? 0,
      );
      progress.set(nextProgress);
      if (nextProgress) {
        scrollTo(listRef, 0, nextProgress.targetOffset, false);
      } else {
        scheduleOnRN(onStop);
      }
    },
    [listRef, scrollOffset, getMaxOffset, progress, speed, onStop],
  );
  const frameCallback = useFrameCallback(scrollFrame, false);

  useEffect(() => {
    if (isRunning) {
      const offset = listRef.current?.getAbsoluteLastScrollOffset() ?? 0;
      scrollOffset.set(offset);
      progress.set(startScroll({ offset, maxOffset: getMaxOffset() }));
    }
    frameCallback.setActive(isRunning);
  }, [isRunning, frameCallback, listRef, scrollOffset, progress, getMaxOffset]);

  return {
    canScroll: () => getMaxOffset() > 0,
    scrollProps: {
      listRef,
      onLayout: (event) => viewportHeight.set(event.nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => contentHeight.set(height),
      onScrollBeginDrag: onStop,
      // A moving scroll view takes a tap from the chord under it. Stopping lets the next tap through.
      onResponderRelease: onStop,
    },
  };
}
