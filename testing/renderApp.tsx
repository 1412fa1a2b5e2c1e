import { cleanupAsync, renderAsync, screen } from "@testing-library/react-native";

import { App } from "@/App";
import type { Song } from "@/lib/songs";
import { openDatabase, type Database } from "@/storage/database";
import { DEFAULT_SETTINGS, saveSettings, type Settings } from "@/storage/settings";

import { openSong, openTab } from "./actions";
import { createFakeServices } from "./fakeServices";
import { GUEST_FILE_NAME } from "./guestDatabase";
import { buildSong } from "./songs";

/** Starts the whole app. */
export async function renderApp(services = createFakeServices()) {
  await renderAsync(<App services={services} />);
  await screen.findByRole("heading", { name: "Fretleaf" });
  return services;
}

/** The app keeps its caches for each `Services` object, so a copy has only what was stored. */
export async function restartApp(services) {
  await cleanupAsync();
  await renderApp({ ...services });
}

/** Starts the app with `settings` stored, and opens the catalog song "Low Tide". */
export async function renderSheet(song: Partial<Song> = {}, settings: Partial<Settings> = {}) {
  const services = createFakeServices([buildSong("Low Tide", song)]);
  await saveSettings(services.keyValueStore, { ...DEFAULT_SETTINGS, ...settings });
  await renderApp(services);
  await openSong("Low Tide");
  return services;
}

/** Stores records with `seedDatabase`, then starts the app and opens the tab `tabName`. */
export async function renderSongbook(
  tabName: string,
  seedDatabase: (database: Database) => Promise<unknown>,
  services = createFakeServices(),
) {
  await seedDatabase(await openDatabase(services, GUEST_FILE_NAME));
  await renderApp(services);
  await openTab(tabName);
  return services;
}

export async function renderMySongs() {
  const services = await renderApp();
  await openTab("My Songs");
  return services;
}
