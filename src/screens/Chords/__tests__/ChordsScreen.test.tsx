import { screen, userEvent } from "@testing-library/react-native";
import { pressButton } from "@testing/actions";
import { renderApp } from "@testing/renderApp";

import { encodeWav, synthesizeChord } from "@/lib/audio";

let services;

beforeEach(async () => {
  services = await renderApp();
  await pressButton("Chords");
});

async function typeChord(text) {
  await userEvent.paste(screen.getByLabelText("Chord name"), text);
}

test("choosing a root lists its chords", async () => {
  await pressButton("Eb");

  expect(screen.getByRole("button", { name: "Eb minor" })).toBeOnTheScreen();
});

test("text that is not a chord says so", async () => {
  await typeChord("Xmaj");

  expect(screen.getByText("That isn’t a chord we know")).toBeOnTheScreen();
});

test("the next variation has its own caption", async () => {
  await pressButton("C major");

  await pressButton("Next variation");

  expect(screen.getByText("Barre at fret 3")).toBeOnTheScreen();
});

test("a variation names the tone that it omits", async () => {
  await pressButton("C dominant seventh");

  expect(screen.getByText("Open position · Without G")).toBeOnTheScreen();
});

test("play sounds the variation that is shown", async () => {
  const barreChordWav = encodeWav(synthesizeChord([48, 55, 60, 64, 67], "guitar"));
  await pressButton("C major");
  await pressButton("Next variation");

  await pressButton("Play this chord");

  const [playedWav] = services.audioPlayer.playWav.mock.lastCall;
  expect(Buffer.compare(playedWav, barreChordWav)).toBe(0);
});
