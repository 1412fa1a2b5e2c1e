import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet, Card, MenuRow } from "@/components/ui";
import type { SongArrangement } from "@/hooks/useArrangement";
import { useInstrumentSetup } from "@/hooks/useChordVariations";
import { useSettings } from "@/hooks/useSettings";
import type { UpdateSongPrefs } from "@/hooks/useSongPrefs";
import type { InstrumentSetup } from "@/lib/diagrams";
import { arrangeSheet } from "@/lib/sheets";
import { rateCapoPositions, type CapoRating } from "@/lib/voicings";

interface CapoChoice extends CapoRating {
  shapeKey: string | null;
}

function listCapoChoices(
  { writtenSheet, options, soundingSymbols }: SongArrangement,
  { instrument, tuning }: InstrumentSetup,
): CapoChoice[] {
  if (instrument === "piano") {
    return [];
  }
  return rateCapoPositions(soundingSymbols, instrument, tuning).map((rating) => ({
    ...rating,
    shapeKey: arrangeSheet(writtenSheet, { ...options, capo: rating.capo }).shapeKey,
  }));
}

interface CapoPickerProps {
  arrangement: SongArrangement;
  onChange: UpdateSongPrefs;
  onClose: () => void;
}

export function CapoPicker({ arrangement, onChange, onClose }: CapoPickerProps): ReactElement {
  const { t } = useTranslation("sheet");
  const setup = useInstrumentSetup(useSettings().instrument);
  const choices = useMemo(() => listCapoChoices(arrangement, setup), [arrangement, setup]);
  const writtenCapo = arrangement.writtenSheet.metadata.capo;

  function formatLabel(capo: number): string {
    const position = capo === 0 ? t("capo.none") : t("capo.fret", { capo });
    const isAsWritten = capo === writtenCapo && arrangement.options.offset === 0;
    return isAsWritten ? t("capo.asWritten", { position }) : position;
  }

  function formatDetail({ shapeKey, barreChordCount, isEasiest }: CapoChoice): string {
    const details = [
      t("capo.shapes", { key: shapeKey }),
      t("capo.barreChords", { count: barreChordCount }),
    ];
    return (isEasiest ? [t("capo.easiest"), ...details] : details).join(" · ");
  }

  function selectCapo(capo: number): void {
    onChange({ capo: capo === writtenCapo ? null : capo });
    onClose();
  }

  return (
    <BottomSheet
      title={t("capo.label")}
      subtitle={t("capo.explanation", { key: arrangement.soundingKey })}
      onClose={onClose}
    >
      <Card>
        {choices.map((choice) => (
          <MenuRow
            key={choice.capo}
            label={formatLabel(choice.capo)}
            detail={formatDetail(choice)}
            detailColor={choice.isEasiest ? "positive" : "labelSecondary"}
            isSelected={choice.capo === arrangement.capo}
            onPress={() => selectCapo(choice.capo)}
          />
        ))}
      </Card>
    </BottomSheet>
  );
}
