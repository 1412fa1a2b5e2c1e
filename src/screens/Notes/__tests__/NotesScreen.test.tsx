import { screen } from "@testing-library/react-native";
import { advanceTime, openSong, pressButton, typeText } from "@testing/actions";
import { changeAppState } from "@testing/appState";
import { executeSql, setReadOnly } from "@testing/guestDatabase";
import { renderSheet, restartApp } from "@testing/renderApp";

const OVERLONG_TEXT = "a".repeat(5003);

let services;

beforeEach(async () => {
  services = await renderSheet();
  await pressButton("Notes");
});

async function listStoredTexts() {
  return (await executeSql(services, "SELECT text FROM notes")).flat();
}

test("a pause in typing saves the note", async () => {
  await typeText("Note", "Capo 2");

  await screen.findByText("Saved");

  expect(await listStoredTexts()).toEqual(["Capo 2"]);
});

test("backgrounding saves the note at once", async () => {
  await typeText("Note", "Capo 2");

  await changeAppState("background");

  expect(await listStoredTexts()).toEqual(["Capo 2"]);
});

test("leaving saves the note, and the sheet shows that it has one", async () => {
  await typeText("Note", "Capo 2");

  await pressButton("Back");
  await pressButton("Notes, has a note");

  expect(await screen.findByLabelText("Note")).toHaveDisplayValue("Capo 2");
});

test("the counter is hidden far from the limit", async () => {
  await typeText("Note", "a".repeat(4499));

  expect(screen.queryByText(/5,000/)).toBeNull();
});

test("the counter appears near the limit", async () => {
  await typeText("Note", "a".repeat(4500));

  expect(screen.getByText("4,500 / 5,000")).toBeOnTheScreen();
});

test("a note past the limit is refused with a message", async () => {
  await typeText("Note", OVERLONG_TEXT);
  await advanceTime(1000);

  expect(screen.getByRole("alert")).toHaveTextContent("Too long to save");
  expect(await listStoredTexts()).toEqual([]);
});

test("a note past the limit survives backgrounding and a restart", async () => {
  await typeText("Note", OVERLONG_TEXT);
  await changeAppState("background");

  await restartApp(services);
  await openSong("Low Tide");
  await pressButton("Notes");

  expect(await screen.findByLabelText("Note")).toHaveDisplayValue(OVERLONG_TEXT);
});

test("discarding text past the limit keeps the last saved note", async () => {
  await typeText("Note", "Capo 2");
  await screen.findByText("Saved");
  await typeText("Note", OVERLONG_TEXT);
  await advanceTime(1000);

  await pressButton("Back");
  await pressButton("Discard changes");
  await pressButton("Notes, has a note");

  expect(await screen.findByLabelText("Note")).toHaveDisplayValue("Capo 2");
});

test("a failed save keeps the text for Try again", async () => {
  await setReadOnly(services, true);
  await typeText("Note", "Capo 2");
  await screen.findByText("Not saved");
  await setReadOnly(services, false);

  await pressButton("Try again");
  await screen.findByText("Saved");

  expect(await listStoredTexts()).toEqual(["Capo 2"]);
});

test("leaving asks first when the save fails", async () => {
  await setReadOnly(services, true);
  await typeText("Note", "Capo 2");

  await pressButton("Back");
  await pressButton("Keep editing");

  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Capo 2");
});
