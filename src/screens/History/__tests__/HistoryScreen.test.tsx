import { screen, waitFor } from "@testing-library/react-native";
import { pressButton, runAccessibilityAction } from "@testing/actions";
import { renderSongbook } from "@testing/renderApp";
import { buildSong } from "@testing/songs";

import { recordSongView } from "@/storage/history";

const LOCAL_VIEW_TIMES = {
  Anchor: "2030-12-30T10:00",
  Reel: "2031-03-03T10:00",
  Kite: "2031-03-06T23:59",
  Gull: "2031-03-07T00:01",
  Tide: "2031-03-07T09:30",
};

beforeEach(async () => {
  await renderSongbook("History", async (database) => {
    for (const [title, time] of Object.entries(LOCAL_VIEW_TIMES)) {
      jest.setSystemTime(new Date(time));
      await recordSongView(database, buildSong(title));
    }
  });
  await screen.findByText("Today");
});

test("entries are grouped by local day, newest first", () => {
  const texts = screen.getAllByText(/day|2030|^(Anchor|Reel|Kite|Gull|Tide)$/);

  expect(texts.map((text) => text.props.children)).toEqual([
    "Today",
    "Tide",
    "Gull",
    "Yesterday",
    "Kite",
    "Monday, March 3",
    "Reel",
    "December 30, 2030",
    "Anchor",
  ]);
});

test("a screen reader's action removes an entry", async () => {
  await runAccessibilityAction(/^Kite,/, "remove");

  await waitFor(() => expect(screen.queryByText("Kite")).not.toBeOnTheScreen());
});

test("Clear all empties the history once it is confirmed", async () => {
  await pressButton("Clear all");
  await pressButton("Clear history");

  expect(await screen.findByText("No history yet")).toBeOnTheScreen();
});

test("a cancelled Clear all keeps the history", async () => {
  await pressButton("Clear all");
  await pressButton("Cancel");

  expect(screen.getByText("Tide")).toBeOnTheScreen();
});
