import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import type { SheetScrollProps } from "@/components/SheetBody";
import { useShowToast } from "@/components/ui";
import { useAppStateChange } from "@/hooks/useAppStateChange";
import { useRequestMicrophone } from "@/hooks/useMicrophone";
import { useSettings } from "@/hooks/useSettings";

import { useScrollAnimation } from "./useScrollAnimation";
import { useSilenceDetection, type AutoStopStatus } from "./useSilenceDetection";

export interface Autoscroll {
  isScrolling: boolean;
  autoStopStatus: AutoStopStatus;
  toggleScrolling: () => void;
  scrollProps: SheetScrollProps;
}

/** While `isSuspended`, the sheet does not move and the microphone is closed. */
export function useAutoscroll(speed: number, isSuspended: boolean): Autoscroll {
  const { t } = useTranslation("sheet");
  const showToast = useShowToast();
  const { autoStop } = useSettings();
  const requestMicrophone = useRequestMicrophone();
  const [isStarted, setIsStarted] = useState(false);
  const stopScrolling = useCallback(() => setIsStarted(false), []);

  const isActive = isStarted && !isSuspended;
  const silence = useSilenceDetection(isActive && autoStop);
  const isScrolling = isActive && silence.status !== "silent";
  const { scrollProps, canScroll } = useScrollAnimation(isScrolling, speed, stopScrolling);

  // The cleanup runs when another screen covers this one.
  useFocusEffect(useCallback(() => stopScrolling, [stopScrolling]));
  useAppStateChange((status) => {
    if (status === "background") {
      stopScrolling();
    }
  });

  async function startScrolling(): Promise<void> {
    if (!canScroll()) {
      showToast({ message: t("autoscroll.nothingToScroll") });
      return;
    }
    // The permission may have been revoked. Android backgrounds the app during its prompt.
    if (autoStop) {
      await requestMicrophone();
    }
    setIsStarted(true);
  }

  function toggleScrolling(): void {
    if (silence.status === "silent") {
      silence.restartTimeout();
    } else if (isStarted) {
      stopScrolling();
    } else {
      void startScrolling();
    }
  }

  return { isScrolling, autoStopStatus: silence.status, toggleScrolling, scrollProps };
}
