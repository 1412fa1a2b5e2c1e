import { openTestDatabase } from "@testing/database";

import { getSongPrefs, updateSongPrefs } from "../songPrefs";

test("changing one pref keeps the others", async () => {
  const { database } = await openTestDatabase();
  await updateSongPrefs(database, "s1", { transpose: 2 });

  await updateSongPrefs(database, "s1", { capo: 3 });

  expect(await getSongPrefs(database, "s1")).toMatchObject({ transpose: 2, capo: 3 });
});

test("prefs belong to one song", async () => {
  const { database } = await openTestDatabase();

  await updateSongPrefs(database, "s1", { transpose: 2 });

  expect(await getSongPrefs(database, "s2")).toMatchObject({ transpose: 0 });
});

test("pinned voicings read back as stored", async () => {
  const { database } = await openTestDatabase();
  const pinnedVoicings = [
    { symbol: "C", instrument: "piano", tuningId: null, positions: [64, 67, 72] },
  ];

  await updateSongPrefs(database, "s1", { pinnedVoicings });

  expect(await getSongPrefs(database, "s1")).toMatchObject({ pinnedVoicings });
});
