import { screen } from "@testing-library/react-native";

import { pressButton, typeText } from "./actions";
import { changeAppState } from "./appState";
import { createFakeAccountServices, VALID_CODE } from "./fakeAccountServices";
import { renderApp } from "./renderApp";

/** Starts the app and asks for a code for sam@example.com. */
export async function requestCode(services = createFakeAccountServices()) {
  await renderApp(services);
  await pressButton("Settings");
  await pressButton("Sign in");
  await typeText("Email", "sam@example.com");
  await pressButton("Send code");
  return services;
}

export function enterCode(text: string) {
  return typeText("6-digit code", text);
}

/** Ends on Settings, after the first sync. */
export async function signIn(services = createFakeAccountServices()) {
  await requestCode(services);
  await enterCode(VALID_CODE);
  await screen.findByText("Synced just now");
  return services;
}

/** Syncs after another device has pushed `changes`, and returns the changes that the app pushed. */
export async function runSync({ handlers, syncEndpoint }, changes = {}) {
  syncEndpoint.mergeChanges(changes);
  await changeAppState("active");
  const [requestBody] = handlers["/sync"].mock.lastCall;
  return requestBody.changes;
}
