import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import {
  advanceTime,
  openSong,
  pressButton,
  runAccessibilityAction,
  searchSongs,
  selectSegment,
} from "@testing/actions";
import { createFakeServices } from "@testing/fakeServices";
import { renderApp, renderSheet, restartApp } from "@testing/renderApp";
import { buildSong } from "@testing/songs";

async function renderSearchResult(catalogSongs) {
  const services = await renderApp(createFakeServices(catalogSongs));
  await searchSongs("tide");
  await screen.findByRole("button", { name: /^Low Tide,/ });
  return services;
}

async function openFavoriteRemovedFromCatalog() {
  const catalogSongs = [buildSong("Low Tide")];
  await renderSearchResult(catalogSongs);
  await pressButton(/^Low Tide,/);
  await pressButton("Add to favorites");
  await pressButton("Back");
  catalogSongs.pop();
  await pressButton(/^Low Tide,/);
}

test("a pressed chord opens the diagram of its transposed symbol", async () => {
  await renderSheet({ body: "[C]mist", key: "C" });
  await pressButton("Transpose up");
  await pressButton("Transpose up");

  await userEvent.press(await screen.findByLabelText("D"));

  expect(await screen.findByText("D major")).toBeOnTheScreen();
});

test("the instrument chosen in a diagram can become the song's instrument", async () => {
  await renderSheet({ body: "[C]mist", key: "C" });
  await pressButton("C diagram");
  await selectSegment("Ukulele");
  await pressButton("Close");

  await pressButton("Switch");

  expect(screen.getByRole("img")).toHaveAccessibleName(/^String 4 open\. String 3 open/);
});

test("quick presses of + lose no step", async () => {
  await renderSheet();
  const button = screen.getByRole("button", { name: "Transpose up" });

  for (let pressCount = 0; pressCount < 5; pressCount += 1) {
    fireEvent.press(button);
  }
  await advanceTime(1000);

  expect(screen.getByLabelText("Transposed by +5")).toBeOnTheScreen();
});

test("the offset stops at -11", async () => {
  await renderSheet();
  const button = screen.getByRole("button", { name: "Transpose down" });

  for (let pressCount = 0; pressCount < 13; pressCount += 1) {
    fireEvent.press(button);
  }
  await advanceTime(1000);

  expect(screen.getByLabelText("Transposed by −11")).toBeOnTheScreen();
});

test("reset restores the written chords", async () => {
  await renderSheet();
  await pressButton("Transpose up");

  await pressButton("Reset transposition");

  expect(await screen.findByLabelText("Em7")).toBeOnTheScreen();
});

test("the offset survives a restart", async () => {
  const services = await renderSheet();
  await pressButton("Transpose down");
  await advanceTime(1000);

  await restartApp(services);
  await openSong("Low Tide");

  expect(screen.getByLabelText("D#m7")).toBeOnTheScreen();
});

test("a speed set by a screen reader survives a restart", async () => {
  const services = await renderSheet();
  await runAccessibilityAction("Scroll speed", "increment");
  await advanceTime(1000);

  await restartApp(services);
  await openSong("Low Tide");

  expect(screen.getByLabelText("Scroll speed")).toHaveAccessibilityValue({ text: "3" });
});

test("a transposed tab keeps its frets and says so", async () => {
  await renderSheet({ body: "{sot}\nA|--2/4--4\\2--|\nE|--0-------0-|\n{eot}" });

  await pressButton("Transpose up");

  expect(await screen.findByText("Tab frets are not transposed")).toBeOnTheScreen();
  expect(screen.getByText(/A\|--2\/4--4\\2--\|/)).toBeOnTheScreen();
});

test("the chord diagrams can be hidden", async () => {
  await renderSheet();

  await pressButton("Hide chord diagrams");

  expect(screen.queryAllByRole("img")).toEqual([]);
});

test("an unreachable catalog offers a retry", async () => {
  const { sendRequest } = await renderSearchResult([buildSong("Low Tide")]);
  sendRequest.mockRejectedValueOnce(new TypeError("Network request failed"));
  await pressButton(/^Low Tide,/);

  await pressButton("Try again");

  expect(await screen.findByText("Pull the ropes in")).toBeOnTheScreen();
});

test("a song that left the catalog is not found", async () => {
  const catalogSongs = [buildSong("Low Tide")];
  await renderSearchResult(catalogSongs);
  catalogSongs.pop();

  await pressButton(/^Low Tide,/);

  expect(await screen.findByText("Song not found")).toBeOnTheScreen();
});

test("a favorite that left the catalog shows its copy with a label", async () => {
  await openFavoriteRemovedFromCatalog();

  expect(await screen.findByText("No longer in catalog")).toBeOnTheScreen();
  expect(screen.getByText("Pull the ropes in")).toBeOnTheScreen();
});

test("the sheet stays open when its only copy is removed from favorites", async () => {
  await openFavoriteRemovedFromCatalog();
  await screen.findByText("No longer in catalog");

  await pressButton("Remove from favorites");

  expect(await screen.findByRole("button", { name: "Add to favorites" })).toBeOnTheScreen();
  expect(screen.getByText("Pull the ropes in")).toBeOnTheScreen();
});
