import { screen, userEvent } from "@testing-library/react-native";
import { pressButton, selectOption, selectSegment } from "@testing/actions";
import { renderSheet } from "@testing/renderApp";

const CAPO_SONG = { body: "{capo: 3}\n[G]Pull the [C]ropes [D]in" };

test("G shapes with capo 3 sound in Bb", async () => {
  await renderSheet(CAPO_SONG);

  expect(screen.getByRole("button", { name: "Key Bb" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Capo 3 · G shapes" })).toBeOnTheScreen();
});

test("another capo position changes the shapes and keeps the key", async () => {
  await renderSheet(CAPO_SONG);
  await pressButton(/^Capo 3/);

  await selectOption(/^Capo 1,/);

  expect(await screen.findByLabelText("E")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Key Bb" })).toBeOnTheScreen();
});

test("the capo picker marks the easiest position", async () => {
  await renderSheet({ key: "Ab", body: "[Ab]Pull [Db]the [Eb]ropes [Fm]in" });

  await pressButton("No capo");

  expect(screen.getByLabelText("Capo 1, Easiest · G shapes · no barre chords")).toBeOnTheScreen();
});

test("the piano shows the sounding chords and no capo", async () => {
  await renderSheet(CAPO_SONG, { instrument: "piano" });

  expect(screen.getByLabelText("Eb")).toBeOnTheScreen();
  expect(screen.queryByText(/capo/i)).toBeNull();
});

test("a capo shape's diagram shows the sounding chord on the piano", async () => {
  await renderSheet(CAPO_SONG);
  await userEvent.press(screen.getByLabelText("G"));

  await selectSegment("Piano");

  expect(screen.getByText("Bb major")).toBeOnTheScreen();
});

test("the song's own capo position is marked as written", async () => {
  await renderSheet(CAPO_SONG);

  await pressButton(/^Capo 3/);

  expect(screen.getByText("Capo 3 (as written)")).toBeOnTheScreen();
});

test("no capo position of a transposed song is marked as written", async () => {
  await renderSheet(CAPO_SONG);
  await pressButton("Transpose up");

  await pressButton(/^Capo 3/);

  expect(screen.queryByText(/as written/)).not.toBeOnTheScreen();
});

test("the original key keeps its spelling when sharps are chosen", async () => {
  await renderSheet({ key: "Eb", body: "[Eb]Pull" });
  await pressButton("Key Eb");

  await selectSegment("Sharps");
  await screen.findByRole("button", { name: "G#" });

  expect(screen.getByText("Originally in Eb")).toBeOnTheScreen();
});

test("choosing a key transposes by the shortest distance", async () => {
  await renderSheet();
  await pressButton("Key G");

  await pressButton("E");
  await pressButton("Close");

  expect(await screen.findByLabelText("Transposed by −3")).toBeOnTheScreen();
});
