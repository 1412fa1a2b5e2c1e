import { openTestDatabase } from "@testing/database";
import { buildSong } from "@testing/songs";

import {
  clearHistory,
  listHistory,
  recordSongView,
  removeHistoryEntry,
  restoreHistoryEntry,
} from "../history";

const MINUTE_MS = 60_000;

let database;
let clock;

beforeEach(async () => {
  ({ database, clock } = await openTestDatabase());
});

async function viewSongAfter(delayMs, title) {
  clock.time += delayMs;
  await recordSongView(database, buildSong(title));
}

async function listTitles() {
  return (await listHistory(database)).map((entry) => entry.title);
}

test("reopening a song within 10 minutes moves its entry to the top", async () => {
  await viewSongAfter(0, "A");
  await viewSongAfter(MINUTE_MS, "B");
  await viewSongAfter(9 * MINUTE_MS, "A");

  expect(await listTitles()).toEqual(["A", "B"]);
});

test("reopening a song after 10 minutes adds an entry", async () => {
  await viewSongAfter(0, "A");
  await viewSongAfter(10 * MINUTE_MS + 1, "A");

  expect(await listTitles()).toEqual(["A", "A"]);
});

test("the 501st entry drops the oldest for good", async () => {
  for (let songNumber = 1; songNumber <= 501; songNumber++) {
    await viewSongAfter(1000, `Song ${songNumber}`);
  }
  const [newestEntry] = await listHistory(database);

  await removeHistoryEntry(database, newestEntry.id);

  expect((await listTitles()).at(-1)).toBe("Song 2");
});

test("a restored entry has its earlier position", async () => {
  await viewSongAfter(0, "A");
  await viewSongAfter(MINUTE_MS, "B");
  const [, olderEntry] = await listHistory(database);
  await removeHistoryEntry(database, olderEntry.id);

  await restoreHistoryEntry(database, olderEntry);

  expect(await listTitles()).toEqual(["B", "A"]);
});

test("clearing removes every entry", async () => {
  await viewSongAfter(0, "A");

  await clearHistory(database);

  expect(await listTitles()).toEqual([]);
});
