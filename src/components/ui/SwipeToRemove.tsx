import Trash from "lucide-react-native/icons/trash";
import { createContext, use, useRef, useState, type ReactElement, type ReactNode } from "react";
import { Platform, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { createStylesHook, SPACING } from "@/themes";

import { playSelectionHaptic } from "./haptics";
import { Icon } from "./Icon";
import { Text } from "./Text";
import type { TouchableProps } from "./Touchable";

/** In points. Less than the tab pager's own threshold, which is 10 on iOS and 16 on Android. */
const SWIPE_START_OFFSET = 8;

/** In points. Never reached, so that a swipe to the right is left to the tab pager. */
const UNREACHABLE_DRAG_OFFSET = 10_000;

/** On iOS a scroll ends a press only by taking its responder. Elsewhere the swipe must keep it. */
const IS_PRESS_CANCELABLE = Platform.OS === "ios";

type SwipeTouchableProps = Pick<TouchableProps, "cancelable" | "disabled" | "dimsWhenDisabled">;

const SwipeTouchableContext = createContext<SwipeTouchableProps>({});

/** Props for a `Touchable` inside `SwipeToRemove`: a swipe neither presses it nor changes the tab. */
export function useSwipeTouchableProps(): SwipeTouchableProps {
  return use(SwipeTouchableContext);
}

interface SwipeToRemoveProps {
  label: string;
  onRemove: () => void;
  children: ReactNode;
}

/** Calls `onRemove` after a swipe to the left. The row offers screen readers its own action. */
export function SwipeToRemove({ label, onRemove, children }: SwipeToRemoveProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  function handleOpen(): void {
    playSelectionHaptic();
    onRemove();
    // The row stays if the removal is cancelled or fails, and a list may reuse it.
    swipeableRef.current?.close();
  }

  function renderAction(): ReactElement {
    return (
      <View aria-hidden style={styles.action}>
        <Icon icon={Trash} color="labelInverse" />
        <Text variant="controlStrong" color="labelInverse">
          {label}
        </Text>
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      dragOffsetFromLeftEdge={UNREACHABLE_DRAG_OFFSET}
      dragOffsetFromRightEdge={SWIPE_START_OFFSET}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableWillOpen={handleOpen}
      onSwipeableClose={() => setIsSwiping(false)}
      childrenContainerStyle={styles.row}
    >
      <SwipeTouchableContext
        value={{ cancelable: IS_PRESS_CANCELABLE, disabled: isSwiping, dimsWhenDisabled: false }}
      >
        {children}
      </SwipeTouchableContext>
    </Swipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { backgroundColor: colors.backgroundElevated },
  action: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
    backgroundColor: colors.negative,
  },
}));
