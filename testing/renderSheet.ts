import type { Song } from "@/lib/songs";
import { DEFAULT_SETTINGS, saveSettings, type Settings } from "@/storage/settings";

import { createFakeServices } from "./fakeServices";
import { openSong, renderApp } from "./renderApp";
import { buildSong } from "./songs";

/** Starts the app with `settings` stored, and opens the catalog song "Low Tide". */
export async function renderSheet(song: Partial<Song> = {}, settings: Partial<Settings> = {}) {
  const services = createFakeServices([buildSong("Low Tide", song)]);
  await saveSettings(services.keyValueStore, { ...DEFAULT_SETTINGS, ...settings });
  await renderApp(services);
  await openSong("Low Tide");
  return services;
}
