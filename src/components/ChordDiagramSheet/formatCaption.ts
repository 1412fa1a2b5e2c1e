import { t } from "i18next";

import { formatTuningName, formatVariationCaption } from "@/components/ChordDiagram";
import type { InstrumentSetup, Variation } from "@/lib/diagrams";

/** Such as "Barre at fret 2 · Drop D tuning · Without G". */
export function formatCaption(
  variation: Variation,
  setup: InstrumentSetup,
  notice: string | null,
): string {
  const omittedNotes = variation.voicing.omittedTones.map((tone) => tone.note).join(", ");
  const omission = omittedNotes && t("diagrams:omittedNotes", { notes: omittedNotes });
  return [formatVariationCaption(variation), formatTuningName(setup), omission, notice]
    .filter(Boolean)
    .join(" · ");
}
