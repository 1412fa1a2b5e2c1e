import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { formatTuningName } from "@/components/ChordDiagram";
import { useShowToast } from "@/components/ui";
import { listArrangementDetails } from "@/hooks/useArrangement";
import { useInstrumentSetup } from "@/hooks/useChordVariations";
import { useServices } from "@/hooks/useServices";
import { useSettings } from "@/hooks/useSettings";
import type { SongVoicings } from "@/lib/diagrams";
import { formatPrintHtml } from "@/lib/print";
import type { Arrangement } from "@/lib/sheets";
import type { Song } from "@/lib/songs";
import { COLORS } from "@/themes";

/** Returns the function that opens the print dialog. It does nothing while that dialog is open. */
export function usePrintSong(
  { title, artist }: Song,
  arrangement: Arrangement,
  voicings: SongVoicings,
): () => void {
  const { t } = useTranslation("sheet");
  const showToast = useShowToast();
  const { printer } = useServices();
  const { instrument, leftHanded, neckOrientation } = useSettings();
  const setup = useInstrumentSetup(instrument);

  function formatDocument(): string {
    return formatPrintHtml(arrangement.sheet, {
      title,
      artist,
      details: listArrangementDetails(arrangement).concat(formatTuningName(setup) ?? []),
      diagrams: { setup, voicings, orientation: neckOrientation, isLeftHanded: leftHanded },
      palette: COLORS.light,
    });
  }

  const printing = useMutation({
    mutationFn: () => printer.printHtml(formatDocument()),
    onError: () => showToast({ message: t("printFailed") }),
  });
  return () => {
    if (!printing.isPending) {
      printing.mutate();
    }
  };
}
