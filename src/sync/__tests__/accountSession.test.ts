import { buildErrorResponse, failRequest, VALID_CODE } from "./scriptedServer";
import { createSessionFixture, waitForStatus } from "./sessionFixture";

test("a new installation is a guest, even if an earlier one left a token", async () => {
  const app = await createSessionFixture();
  await app.services.tokenStore.writeToken("token-of-ana");

  await app.restart();

  expect(app.account).toMatchObject({ status: "guest", email: null });
});

test("a valid code signs in and stores the token", async () => {
  const app = await createSessionFixture();

  await app.signIn();

  expect(app.account).toMatchObject({ status: "signedIn", email: "ana@example.com" });
  expect(await app.services.tokenStore.readToken()).toBe("token-of-ana");
});

test.each([
  ["codeNotValid", () => buildErrorResponse(401, "code_not_valid")],
  ["tooManyAttempts", () => buildErrorResponse(429, "too_many_attempts")],
  ["tooManyAttempts", () => buildErrorResponse(429, "too_many_requests")],
  ["unreachable", () => buildErrorResponse(503, "service_unavailable")],
  ["unreachable", () => new Response("<html>Log in to this Wi-Fi</html>")],
  ["unreachable", failRequest],
])("a verification that fails with %s leaves a guest (case %#)", async (failure, handler) => {
  const app = await createSessionFixture();
  app.server.queueHandler(handler);

  await expect(app.session.verifyCode("ana@example.com", VALID_CODE)).rejects.toMatchObject({
    failure,
  });

  expect(app.account.status).toBe("guest");
});

test.each([
  ["invalidInput", () => buildErrorResponse(422, "unprocessable_entity")],
  ["unreachable", failRequest],
])("a code request can fail with %s", async (failure, handler) => {
  const app = await createSessionFixture();
  app.server.queueHandler(handler);

  await expect(app.session.requestCode("ana")).rejects.toMatchObject({ failure });
});

test("every call has the bearer token until sign-out", async () => {
  const app = await createSessionFixture();
  await app.signIn();
  app.server.clearRequests();

  await app.session.requestSync();
  await app.api.GET("/health");
  await app.session.signOut();
  await app.api.GET("/health");

  expect(app.server.requests.map(({ path, authorization }) => [path, authorization])).toEqual([
    ["/sync", "Bearer token-of-ana"],
    ["/health", "Bearer token-of-ana"],
    ["/auth/sign-out", "Bearer token-of-ana"],
    ["/health", null],
  ]);
});

test("a restart restores the account", async () => {
  const app = await createSessionFixture();
  await app.signIn();

  await app.restart();

  expect(app.account).toMatchObject({ status: "signedIn", email: "ana@example.com" });
});

test("an unreadable token store asks for a new sign-in", async () => {
  const app = await createSessionFixture();
  await app.signIn();
  app.services.tokenStore.readToken = () => Promise.reject(new Error("Could not decrypt"));

  await app.restart();

  expect(app.account.status).toBe("expired");
});

test("sign-out works offline", async () => {
  const app = await createSessionFixture();
  await app.signIn();
  app.server.queueHandler(failRequest);

  await app.session.signOut();

  expect(app.account).toMatchObject({ status: "guest", email: null });
  expect(await app.services.tokenStore.readToken()).toBeNull();
});

test("a 401 signs out, and that state persists across a restart", async () => {
  const app = await createSessionFixture();
  await app.signIn();
  app.server.queueHandler(() => buildErrorResponse(401, "token_not_valid"));

  await Promise.all([
    waitForStatus(app.session.accountStore, "expired"),
    app.session.requestSync(),
  ]);
  await app.restart();

  expect(app.account).toMatchObject({ status: "expired", email: "ana@example.com" });
  expect(await app.services.tokenStore.readToken()).toBeNull();
});

test("a failure to store the sign-out after a 401 is reported as a failed sync", async () => {
  const app = await createSessionFixture();
  await app.signIn();
  app.services.keyValueStore.setItem = () => Promise.reject(new Error("Disk full"));
  app.server.queueHandler(() => buildErrorResponse(401, "token_not_valid"));
  const errors = [];
  app.session.progressStore.subscribe(({ error }) => errors.push(error));

  await app.session.requestSync();
  await app.session.close();

  expect(errors).toContainEqual(new Error("Disk full"));
});

test("a 503 does not sign out", async () => {
  const app = await createSessionFixture();
  await app.signIn();
  app.server.queueHandler(() => buildErrorResponse(503, "service_unavailable"));

  await app.session.requestSync();
  await app.restart();

  expect(app.account.status).toBe("signedIn");
});

test("deleting the account leaves a guest without a token", async () => {
  const app = await createSessionFixture();
  await app.signIn();

  await app.session.deleteAccount();

  expect(app.server.requests.at(-1).path).toBe("/account");
  expect(app.account.status).toBe("guest");
  expect(await app.services.tokenStore.readToken()).toBeNull();
});

test.each([
  ["unreachable", "signedIn", failRequest],
  ["signedOut", "expired", () => buildErrorResponse(401, "token_not_valid")],
])("a deletion that fails with %s leaves the status %s", async (failure, status, handler) => {
  const app = await createSessionFixture();
  await app.signIn();
  app.server.queueHandler(handler);

  await expect(app.session.deleteAccount()).rejects.toMatchObject({ failure });

  expect(app.account.status).toBe(status);
});
