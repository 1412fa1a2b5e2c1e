import { act, screen, userEvent } from "@testing-library/react-native";
import { pressButton, searchSongs, selectOption } from "@testing/actions";
import { createFakeServices } from "@testing/fakeServices";
import { renderSongbook } from "@testing/renderApp";
import { buildSong } from "@testing/songs";

import { addFavorites } from "@/storage/favorites";
import { createUserSongs, getUserSong } from "@/storage/userSongs";

const SONGS = [buildSong("Low Tide"), buildSong("High Tide"), buildSong("Neap Tide")];

let services;

async function seedDatabase(database) {
  const [id] = await createUserSongs(database, [
    { title: "My Tide", artist: "", key: "", body: "" },
  ]);
  await addFavorites(database, [SONGS[0], await getUserSong(database, id)]);
}

async function saveAllWithoutCategory() {
  await pressButton("Save all to favorites");
  await selectOption("No category");
}

beforeEach(async () => {
  services = await renderSongbook("Search", seedDatabase, createFakeServices(SONGS));
});

describe("with results", () => {
  beforeEach(async () => {
    await searchSongs("tide");
    await screen.findByText("3 songs");
  });

  test("only the saved song is marked", async () => {
    expect(await screen.findByLabelText(/In favorites$/)).toHaveTextContent(/Low Tide/);
  });

  test("Save all can create a category, which gets only the added songs", async () => {
    await pressButton("Save all to favorites");
    await pressButton("New category");
    await userEvent.paste(screen.getByLabelText("Category name"), "Sea");
    await pressButton("Create");
    await screen.findByText("Added 2, 1 already saved");

    await pressButton("Save all to favorites");

    expect(await screen.findByRole("radio", { name: "Sea, 2 songs" })).toBeOnTheScreen();
  });

  test("Save all shows its progress", async () => {
    services.sendRequest.mockReturnValueOnce(new Promise(() => {}));

    await saveAllWithoutCategory();

    expect(await screen.findByRole("progressbar", { name: "Saving… 1 of 3" })).toBeOnTheScreen();
  });

  test("a failed Save all is reported and can be retried", async () => {
    services.sendRequest.mockRejectedValueOnce(new TypeError("Network request failed"));
    await saveAllWithoutCategory();
    await screen.findByText("Added 0, 1 already saved, 2 couldn’t be downloaded");

    await pressButton("Try again");

    expect(await screen.findByText("Added 2, 1 already saved")).toBeOnTheScreen();
  });

  test("going offline offers Favorites beside them", async () => {
    act(() => services.connectivity.setOnline(false));
    await searchSongs("polka");

    await pressButton("Open Favorites");

    expect(await screen.findByLabelText(/^Low Tide,.*Available offline$/)).toBeOnTheScreen();
  });
});

describe("offline", () => {
  beforeEach(() => act(async () => services.connectivity.setOnline(false)));

  test("own songs and favorites match, each once", async () => {
    await searchSongs("tide");

    const rows = await screen.findAllByLabelText(/ Tide,/);

    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      expect.stringMatching(/^My Tide/),
      expect.stringMatching(/^Low Tide/),
    ]);
  });

  test("a query without a match counts the saved songs", async () => {
    await searchSongs("polka");

    expect(await screen.findByText(/Your 2 saved songs open without one/)).toBeOnTheScreen();
  });
});
