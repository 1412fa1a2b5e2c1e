import { openTestDatabase } from "@testing/database";
import { createFakeCatalog } from "@testing/fakeCatalog";
import { buildSong } from "@testing/songs";

import { createApiClient } from "@/api/client";
import { addFavorites, getFavorite } from "@/storage/favorites";

import { saveCatalogSongs } from "../saveCatalogSongs";

const SONGS = Array.from({ length: 70 }, (_, index) => buildSong(`Reel ${index}`));

let database;

beforeEach(async () => {
  ({ database } = await openTestDatabase());
});

function saveSongs(sendRequest, onProgress = jest.fn()) {
  const api = createApiClient({ apiUrl: "https://api.example.com", sendRequest });
  const songRefs = SONGS.map((song) => song.songRef);
  return saveCatalogSongs(api, database, { songRefs, categoryId: null }, onProgress);
}

test("stores each whole song", async () => {
  await saveSongs(createFakeCatalog(SONGS));

  expect((await getFavorite(database, "Reel 69")).song).toEqual(SONGS[69]);
});

test("reports progress before each batch of 30", async () => {
  const onProgress = jest.fn();

  await saveSongs(createFakeCatalog(SONGS), onProgress);

  expect(onProgress.mock.calls).toEqual([[0], [30], [60]]);
});

test("does not download songs that are saved already", async () => {
  const sendRequest = jest.fn();
  await addFavorites(database, SONGS);

  await saveSongs(sendRequest);

  expect(sendRequest).not.toHaveBeenCalled();
});

test("counts a song that has left the catalog as failed", async () => {
  const outcome = await saveSongs(createFakeCatalog(SONGS.slice(1)));

  expect(outcome).toEqual({ addedCount: 69, alreadySavedCount: 0, failedCount: 1 });
});

test("stops at a failed request and keeps the batches before it", async () => {
  const sendRequest = jest
    .fn(createFakeCatalog(SONGS))
    .mockImplementationOnce(createFakeCatalog(SONGS))
    .mockResolvedValueOnce(new Response(null, { status: 503 }));

  const outcome = await saveSongs(sendRequest);

  expect(outcome).toEqual({ addedCount: 30, alreadySavedCount: 0, failedCount: 40 });
});
