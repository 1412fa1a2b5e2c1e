import { boolean, number, object, string, type InferType, type NumberSchema } from "yup";

import { NECK_ORIENTATIONS } from "@/lib/diagrams";
import { FONT_SIZE_RANGE, SILENCE_SECONDS_RANGE, type IntegerRange } from "@/lib/limits";
import { GUITAR_TUNING_IDS, INSTRUMENTS, UKULELE_TUNING_IDS } from "@/lib/voicings";
import type { KeyValueStore } from "@/services/types";

import { FAVORITE_SORT_ORDERS } from "./favorites";
import { readStoredJson } from "./storedJson";

/** The suffix is the format version. */
const SETTINGS_KEY = "settings.v1";

export const THEME_PREFERENCES = ["system", "light", "dark"] as const;

function defineInteger({ min, max }: IntegerRange): NumberSchema {
  return number().integer().min(min).max(max);
}

const settingsSchema = object({
  theme: string().oneOf(THEME_PREFERENCES).default("system"),
  instrument: string().oneOf(INSTRUMENTS).default("guitar"),
  leftHanded: boolean().default(false),
  neckOrientation: string().oneOf(NECK_ORIENTATIONS).default("sideways"),
  guitarTuningId: string().oneOf(GUITAR_TUNING_IDS).default("standard"),
  ukuleleTuningId: string().oneOf(UKULELE_TUNING_IDS).default("standard"),
  showsChordStrip: boolean().default(true),
  fontSize: defineInteger(FONT_SIZE_RANGE).default(15),
  autoStop: boolean().default(false),
  silenceSeconds: defineInteger(SILENCE_SECONDS_RANGE).default(5),
  favoriteSortOrder: string().oneOf(FAVORITE_SORT_ORDERS).default("custom"),
});

export type Settings = InferType<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.getDefault();

/** A missing or invalid setting takes its default, and leaves the others as stored. */
export async function loadSettings(store: KeyValueStore): Promise<Settings> {
  const storedEntries = Object.entries((await readStoredJson(store, SETTINGS_KEY)) ?? {});
  const validEntries = storedEntries.filter(([name, value]) =>
    settingsSchema.isValidSync({ [name]: value }),
  );
  return settingsSchema.cast(Object.fromEntries(validEntries));
}

export function saveSettings(store: KeyValueStore, settings: Settings): Promise<void> {
  return store.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
