import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import {
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from "react";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { Easing } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  CONTROL_HEIGHTS,
  createStylesHook,
  MAX_BOTTOM_SHEET_WIDTH,
  RADII,
  SPACING,
} from "@/themes";

import { useHideScreensFromTalkBack } from "./BottomSheetHost";
import { useContentPadding } from "./Screen";
import { TitleBar, type TitleBarProps } from "./TitleBar";
import { useDismissToastOnMount } from "./Toast";
import { useAndroidBackButton } from "./useAndroidBackButton";

const BACKDROP_OPACITY = 0.45;

/** The default spring on iOS ends long after it looks finished, and blocks touches until then. */
const SLIDE_ANIMATION = { duration: 280, easing: Easing.out(Easing.cubic) };

/** In points. A drag that leaves this range sideways first belongs to the sheet's content. */
const DRAG_THRESHOLDS: [number, number] = [-10, 10];

interface BottomSheetProps extends Omit<TitleBarProps, "dismissKind" | "onDismiss"> {
  title: string;
  /** Asks the parent to stop rendering the sheet. */
  onClose: () => void;
  maxWidth?: number;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole="none"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={BACKDROP_OPACITY}
    />
  );
}

/** Replaces the library's background, which screen readers announce as a slider. */
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Grabber(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grabber} />
    </View>
  );
}

/** Keeps VoiceOver inside the sheet. */
function ModalContainer({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

/** Slides up when it is mounted and down when it is unmounted. It is as tall as its content. */
export function BottomSheet({
  onClose,
  maxWidth = MAX_BOTTOM_SHEET_WIDTH,
  children,
  ...titleBarProps
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const modalRef = useRef<BottomSheetModal>(null);
  const { top } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const contentPadding = useContentPadding();

  useAndroidBackButton(onClose);
  useDismissToastOnMount();
  useHideScreensFromTalkBack();
  useEffect(() => {
    Keyboard.dismiss();
    const modal = modalRef.current;
    modal?.present();
    // Without this, the library leaves a sheet on screen that unmounts before it starts to slide.
    return () => modal?.dismiss();
  }, []);

  /** An unmounted sheet still gets events while it slides down, and another may be open by then. */
  function isUnmounted(): boolean {
    return modalRef.current === null;
  }

  function handleDismiss(): void {
    if (!isUnmounted()) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      animationConfigs={SLIDE_ANIMATION}
      // Not `topInset`: an open sheet keeps its old value after a rotation.
      maxDynamicContentSize={height - top - SPACING.sm}
      activeOffsetY={DRAG_THRESHOLDS}
      failOffsetX={DRAG_THRESHOLDS}
      keyboardBlurBehavior="restore"
      containerComponent={ModalContainer}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Grabber}
      style={{ marginHorizontal: Math.max(0, (width - maxWidth) / 2) }}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView
        role="dialog"
        aria-label={titleBarProps.title}
        keyboardShouldPersistTaps="handled"
        stickyHeaderIndices={[0]}
        onAccessibilityEscape={handleDismiss}
      >
        <View style={styles.titleBar}>
          <TitleBar dismissKind="close" onDismiss={handleDismiss} {...titleBarProps} />
        </View>
        <View
          style={[styles.content, contentPadding]}
          onStartShouldSetResponderCapture={isUnmounted}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { pointerEvents: "box-none" },
  background: {
    pointerEvents: "none",
    backgroundColor: colors.backgroundElevated,
    borderTopLeftRadius: RADII.xl,
    borderTopRightRadius: RADII.xl,
    borderCurve: "continuous",
  },
  handle: { alignItems: "center", paddingTop: SPACING.sm },
  grabber: {
    width: CONTROL_HEIGHTS.compact,
    height: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  titleBar: {
    backgroundColor: colors.backgroundElevated,
    borderTopLeftRadius: RADII.xl,
    borderTopRightRadius: RADII.xl,
  },
  content: { gap: SPACING.md, paddingTop: SPACING.sm },
}));
