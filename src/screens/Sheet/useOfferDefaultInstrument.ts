import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { useShowToast } from "@/components/ui";
import { useSettings, useUpdateSettings } from "@/hooks/useSettings";
import type { Instrument } from "@/lib/voicings";

/** Returns the function that offers to make `instrument` the default, at most once a mount. */
export function useOfferDefaultInstrument(): (instrument: Instrument) => void {
  const { t } = useTranslation("sheet");
  const showToast = useShowToast();
  const defaultInstrument = useSettings().instrument;
  const updateSettings = useUpdateSettings();
  const wasOfferedRef = useRef(false);

  return (instrument) => {
    if (instrument === defaultInstrument || wasOfferedRef.current) {
      return;
    }
    wasOfferedRef.current = true;
    showToast({
      message: t(`instrumentOffer.${instrument}`),
      action: { label: t("instrumentOffer.action"), onPress: () => updateSettings({ instrument }) },
    });
  };
}
