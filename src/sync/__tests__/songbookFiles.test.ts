import { createFakeKeyValueStore } from "@testing/fakeStores";
import { buildSong } from "@testing/songs";
import { createInMemorySqlOpener } from "@testing/sqlConnections";

import { createCategory, listCategories } from "@/storage/categories";
import { addFavorites, removeFavorite } from "@/storage/favorites";

import { buildErrorResponse, SERVER_TIME } from "./scriptedServer";
import { createSessionFixture, waitForStatus } from "./sessionFixture";

async function listShownNames(app) {
  return (await listCategories(app.account.database)).map(({ name }) => name);
}

function listPushedNames(app) {
  return app.server.listPushedRecords("categories").map(({ name }) => name);
}

function findFirstCursor(app) {
  return app.server.requests.find(({ path }) => path === "/sync").body.since;
}

/** Ana is signed in, and has synced the category Waltzes. */
async function createSyncedApp() {
  const app = await createSessionFixture();
  await createCategory(app.account.database, "Waltzes");
  await app.signIn();
  app.server.clearRequests();
  return app;
}

test("the first account adopts the guest's songbook", async () => {
  const app = await createSessionFixture();
  await createCategory(app.account.database, "Waltzes");

  await app.signIn();

  expect(await listShownNames(app)).toEqual(["Waltzes"]);
  expect(listPushedNames(app)).toEqual(["Waltzes"]);
});

test("a favorite that the guest removed is not removed from the account", async () => {
  const app = await createSessionFixture();
  await addFavorites(app.account.database, [buildSong("Tide")]);
  await removeFavorite(app.account.database, "Tide");

  await app.signIn();

  expect(app.server.listPushedRecords("favorites")).toEqual([]);
});

test("a favorite removed after a failed sign-in is not removed from the account", async () => {
  const app = await createSessionFixture();
  await addFavorites(app.account.database, [buildSong("Tide")]);
  jest.spyOn(app.services.tokenStore, "writeToken").mockRejectedValueOnce(new Error("Locked"));
  await expect(app.signIn()).rejects.toThrow("Locked");
  await removeFavorite(app.account.database, "Tide");

  await app.signIn();

  expect(app.server.listPushedRecords("favorites")).toEqual([]);
});

test("the songbook stays open after sign-out and a restart", async () => {
  const app = await createSyncedApp();

  await app.session.signOut();
  await app.restart();

  expect(await listShownNames(app)).toEqual(["Waltzes"]);
});

test("the songbook stays open after a 401", async () => {
  const app = await createSyncedApp();
  app.server.queueHandler(() => buildErrorResponse(401, "token_not_valid"));

  await Promise.all([
    waitForStatus(app.session.accountStore, "expired"),
    app.session.requestSync(),
  ]);

  expect(await listShownNames(app)).toEqual(["Waltzes"]);
});

test("signing in again resumes from the cursor, with the edits made meanwhile", async () => {
  const app = await createSyncedApp();
  await app.session.signOut();
  await createCategory(app.account.database, "Reels");

  await app.signIn();

  expect(listPushedNames(app)).toEqual(["Reels"]);
  expect(findFirstCursor(app)).toBe(SERVER_TIME);
});

test("a different account neither sees nor uploads the earlier songbook", async () => {
  const app = await createSyncedApp();
  await app.session.signOut();
  await createCategory(app.account.database, "Reels");

  await app.signIn("ben@example.com");
  await app.restart();

  expect(await listShownNames(app)).toEqual([]);
  expect(listPushedNames(app)).toEqual([]);
});

test("the earlier account gets its songbook back, with its pending records", async () => {
  const app = await createSyncedApp();
  await app.session.signOut();
  await createCategory(app.account.database, "Reels");
  await app.signIn("ben@example.com");

  await app.signIn("ana@example.com");

  expect(await listShownNames(app)).toEqual(["Waltzes", "Reels"]);
  expect(listPushedNames(app)).toEqual(["Reels"]);
});

test("a sign-in that stops after storing its token does not sync the earlier songbook", async () => {
  const app = await createSyncedApp();
  const { writeToken } = app.services.tokenStore;
  app.services.tokenStore.writeToken = async (token) => {
    await writeToken(token);
    throw new Error("Terminated");
  };

  await expect(app.signIn("ben@example.com")).rejects.toThrow("Terminated");
  await app.restart();

  expect(app.account.status).toBe("guest");
});

test("after account deletion, a later account gets the whole songbook", async () => {
  const app = await createSyncedApp();
  await app.session.deleteAccount();
  await app.restart();

  await app.signIn("ben@example.com");

  expect(listPushedNames(app)).toEqual(["Waltzes"]);
  expect(findFirstCursor(app)).toBeNull();
});

test("an account that was deleted elsewhere and created again gets the whole songbook", async () => {
  const app = await createSyncedApp();
  app.server.queueHandler(() => Response.json({ userId: "ana-again", token: "new-token" }));

  await app.signIn("Ana@example.com");

  expect(listPushedNames(app)).toEqual(["Waltzes"]);
});

test("a signed-in account whose file is missing pulls everything, once", async () => {
  const app = await createSyncedApp();
  app.services.openSqlConnection = createInMemorySqlOpener();

  await app.restart();
  await waitForStatus(app.session.progressStore, "idle");
  await app.session.requestSync();

  expect(app.server.requests.map(({ body }) => body.since)).toEqual([null, SERVER_TIME]);
});

describe("a songbook restored from a backup without the account registry", () => {
  async function restartWithoutRegistry(app) {
    app.services.keyValueStore = createFakeKeyValueStore();
    await app.restart();
  }

  test("is not uploaded to a different account", async () => {
    const app = await createSyncedApp();
    await restartWithoutRegistry(app);

    await app.signIn("ben@example.com");

    expect(listPushedNames(app)).toEqual([]);
  });

  test("returns to its own account", async () => {
    const app = await createSyncedApp();
    await restartWithoutRegistry(app);
    await app.signIn("ben@example.com");

    await app.signIn("ana@example.com");

    expect(await listShownNames(app)).toEqual(["Waltzes"]);
  });

  test("is adopted if its account was deleted", async () => {
    const app = await createSyncedApp();
    await app.session.deleteAccount();
    await restartWithoutRegistry(app);

    await app.signIn("ben@example.com");

    expect(listPushedNames(app)).toEqual(["Waltzes"]);
  });
});
