import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";

const COMPRESSED_SCALE = 0.9;
const COMPRESSION = { duration: 60 };
const REBOUND = { duration: 260, dampingRatio: 0.5 };

interface SelectionSpringProps {
  isSelected: boolean;
  children: ReactNode;
}

/** Plays a short spring when `isSelected` turns true. Reanimated skips it under reduced motion. */
export function SelectionSpring({ isSelected, children }: SelectionSpringProps): ReactElement {
  const scale = useSharedValue(1);
  const wasSelected = useRef(isSelected);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (isSelected && !wasSelected.current) {
      scale.set(withSequence(withTiming(COMPRESSED_SCALE, COMPRESSION), withSpring(1, REBOUND)));
    }
    wasSelected.current = isSelected;
  }, [isSelected, scale]);

  return <Animated.View style={style}>{children}</Animated.View>;
}
