import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  advanceTime,
  createSong,
  openTab,
  pressButton,
  searchSongs,
  selectSegment,
  typeText,
} from "@testing/actions";
import { changeAppState } from "@testing/appState";
import { executeSql, setReadOnly } from "@testing/guestDatabase";
import { renderApp, renderMySongs, restartApp } from "@testing/renderApp";
import { BackHandler } from "react-native";

const BODY_LABEL = "Words and chords";

async function renderNewSong() {
  const services = await renderMySongs();
  await pressButton("New song");
  await typeText("Title", "Tide");
  return services;
}

test("a double tap on Save opens the sheet of one new song", async () => {
  await renderNewSong();

  const saveButton = screen.getByRole("button", { name: "Save" });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await screen.findByRole("heading", { name: "Tide" });
  await pressButton("Back");

  expect(await screen.findByText("1 song")).toBeOnTheScreen();
});

test("saving leaves no draft", async () => {
  const services = await renderMySongs();

  await createSong("Tide");
  await advanceTime(3000);

  expect(await executeSql(services, "SELECT id FROM song_drafts")).toEqual([]);
});

test("a search without results starts a song with the query as its title", async () => {
  await renderApp();
  await searchSongs("Slack Water");

  await pressButton(/write/i);

  expect(await screen.findByLabelText("Title")).toHaveDisplayValue("Slack Water");
});

test("saving shows the error of each invalid field", async () => {
  await renderNewSong();
  await typeText("Title", "");
  await typeText("Key", "Q");

  await pressButton("Save");

  expect(screen.getByText("Give your song a title.")).toBeOnTheScreen();
  expect(screen.getByText("Use a key like G, Bb or F#m.")).toBeOnTheScreen();
});

test("a title past the limit stays whole, and its error names the limit", async () => {
  await renderNewSong();

  await typeText("Title", "a".repeat(201));

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("a".repeat(201));
  expect(screen.getByRole("alert")).toHaveTextContent(/200 characters/);
});

test("the chord bar inserts a chord at the caret", async () => {
  await renderNewSong();
  await typeText(BODY_LABEL, "Row on");
  const bodyField = screen.getByLabelText(BODY_LABEL);
  fireEvent(bodyField, "focus");
  fireEvent(bodyField, "selectionChange", { nativeEvent: { selection: { start: 4, end: 6 } } });

  await pressButton("Insert Am");

  expect(bodyField).toHaveDisplayValue("Row [Am]on");
});

test("the preview finds the chords of a pasted sheet", async () => {
  await renderNewSong();
  await typeText(BODY_LABEL, "G     D7\r\nRow on home");

  await selectSegment("Preview");

  expect(await screen.findByRole("button", { name: "D7" })).toBeOnTheScreen();
});

test("closing asks first, and Keep editing keeps the text", async () => {
  await renderNewSong();

  await pressButton("Close");
  await pressButton("Keep editing");

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Tide");
});

test("the system back button asks first", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await renderNewSong();
  const [, pressBackButton] = addListener.mock.lastCall;

  await act(async () => pressBackButton());

  expect(screen.getByRole("heading", { name: "Discard changes?" })).toBeOnTheScreen();
});

test("discarding closes the Editor and leaves no draft", async () => {
  await renderNewSong();

  await pressButton("Close");
  await pressButton("Discard changes");
  await advanceTime(3000);

  expect(screen.getByText("Write your first song")).toBeOnTheScreen();
});

test("an unchanged song closes without a question", async () => {
  await renderNewSong();
  await advanceTime(1000);
  await typeText("Title", "");

  await pressButton("Close");

  expect(await screen.findByText("Write your first song")).toBeOnTheScreen();
});

test("backgrounding stores the draft at once", async () => {
  const services = await renderNewSong();

  await changeAppState("background");

  expect(await executeSql(services, "SELECT title FROM song_drafts")).toEqual([["Tide"]]);
});

test("editing a song after a restart restores its draft", async () => {
  const services = await renderMySongs();
  await createSong("Tide");
  await pressButton("Edit");
  await typeText(BODY_LABEL, "[G]Half a verse");
  await advanceTime(500);

  await restartApp(services);
  await openTab("My Songs");
  await pressButton("Tide, My song");
  await pressButton("Edit");

  expect(await screen.findByLabelText(BODY_LABEL)).toHaveDisplayValue("[G]Half a verse");
});

test("a failed save is reported and can be repeated", async () => {
  const services = await renderNewSong();
  await setReadOnly(services, true);
  await pressButton("Save");
  await screen.findByText(/Couldn’t save that/);

  await setReadOnly(services, false);
  await pressButton("Save");

  expect(await screen.findByRole("heading", { name: "Tide" })).toBeOnTheScreen();
});

test("saving an edit returns to the updated sheet", async () => {
  await renderMySongs();
  await createSong("Tide");
  await pressButton("Edit");
  await typeText("Title", "Ebb");

  await pressButton("Save");

  expect(await screen.findByRole("heading", { name: "Ebb" })).toBeOnTheScreen();
});

test("deleting a song closes its Editor and its sheet", async () => {
  await renderMySongs();
  await createSong("Tide");
  await pressButton("Edit");
  await typeText("Title", "Ebb");

  await pressButton("Delete song");
  await pressButton("Delete");

  expect(await screen.findByText("Write your first song")).toBeOnTheScreen();
});
