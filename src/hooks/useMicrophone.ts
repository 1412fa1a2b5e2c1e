import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { useShowToast } from "@/components/ui";

import { useServices } from "./useServices";
import { useUpdateSettings } from "./useSettings";

/**
 * Returns the function that asks for the microphone. A denial turns auto-stop off, and is
 * explained in a toast that offers the system settings.
 */
export function useRequestMicrophone(): () => Promise<void> {
  const { t } = useTranslation("sheet");
  const { microphone } = useServices();
  const updateSettings = useUpdateSettings();
  const showToast = useShowToast();

  return async () => {
    const isGranted = await microphone.requestPermission();
    if (!isGranted) {
      updateSettings({ autoStop: false });
      showToast({
        message: t("autoStop.denied"),
        action: { label: t("autoStop.openSettings"), onPress: microphone.openSystemSettings },
      });
    }
  };
}

interface MicrophoneStreamOptions {
  isOpen: boolean;
  onSamples: (samples: Float32Array) => void;
  onError: () => void;
}

export function useMicrophoneStream({ isOpen, onSamples, onError }: MicrophoneStreamOptions): void {
  const { microphone } = useServices();
  const handleSamples = useEffectEvent(onSamples);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    let isCancelled = false;
    const opening = microphone
      .openStream((samples) => handleSamples(samples))
      .catch(() => {
        if (!isCancelled) {
          handleError();
        }
      });
    return () => {
      isCancelled = true;
      // A stream that is still opening is closed as soon as it has opened.
      void opening.then((closeStream) => closeStream?.());
    };
  }, [isOpen, microphone]);
}
