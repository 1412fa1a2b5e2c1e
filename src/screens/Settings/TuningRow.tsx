import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet, Card, MenuRow, PickerRow } from "@/components/ui";
import {
  listStringNames,
  type GuitarTuningId,
  type Tuning,
  type UkuleleTuningId,
} from "@/lib/voicings";

type TuningId = GuitarTuningId | UkuleleTuningId;

interface TuningRowProps<Id extends TuningId> {
  label: string;
  tuningIds: readonly Id[];
  tunings: Record<Id, Tuning>;
  selectedId: Id;
  onSelect: (tuningId: Id) => void;
}

export function TuningRow<Id extends TuningId>({
  label,
  tuningIds,
  tunings,
  selectedId,
  onSelect,
}: TuningRowProps<Id>): ReactElement {
  const { t } = useTranslation("diagrams");
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function getTuningName(tuningId: TuningId): string {
    return t(`tunings.${tuningId}`);
  }

  function selectTuning(tuningId: Id): void {
    onSelect(tuningId);
    setIsPickerOpen(false);
  }

  return (
    <>
      <PickerRow
        label={label}
        value={getTuningName(selectedId)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <BottomSheet title={label} onClose={() => setIsPickerOpen(false)}>
          <Card>
            {tuningIds.map((tuningId) => (
              <MenuRow
                key={tuningId}
                label={getTuningName(tuningId)}
                detail={listStringNames(tunings[tuningId]).join(" ")}
                isSelected={tuningId === selectedId}
                onPress={() => selectTuning(tuningId)}
              />
            ))}
          </Card>
        </BottomSheet>
      )}
    </>
  );
}
