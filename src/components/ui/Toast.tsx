import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  createStylesHook,
  FORM_ROW_HEIGHT,
  MAX_BOTTOM_SHEET_WIDTH,
  PAGE_MARGIN,
  RADII,
  SPACING,
} from "@/themes";

import { Text } from "./Text";
import { TextButton, type Action } from "./TextButton";

const TOAST_DURATION_MS = 6000;

export interface Toast {
  message: string;
  action?: Action;
  /** The height of any floating controls that the toast must stay above. */
  bottomOffset?: number;
}

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

/** Returns the function that shows a toast, replacing the one on screen. */
export function useShowToast(): (toast: Toast) => void {
  const showToast = use(ToastContext);
  if (!showToast) {
    throw new Error("useShowToast requires a ToastProvider");
  }
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          style={[styles.anchor, { bottom: bottom + PAGE_MARGIN + (toast.bottomOffset ?? 0) }]}
        >
          <Animated.View entering={FadeInDown} style={styles.toast}>
            <Text
              role="status"
              variant="detail"
              color="labelInverse"
              numberOfLines={4}
              style={styles.message}
            >
              {toast.message}
            </Text>
            {toast.action && (
              <TextButton label={toast.action.label} color="labelInverse" onPress={runAction} />
            )}
          </Animated.View>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

const useStyles = createStylesHook((colors) => ({
  anchor: {
    position: "absolute",
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    width: "100%",
    maxWidth: MAX_BOTTOM_SHEET_WIDTH,
    minHeight: FORM_ROW_HEIGHT,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADII.xl,
    backgroundColor: colors.labelPrimary,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
}));
