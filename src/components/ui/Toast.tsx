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

interface Toast {
  message: string;
  action?: Action;
}

interface ToastControls {
  setToast: (toast: Toast | null) => void;
  setClearance: (height: number) => void;
}

const ToastContext = createContext<ToastControls | null>(null);

function useToastControls(): ToastControls {
  const controls = use(ToastContext);
  if (!controls) {
    throw new Error("ToastContext has no provider");
  }
  return controls;
}

/** Returns the function that shows a toast, replacing the one on screen. */
export function useShowToast(): (toast: Toast) => void {
  return useToastControls().setToast;
}

/** Removes the toast on screen when the caller mounts, since it would cover the caller. */
export function useDismissToastOnMount(): void {
  const { setToast } = useToastControls();
  useEffect(() => setToast(null), [setToast]);
}

/** While the caller is mounted, toasts stay above its floating controls, `height` points high. */
export function useToastClearance(height: number): void {
  const { setClearance } = useToastControls();
  useEffect(() => {
    setClearance(height);
    return () => setClearance(0);
  }, [height, setClearance]);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  const [clearance, setClearance] = useState(0);
  const [controls] = useState({ setToast, setClearance });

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
    <ToastContext value={controls}>
      {children}
      {toast && (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          style={[styles.anchor, { bottom: bottom + PAGE_MARGIN + clearance }]}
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
