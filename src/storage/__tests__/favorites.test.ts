import { openTestDatabase } from "@testing/database";
import { buildSong } from "@testing/songs";

import { createCategory } from "../categories";
import {
  addFavorites,
  getFavorite,
  listFavorites,
  markFavoriteRemoved,
  moveFavorite,
  refreshFavorite,
  removeFavorite,
  restoreFavorite,
  setFavoriteCategory,
} from "../favorites";
import { deriveRecordId } from "../records";
import { favorites } from "../schema";

let database;
let clock;

beforeEach(async () => {
  ({ database, clock } = await openTestDatabase());
});

function addTitles(...titles) {
  return addFavorites(
    database,
    titles.map((title) => buildSong(title)),
  );
}

async function listTitles(options = {}) {
  const rows = await listFavorites(database, { sortOrder: "custom", limit: 100, ...options });
  return rows.map((row) => row.title);
}

function moveTitle(title, side, targetTitle) {
  const id = deriveRecordId("favorites", title);
  return moveFavorite(database, { id, side, targetId: deriveRecordId("favorites", targetTitle) });
}

async function listTitlesEditedAt(time) {
  const rows = await database.read((orm) => orm.select().from(favorites));
  return rows.filter((row) => row.updatedAt === time).map((row) => row.cachedTitle);
}

describe("adding", () => {
  test("stores the whole song", async () => {
    const song = buildSong("Tide", { type: "tab", videoId: "abcdefghijk" });

    await addFavorites(database, [song]);

    expect((await getFavorite(database, "Tide")).song).toEqual(song);
  });

  test("puts a new favorite last", async () => {
    await addTitles("C", "B");
    await addTitles("A");

    expect(await listTitles()).toEqual(["C", "B", "A"]);
  });

  test("stores more songs than one statement has parameters for", async () => {
    await addTitles(...Array.from({ length: 2000 }, (_, index) => `Reel ${index}`));

    expect(await listTitles({ limit: 3000 })).toHaveLength(2000);
  });

  test("skips songs that are saved already", async () => {
    await addTitles("A");

    expect(await addTitles("A", "B")).toBe(1);
  });

  test("works again after a removal", async () => {
    await addTitles("A", "B");
    await removeFavorite(database, "A");

    await addTitles("A");

    expect(await listTitles()).toEqual(["B", "A"]);
  });
});

test("a restored favorite has its earlier position", async () => {
  await addTitles("A", "B");

  await restoreFavorite(database, await removeFavorite(database, "A"));

  expect(await listTitles()).toEqual(["A", "B"]);
});

describe("listing", () => {
  test("by title ignores case and accents", async () => {
    await addTitles("Zinc", "Água", "bell");

    expect(await listTitles({ sortOrder: "title" })).toEqual(["Água", "bell", "Zinc"]);
  });

  test("by artist", async () => {
    await addFavorites(database, [
      buildSong("A", { artist: "Yara" }),
      buildSong("B", { artist: "Ines" }),
    ]);

    expect(await listTitles({ sortOrder: "artist" })).toEqual(["B", "A"]);
  });

  test("by date added puts the newest first", async () => {
    await addTitles("Earlier");
    clock.time += 1000;
    await addTitles("Later");

    expect(await listTitles({ sortOrder: "addedAt" })).toEqual(["Later", "Earlier"]);
  });

  test("filters by words of the title and artist in any order", async () => {
    await addTitles("Café Waltz", "Tide");

    expect(await listTitles({ filterText: "ferry cafe" })).toEqual(["Café Waltz"]);
  });
});

describe("moving", () => {
  test("to the top", async () => {
    await addTitles("A", "B", "C");

    await moveTitle("C", "before", "A");

    expect(await listTitles()).toEqual(["C", "A", "B"]);
  });

  test("to the end", async () => {
    await addTitles("A", "B", "C");

    await moveTitle("A", "after", "C");

    expect(await listTitles()).toEqual(["B", "C", "A"]);
  });

  test("writes one row", async () => {
    await addTitles("A", "B", "C");
    clock.time += 1000;

    await moveTitle("C", "after", "A");

    expect(await listTitlesEditedAt(clock.time)).toEqual(["C"]);
  });

  test("still works once a gap is used up", async () => {
    await addTitles("A", "B", "C", "D");

    for (let moveCount = 0; moveCount < 20; moveCount++) {
      await moveTitle("B", "after", "A");
      await moveTitle("C", "after", "A");
    }

    expect(await listTitles()).toEqual(["A", "C", "B", "D"]);
  });

  test("works among equal sort indexes, as two devices can leave them", async () => {
    await addTitles("A", "B", "C", "D");
    await database.write({ recordTypes: [], isLocalEdit: false }, (orm) =>
      orm.update(favorites).set({ sortIndex: 7 }),
    );
    const [first, second, third, fourth] = await listTitles();

    await moveTitle(fourth, "after", first);

    expect(await listTitles()).toEqual([first, fourth, second, third]);
  });

  test("next to a favorite that was removed meanwhile keeps the order", async () => {
    await addTitles("A", "B", "C");
    await removeFavorite(database, "A");

    await moveTitle("C", "before", "A");

    expect(await listTitles()).toEqual(["B", "C"]);
  });

  test("inside a category leaves the other songs' order alone", async () => {
    const categoryId = await createCategory(database, "Gig");
    await addTitles("Gig 1", "X", "Gig 2", "Y");
    await setFavoriteCategory(database, "Gig 1", categoryId);
    await setFavoriteCategory(database, "Gig 2", categoryId);

    await moveTitle("Gig 1", "after", "Gig 2");

    expect(await listTitles()).toEqual(["X", "Gig 2", "Gig 1", "Y"]);
  });
});

describe("the cached copy", () => {
  const newerSong = buildSong("A", { body: "[D]New", updatedAt: Date.parse("2025-02-01") });

  test("is replaced by a newer catalog version", async () => {
    await addTitles("A");

    await refreshFavorite(database, newerSong);

    expect((await getFavorite(database, "A")).song.body).toBe("[D]New");
  });

  test("is not replaced by an older catalog version", async () => {
    await addFavorites(database, [newerSong]);

    await refreshFavorite(database, buildSong("A"));

    expect((await getFavorite(database, "A")).song.body).toBe("[D]New");
  });

  test("keeps its category and position when refreshed", async () => {
    const categoryId = await createCategory(database, "Gig");
    await addFavorites(database, [buildSong("A"), buildSong("B")], categoryId);

    await refreshFavorite(database, newerSong);

    expect(await listTitles({ categoryId })).toEqual(["A", "B"]);
  });

  test("is refreshed without counting as an edit", async () => {
    await addTitles("A");
    clock.time += 1000;

    await refreshFavorite(database, newerSong);

    expect(await listTitlesEditedAt(clock.time)).toEqual([]);
  });

  test("is kept when the song leaves the catalog", async () => {
    await addTitles("A");

    await markFavoriteRemoved(database, "A");

    expect(await getFavorite(database, "A")).toMatchObject({
      isRemovedFromCatalog: true,
      song: buildSong("A"),
    });
  });

  test("loses its label when the song returns to the catalog", async () => {
    await addTitles("A");
    await markFavoriteRemoved(database, "A");

    await refreshFavorite(database, buildSong("A"));

    expect(await getFavorite(database, "A")).toMatchObject({ isRemovedFromCatalog: false });
  });
});
