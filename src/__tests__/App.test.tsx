import { cleanupAsync, fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { openSong, pressButton, selectSegment } from "@testing/actions";
import { createFakeServices } from "@testing/fakeServices";
import { renderApp, restartApp } from "@testing/renderApp";
import { buildSong } from "@testing/songs";

import { App } from "../App";

async function renderWithLockedDatabase() {
  const services = createFakeServices();
  const openSqlConnection = jest
    .fn(services.openSqlConnection)
    .mockRejectedValueOnce(new Error("database is locked"));
  await renderAsync(<App services={{ ...services, openSqlConnection }} />);
}

test("a songbook that cannot be opened shows an error", async () => {
  await renderWithLockedDatabase();

  expect(await screen.findByText("Couldn’t open your songbook")).toBeOnTheScreen();
});

test("opening the songbook can be tried again", async () => {
  await renderWithLockedDatabase();

  await pressButton("Try again");

  expect(await screen.findByRole("heading", { name: "Fretleaf" })).toBeOnTheScreen();
});

test("a setting survives a restart", async () => {
  const services = await renderApp();
  await pressButton("Settings");
  fireEvent(screen.getByLabelText("Stop when I stop playing"), "valueChange", true);

  await restartApp(services);
  await pressButton("Settings");

  expect(screen.getByText("After silence of")).toBeOnTheScreen();
});

test("the chosen theme also applies to the system's dialogs", async () => {
  const { setNativeTheme } = await renderApp();
  await pressButton("Settings");

  await selectSegment("Dark");

  expect(setNativeTheme).toHaveBeenLastCalledWith("dark");
});

test("a second mount in the same process reuses the open database", async () => {
  const services = createFakeServices();
  jest.spyOn(services, "openSqlConnection");
  await renderApp(services);
  await cleanupAsync();

  await renderApp(services);

  expect(services.openSqlConnection).toHaveBeenCalledTimes(1);
});

test("a screen that crashes leads back to the first screen", async () => {
  const services = await renderApp(
    createFakeServices([buildSong("Low Tide", { videoId: "abcdefghijk" })]),
  );
  services.VideoView.mockImplementation(() => {
    throw new Error("render failed");
  });
  await openSong("Low Tide");
  // React logs the error that a boundary catches.
  console.error.mockImplementationOnce(() => {});
  await pressButton("Video");
  console.error.mockClear();

  await pressButton("Back to Fretleaf");

  expect(await screen.findByRole("heading", { name: "Fretleaf" })).toBeOnTheScreen();
});
