import { useState } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { useSharedValue, type SharedValue } from "react-native-reanimated";

/** In points. Only vertical movement starts a drag, so a sideways swipe reaches the navigator. */
const DRAG_THRESHOLDS: [number, number] = [-8, 8];

interface DragGesture {
  panGesture: PanGesture;
  /** Set on the UI thread, so it is current even while JavaScript's touch events are delayed. */
  isPointerDown: SharedValue<boolean>;
}

export function useDragGesture(): DragGesture {
  const isPointerDown = useSharedValue(false);
  const [panGesture] = useState(() =>
    Gesture.Pan()
      .activeOffsetY(DRAG_THRESHOLDS)
      .onTouchesDown(() => isPointerDown.set(true))
      .onTouchesUp(() => isPointerDown.set(false))
      .onTouchesCancelled(() => isPointerDown.set(false)),
  );
  return { panGesture, isPointerDown };
}
