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
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  CONTROL_HEIGHTS,
  createStylesHook,
  MAX_BOTTOM_SHEET_WIDTH,
  RADII,
  SPACING,
} from "@/themes";

import { useContentPadding } from "./Screen";
import { TitleBar, type TitleBarProps } from "./TitleBar";
import { useDismissToastOnMount } from "./Toast";
import { useAndroidBackButton } from "./useAndroidBackButton";

const BACKDROP_OPACITY = 0.45;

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
    <View aria-modal style={[StyleSheet.absoluteFill, styles.container]}>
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
  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  function handleDismiss(): void {
    // The library also calls this after an unmount, when the parent may show another sheet.
    if (modalRef.current) {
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
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View role="dialog" aria-label={titleBarProps.title} onAccessibilityEscape={onClose}>
          <TitleBar dismissKind="close" onDismiss={onClose} {...titleBarProps} />
          <View style={[styles.content, contentPadding]}>{children}</View>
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
  content: { gap: SPACING.md, paddingTop: SPACING.sm },
}));
