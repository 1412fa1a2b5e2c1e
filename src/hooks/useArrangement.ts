import { t } from "i18next";
import { useMemo } from "react";

import {
  arrangeSheet,
  parseSheet,
  type Arrangement,
  type ArrangementOptions,
  type Sheet,
} from "@/lib/sheets";
import type { Song } from "@/lib/songs";
import type { Instrument } from "@/lib/voicings";
import type { SongPrefs } from "@/storage/songPrefs";

import { useSettings } from "./useSettings";

/** An arrangement with its inputs, from which the pickers derive its alternatives. */
export interface SongArrangement extends Arrangement {
  writtenSheet: Sheet;
  options: ArrangementOptions;
}

export function buildArrangementOptions(
  key: string | null,
  { transpose, spelling, capo }: Pick<SongPrefs, "transpose" | "spelling" | "capo">,
  instrument: Instrument,
): ArrangementOptions {
  return { key, offset: transpose, spelling, capo, supportsCapo: instrument !== "piano" };
}

export function useArrangement({ body, key }: Song, prefs: SongPrefs): SongArrangement {
  const { instrument } = useSettings();
  const { transpose, spelling, capo } = prefs;
  const writtenSheet = useMemo(() => parseSheet(body), [body]);

  return useMemo(() => {
    const options = buildArrangementOptions(key, { transpose, spelling, capo }, instrument);
    return { ...arrangeSheet(writtenSheet, options), writtenSheet, options };
  }, [writtenSheet, key, transpose, spelling, capo, instrument]);
}

/** For example `["Capo 3", "G shapes"]`; empty without a capo. */
export function listCapoDetails({ capo, shapeKey }: Arrangement): string[] {
  if (capo === 0) {
    return [];
  }
  const position = t("sheet:capo.fret", { capo });
  return shapeKey ? [position, t("sheet:capo.shapes", { key: shapeKey })] : [position];
}

/** For example `["Key Bb", "Capo 3", "G shapes"]`. */
export function listArrangementDetails(arrangement: Arrangement): string[] {
  const { soundingKey } = arrangement;
  const keyDetails = soundingKey ? [t("sheet:key.detail", { key: soundingKey })] : [];
  return [...keyDetails, ...listCapoDetails(arrangement)];
}
