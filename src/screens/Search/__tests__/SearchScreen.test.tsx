import { act, fireEvent, screen } from "@testing-library/react-native";
import { advanceTime, pressButton, searchSongs } from "@testing/actions";
import { createFakeCatalog } from "@testing/fakeCatalog";
import { createFakeServices } from "@testing/fakeServices";
import { renderApp } from "@testing/renderApp";
import { buildSong } from "@testing/songs";

const SONGS = [buildSong("Low Tide"), buildSong("Paper Kite", { type: "tab" })];

function renderWithCatalog(songs = SONGS) {
  return renderApp(createFakeServices(songs));
}

async function submitAndClearQuery(query) {
  await searchSongs(query);
  fireEvent(screen.getByLabelText("Search songs"), "submitEditing");
  await pressButton("Clear text");
}

test("a result shows its title, artist, type and rating count", async () => {
  await renderWithCatalog();

  await searchSongs("kite");

  expect(
    await screen.findByRole("button", { name: "Paper Kite, The Ferrymen, Tab, 12 ratings" }),
  ).toBeOnTheScreen();
});

test("one character sends no request", async () => {
  const { sendRequest } = await renderWithCatalog();

  await searchSongs("k");
  await advanceTime(1000);

  expect(sendRequest).not.toHaveBeenCalled();
});

test("typing within 300 ms sends one request", async () => {
  const { sendRequest } = await renderWithCatalog();

  await searchSongs("ki");
  await advanceTime(290);
  await searchSongs("kite");
  await advanceTime(300);

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

test("a query past the limit names the limit", async () => {
  await renderWithCatalog();

  await searchSongs("a".repeat(101));

  expect(screen.getByRole("alert")).toHaveTextContent(/up to 100 characters/);
});

test("Load more appends the next page", async () => {
  await renderWithCatalog(Array.from({ length: 34 }, (_, index) => buildSong(`Reel ${index}`)));
  await searchSongs("reel");

  await pressButton("Load more");

  expect(await screen.findByText("34 songs")).toBeOnTheScreen();
});

test("no match says so", async () => {
  await renderWithCatalog();

  await searchSongs("polka");

  expect(await screen.findByText("No songs found")).toBeOnTheScreen();
});

test("a late response does not replace a newer one", async () => {
  const { sendRequest } = await renderWithCatalog();
  sendRequest.mockImplementationOnce(
    (request) =>
      new Promise((resolve) => setTimeout(resolve, 5000, createFakeCatalog(SONGS)(request))),
  );
  await searchSongs("tide");
  await advanceTime(300);
  await searchSongs("kite");
  await screen.findByText("Paper Kite");

  await advanceTime(5000);

  expect(screen.queryByText("Low Tide")).not.toBeOnTheScreen();
});

test("a slow search shows its progress above the earlier results", async () => {
  const { sendRequest } = await renderWithCatalog();
  await searchSongs("tide");
  await screen.findByText("Low Tide");
  sendRequest.mockReturnValueOnce(new Promise(() => {}));

  await searchSongs("kite");

  expect(await screen.findByLabelText("Searching")).toBeOnTheScreen();
  expect(screen.getByText("Low Tide")).toBeOnTheScreen();
});

test("a failed search keeps the earlier results under the offline banner", async () => {
  const { connectivity } = await renderWithCatalog();
  await searchSongs("tide");
  await screen.findByText("Low Tide");
  act(() => connectivity.setOnline(false));

  await searchSongs("kite");
  await screen.findByRole("button", { name: "Try again" });

  expect(screen.getByRole("alert")).toHaveTextContent("You’re offline");
  expect(screen.getByText("Low Tide")).toBeOnTheScreen();
});

test("a failed search runs again when the connection returns", async () => {
  const { connectivity } = await renderWithCatalog();
  act(() => connectivity.setOnline(false));
  await searchSongs("kite");
  await screen.findByRole("button", { name: "Try again" });

  act(() => connectivity.setOnline(true));

  expect(await screen.findByText("Paper Kite")).toBeOnTheScreen();
});

test("a recent search can be run again", async () => {
  await renderWithCatalog();
  await submitAndClearQuery("kite");

  await pressButton("kite");

  expect(await screen.findByText("Paper Kite")).toBeOnTheScreen();
});

test("a recent search can be removed", async () => {
  await renderWithCatalog();
  await submitAndClearQuery("kite");

  await pressButton("Remove kite from recent searches");

  expect(await screen.findByText("What shall we play?")).toBeOnTheScreen();
});
