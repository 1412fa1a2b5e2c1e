import { act, fireEvent, fireEventAsync, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { advanceTime, pressButton, renderApp } from "./renderApp";
import { buildSyncResponse } from "./signIn";

// The mock keeps its calls, which would otherwise hold the listeners of earlier tests.
beforeEach(() => AppState.addEventListener.mockClear());

export async function changeAppState(status: string) {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(status)));
  await advanceTime(50);
}

export async function typeText(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function openMySongs() {
  fireEvent.press(await screen.findByRole("tab", { name: "My Songs" }));
}

export async function renderMySongs(services?) {
  const appServices = await renderApp(services);
  await openMySongs();
  return appServices;
}

/** Starts on My Songs and ends on the song's sheet. */
export async function createSong(title: string, body = "[C]Row") {
  await pressButton("New song");
  await typeText("Title", title);
  await typeText("Words and chords", body);
  await pressButton("Save");
  await screen.findByRole("heading", { name: title });
}

export async function executeSql(services, sql: string) {
  const connection = await services.openSqlConnection("songbook.db");
  return connection.executeStatement(sql, []);
}

/** While it is set, SQLite fails every write. */
export function setReadOnly(services, isReadOnly: boolean) {
  return executeSql(services, `PRAGMA query_only = ${isReadOnly}`);
}

/** Runs a sync in which the server sends `changes`, and returns the changes that the app pushed. */
export async function runSync({ handlers }, changes = {}) {
  let pushedChanges;
  handlers["/sync"].mockImplementationOnce(async (request) => {
    pushedChanges = (await request.json()).changes;
    const response = await buildSyncResponse().json();
    return Response.json({ ...response, changes: { ...response.changes, ...changes } });
  });
  await changeAppState("active");
  return pushedChanges;
}
