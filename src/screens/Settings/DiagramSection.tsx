import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { InstrumentSwitch } from "@/components/InstrumentSwitch";
import { FormRow, FormSection, SegmentedControl, SwitchRow } from "@/components/ui";
import { useSettings, useUpdateSettings } from "@/hooks/useSettings";
import { NECK_ORIENTATIONS } from "@/lib/diagrams";
import {
  GUITAR_TUNING_IDS,
  GUITAR_TUNINGS,
  UKULELE_TUNING_IDS,
  UKULELE_TUNINGS,
} from "@/lib/voicings";

import { TuningRow } from "./TuningRow";

export function DiagramSection(): ReactElement {
  const { t } = useTranslation("settings");
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <FormSection label={t("diagrams")}>
      <FormRow label={t("instrument")}>
        <InstrumentSwitch
          isInline
          instrument={settings.instrument}
          onSelect={(instrument) => updateSettings({ instrument })}
        />
      </FormRow>
      <SwitchRow
        label={t("leftHanded")}
        isOn={settings.leftHanded}
        onChange={(leftHanded) => updateSettings({ leftHanded })}
      />
      <FormRow label={t("neck")}>
        <SegmentedControl
          isInline
          values={NECK_ORIENTATIONS}
          selectedValue={settings.neckOrientation}
          getLabel={(orientation) => t(`neckOrientations.${orientation}`)}
          onSelect={(neckOrientation) => updateSettings({ neckOrientation })}
        />
      </FormRow>
      <TuningRow
        label={t("guitarTuning")}
        tuningIds={GUITAR_TUNING_IDS}
        tunings={GUITAR_TUNINGS}
        selectedId={settings.guitarTuningId}
        onSelect={(guitarTuningId) => updateSettings({ guitarTuningId })}
      />
      <TuningRow
        label={t("ukuleleTuning")}
        tuningIds={UKULELE_TUNING_IDS}
        tunings={UKULELE_TUNINGS}
        selectedId={settings.ukuleleTuningId}
        onSelect={(ukuleleTuningId) => updateSettings({ ukuleleTuningId })}
      />
      <SwitchRow
        label={t("chordStrip")}
        isOn={settings.showsChordStrip}
        onChange={(showsChordStrip) => updateSettings({ showsChordStrip })}
      />
    </FormSection>
  );
}
