import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { INSTRUMENTS, type Instrument } from "@/lib/voicings";

import { SegmentedControl } from "./ui";

interface InstrumentSwitchProps {
  instrument: Instrument;
  onSelect: (instrument: Instrument) => void;
  isInline?: boolean;
}

export function InstrumentSwitch({
  instrument,
  ...controlProps
}: InstrumentSwitchProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      values={INSTRUMENTS}
      selectedValue={instrument}
      getLabel={(value) => t(`instruments.${value}`)}
      {...controlProps}
    />
  );
}
