import { fireEvent, screen } from "@testing-library/react-native";

import { openDatabase, type Database } from "@/storage/database";

import { createFakeServices } from "./fakeServices";
import { renderApp } from "./renderApp";

/** Stores records with `seedDatabase`, then starts the app and opens the tab `tabName`. */
export async function renderSongbook(
  tabName: string,
  seedDatabase: (database: Database) => Promise<unknown>,
  services = createFakeServices(),
) {
  await seedDatabase(await openDatabase(services, "songbook.db"));
  await renderApp(services);
  fireEvent.press(await screen.findByRole("tab", { name: tabName }));
  return services;
}

/** Runs a screen reader's action on the button whose label matches `buttonName`. */
export async function runAccessibilityAction(buttonName: string | RegExp, actionName: string) {
  const button = await screen.findByRole("button", { name: buttonName });
  fireEvent(button, "accessibilityAction", { nativeEvent: { actionName } });
}
