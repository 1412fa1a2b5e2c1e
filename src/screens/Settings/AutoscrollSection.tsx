import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormSection, SliderRow, SwitchRow } from "@/components/ui";
import { useRequestMicrophone } from "@/hooks/useMicrophone";
import { useSettings, useUpdateSettings } from "@/hooks/useSettings";
import { SILENCE_SECONDS_RANGE } from "@/lib/limits";

export function AutoscrollSection(): ReactElement {
  const { t } = useTranslation("sheet");
  const { autoStop, silenceSeconds } = useSettings();
  const updateSettings = useUpdateSettings();
  const requestMicrophone = useRequestMicrophone();

  function setAutoStop(isOn: boolean): void {
    updateSettings({ autoStop: isOn });
    if (isOn) {
      void requestMicrophone();
    }
  }

  return (
    <FormSection label={t("autoscroll.title")} footnote={t("autoStop.footnote")}>
      <SwitchRow label={t("autoStop.toggle")} isOn={autoStop} onChange={setAutoStop} />
      {autoStop && (
        <SliderRow
          label={t("autoStop.silence")}
          range={SILENCE_SECONDS_RANGE}
          value={silenceSeconds}
          formatValue={(seconds) => t("autoStop.seconds", { seconds })}
          onChange={(seconds) => updateSettings({ silenceSeconds: seconds })}
        />
      )}
    </FormSection>
  );
}
