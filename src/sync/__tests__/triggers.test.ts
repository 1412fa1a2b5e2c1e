import { createCategory } from "@/storage/categories";

import { buildSyncResponse, failRequest, VALID_CODE } from "./scriptedServer";
import { createSessionFixture, waitForStatus } from "./sessionFixture";

jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
afterEach(() => jest.clearAllTimers());

async function createSignedInApp() {
  const app = await createSessionFixture();
  await app.signIn();
  app.server.clearRequests();
  return app;
}

function recordStatuses(app) {
  const statuses = [];
  app.session.progressStore.subscribe(({ status }) => statuses.push(status));
  return statuses;
}

test("signing in starts a sync", async () => {
  const app = await createSessionFixture();
  const syncEnd = waitForStatus(app.session.progressStore, "idle");

  await app.session.verifyCode("ana@example.com", VALID_CODE);
  await syncEnd;

  expect(app.server.requests.map(({ path }) => path)).toEqual(["/auth/verify", "/sync"]);
});

test("starting the app starts a sync", async () => {
  const app = await createSignedInApp();

  await app.restart();
  await waitForStatus(app.session.progressStore, "idle");

  expect(app.server.requests).toHaveLength(1);
});

test("a socket event starts a sync", async () => {
  const app = await createSignedInApp();

  app.socketListeners.forEach((onChange) => onChange());
  await waitForStatus(app.session.progressStore, "idle");

  expect(app.server.requests).toHaveLength(1);
});

test("a sync starts 10 s after a local change, even if more changes follow", async () => {
  const app = await createSignedInApp();
  const statuses = recordStatuses(app);
  const syncEnd = waitForStatus(app.session.progressStore, "idle");
  await createCategory(app.account.database, "Waltzes");

  await jest.advanceTimersByTimeAsync(9_999);
  await createCategory(app.account.database, "Reels");
  expect(statuses).toEqual([]);

  await jest.advanceTimersByTimeAsync(1);
  await syncEnd;
  expect(app.server.listPushedRecords("categories")).toHaveLength(2);
});

test("a sync schedules no further sync", async () => {
  const app = await createSignedInApp();
  await createCategory(app.account.database, "Waltzes");

  await app.session.requestSync();

  expect(jest.getTimerCount()).toBe(0);
});

test("the requests that arrive during a sync share one run after it", async () => {
  const app = await createSignedInApp();
  const statuses = recordStatuses(app);
  const laterRuns = [];
  app.server.queueHandler(() => {
    laterRuns.push(app.session.requestSync(), app.session.requestSync());
    return buildSyncResponse();
  });

  await app.session.requestSync();
  await Promise.all(laterRuns);

  expect(statuses).toEqual(["syncing", "idle", "syncing", "idle"]);
});

test("the status is failed until a later sync succeeds", async () => {
  const app = await createSignedInApp();
  const statuses = recordStatuses(app);
  app.server.queueHandler(failRequest);

  await app.session.requestSync();
  await app.session.requestSync();

  expect(statuses).toEqual(["syncing", "failed", "syncing", "idle"]);
});

test("Sync now sends a rejected record again", async () => {
  const app = await createSignedInApp();
  await createCategory(app.account.database, "Waltzes");
  const rejected = [{ recordType: "categories", index: 0, id: null, reason: "Not valid." }];
  app.server.queueHandler(() => buildSyncResponse({ rejected }));
  await app.session.requestSync();

  await app.session.syncNow();

  expect(app.server.listPushedRecords("categories")).toHaveLength(2);
});

test("nothing syncs after sign-out", async () => {
  const app = await createSignedInApp();
  await createCategory(app.account.database, "Waltzes");

  await app.session.signOut();
  await jest.advanceTimersByTimeAsync(10_000);
  await app.session.requestSync();

  expect(app.server.requests.map(({ path }) => path)).toEqual(["/auth/sign-out"]);
  expect(app.socketListeners.size).toBe(0);
});
