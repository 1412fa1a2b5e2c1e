import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormRow, FormSection, SegmentedControl, SliderRow } from "@/components/ui";
import { useSettings, useUpdateSettings } from "@/hooks/useSettings";
import { FONT_SIZE_RANGE } from "@/lib/limits";
import { THEME_PREFERENCES } from "@/storage/settings";

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation("settings");
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <FormSection label={t("appearance")}>
      <FormRow label={t("theme")}>
        <SegmentedControl
          isInline
          values={THEME_PREFERENCES}
          selectedValue={settings.theme}
          getLabel={(theme) => t(`themes.${theme}`)}
          onSelect={(theme) => updateSettings({ theme })}
        />
      </FormRow>
      <SliderRow
        label={t("fontSize")}
        range={FONT_SIZE_RANGE}
        value={settings.fontSize}
        onChange={(fontSize) => updateSettings({ fontSize })}
      />
    </FormSection>
  );
}
