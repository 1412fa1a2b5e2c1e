import { createFakeKeyValueStore } from "@testing/fakeStores";

import { listRecentSearches, prependRecentSearch } from "../recentSearches";
import { loadSettings } from "../settings";

async function createStoreWith(key, value) {
  const store = createFakeKeyValueStore();
  await store.setItem(key, value);
  return store;
}

describe("settings", () => {
  test("have defaults on a fresh install", async () => {
    expect(await loadSettings(createFakeKeyValueStore())).toMatchObject({
      theme: "system",
      instrument: "guitar",
      fontSize: 15,
    });
  });

  test("keep their valid values beside an invalid one", async () => {
    const store = await createStoreWith("settings.v1", '{"theme":"dark","fontSize":99}');

    expect(await loadSettings(store)).toMatchObject({ theme: "dark", fontSize: 15 });
  });

  test("have defaults when the stored text is not JSON", async () => {
    const store = await createStoreWith("settings.v1", '{"theme":');

    expect(await loadSettings(store)).toMatchObject({ theme: "system" });
  });
});

describe("recent searches", () => {
  test("list a repeated query once, first", () => {
    expect(prependRecentSearch(["blues", "Oasis"], "oasis")).toEqual(["oasis", "blues"]);
  });

  test("keep the newest ten", () => {
    expect(prependRecentSearch([..."abcdefghij"], "k")).toEqual([..."kabcdefghi"]);
  });

  test("are empty when the stored value is not a list of texts", async () => {
    expect(await listRecentSearches(await createStoreWith("recentSearches.v1", "[1]"))).toEqual([]);
  });
});
