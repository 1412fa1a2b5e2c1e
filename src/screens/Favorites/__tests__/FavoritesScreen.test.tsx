import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { advanceTime, pressButton, runAccessibilityAction, selectOption } from "@testing/actions";
import { createFakeServices } from "@testing/fakeServices";
import { renderSongbook } from "@testing/renderApp";
import { buildSong } from "@testing/songs";

import { createCategory } from "@/storage/categories";
import { addFavorites } from "@/storage/favorites";

const SONGS = [buildSong("Tide"), buildSong("Kite"), buildSong("Anchor")];

function buildReels(songCount) {
  return Array.from({ length: songCount }, (_, index) => buildSong(`Reel ${index + 1}`));
}

function renderFavorites({ songs = SONGS, services = createFakeServices(songs) } = {}) {
  async function seedDatabase(database) {
    await createCategory(database, "Gig");
    await addFavorites(database, songs);
  }
  return renderSongbook("Favorites", seedDatabase, services);
}

/** Services whose database calls `executeUpdate` in place of each update of a favorite. */
function createServicesWithUpdate(executeUpdate) {
  const services = createFakeServices(SONGS);
  async function openSqlConnection(fileName) {
    const connection = await services.openSqlConnection(fileName);
    const executeStatement = (sql, parameters) =>
      sql.startsWith('update "favorites"')
        ? executeUpdate()
        : connection.executeStatement(sql, parameters);
    return { ...connection, executeStatement };
  }
  return { ...services, openSqlConnection };
}

function listTitles() {
  const rows = screen.queryAllByLabelText(/Available offline$/);
  return rows.map((row) => row.props.accessibilityLabel.split(",")[0]);
}

async function runMenuAction(title, actionLabel) {
  await userEvent.longPress(await screen.findByRole("button", { name: new RegExp(`^${title},`) }));
  await pressButton(actionLabel);
}

describe("order", () => {
  test("by title is alphabetical and has no drag handles", async () => {
    await renderFavorites();

    await pressButton("Sort by: Custom");
    await selectOption(/^Title/);

    await waitFor(() => expect(listTitles()).toEqual(["Anchor", "Kite", "Tide"]));
    expect(screen.queryByLabelText("Reorder Tide")).not.toBeOnTheScreen();
  });

  test("changes by a screen reader's action", async () => {
    await renderFavorites();

    await runAccessibilityAction("Reorder Tide", "moveDown");

    await waitFor(() => expect(listTitles()).toEqual(["Kite", "Tide", "Anchor"]));
  });

  test("changes before the write has finished", async () => {
    await renderFavorites({ services: createServicesWithUpdate(() => new Promise(() => {})) });

    await runAccessibilityAction("Reorder Anchor", "moveUp");

    await waitFor(() => expect(listTitles()).toEqual(["Tide", "Anchor", "Kite"]));
  });

  test("is restored when the write fails", async () => {
    const services = createServicesWithUpdate(() => Promise.reject(new Error("SQLITE_FULL")));
    await renderFavorites({ services });

    await runAccessibilityAction("Reorder Anchor", "moveUp");
    await screen.findByText(/Couldn’t save that/);

    await waitFor(() => expect(listTitles()).toEqual(["Tide", "Kite", "Anchor"]));
  });
});

describe("the menu", () => {
  test("moves a song to a category, whose chip then shows only that song", async () => {
    await renderFavorites();

    await runMenuAction("Kite", "Move to category");
    await selectOption(/^Gig/);
    await pressButton("Gig");

    await waitFor(() => expect(listTitles()).toEqual(["Kite"]));
  });

  test("removes a song, and Undo restores its position", async () => {
    await renderFavorites();

    await runMenuAction("Kite", "Remove from favorites");
    await waitFor(() => expect(listTitles()).toEqual(["Tide", "Anchor"]));
    await pressButton("Undo");

    await waitFor(() => expect(listTitles()).toEqual(["Tide", "Kite", "Anchor"]));
  });

  test("shares the cached copy without a connection", async () => {
    const services = createFakeServices();
    services.connectivity.setOnline(false);
    await renderFavorites({ services });

    await runMenuAction("Kite", "Share");
    await advanceTime(0);

    expect(services.shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringContaining("Pull the ropes in"),
    );
  });
});

describe("the removed label", () => {
  test("appears after the catalog answers 404", async () => {
    await renderFavorites({ services: createFakeServices([]) });

    await pressButton(/^Kite,/);
    await pressButton("Back");

    expect(await screen.findByLabelText(/^Kite,.*No longer in catalog/)).toBeOnTheScreen();
  });

  test("does not appear after a server error", async () => {
    const { sendRequest } = await renderFavorites();
    sendRequest.mockResolvedValue(Response.json({ code: "unavailable" }, { status: 503 }));

    await pressButton(/^Kite,/);
    await pressButton("Back");

    expect(await screen.findByLabelText(/^Kite,/)).not.toHaveTextContent(/No longer in catalog/);
  });
});

describe("a long list", () => {
  test("can be filtered by text", async () => {
    await renderFavorites({ songs: buildReels(11) });

    await userEvent.paste(await screen.findByLabelText("Filter songs"), "reel 1");

    await waitFor(() => expect(listTitles()).toEqual(["Reel 1", "Reel 10", "Reel 11"]));
  });

  test("reads further rows when its end is reached", async () => {
    await renderFavorites({ songs: buildReels(70) });
    const header = await screen.findByText("70 songs");
    // Jest has no layout, so rows past the first screen exist only in the list's data.
    const list = screen.root.find((node) => node.props.data?.length === 50);

    fireEvent(header, "endReached");

    await waitFor(() => expect(list.props.data).toHaveLength(70));
  });
});
