import { millisecondsInSecond } from "date-fns/constants";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDebouncedCallback } from "use-debounce";

import { useShowToast } from "@/components/ui";
import { useMicrophoneStream } from "@/hooks/useMicrophone";
import { useSettings } from "@/hooks/useSettings";
import { isAudible } from "@/lib/autoscroll";

export type AutoStopStatus = "off" | "listening" | "silent";

interface SilenceDetection {
  status: AutoStopStatus;
  restartTimeout: () => void;
}

/** Opens the microphone while `isEnabled`, and reports silence that lasts the configured time. */
export function useSilenceDetection(isEnabled: boolean): SilenceDetection {
  const { t } = useTranslation("sheet");
  const showToast = useShowToast();
  const timeoutMs = useSettings().silenceSeconds * millisecondsInSecond;
  const [status, setStatus] = useState<AutoStopStatus>("listening");
  const scheduleSilence = useDebouncedCallback(() => setStatus("silent"), timeoutMs);

  function restartTimeout(): void {
    setStatus("listening");
    scheduleSilence();
  }

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    scheduleSilence();
    return () => {
      scheduleSilence.cancel();
      setStatus("listening");
    };
  }, [isEnabled, scheduleSilence]);

  useMicrophoneStream({
    isOpen: isEnabled,
    onSamples(samples) {
      if (isAudible(samples)) {
        restartTimeout();
      }
    },
    onError() {
      scheduleSilence.cancel();
      setStatus("off");
      showToast({ message: t("autoStop.unavailable") });
    },
  });

  return { status: isEnabled ? status : "off", restartTimeout };
}
