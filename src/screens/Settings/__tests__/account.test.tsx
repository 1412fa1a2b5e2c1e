import { act, screen, userEvent } from "@testing-library/react-native";
import { advanceTime, openSong, pressButton } from "@testing/actions";
import { changeAppState } from "@testing/appState";
import { createFakeAccountServices } from "@testing/fakeAccountServices";
import { signIn } from "@testing/signIn";
import { buildSong } from "@testing/songs";

function signInWithCatalog() {
  return signIn(createFakeAccountServices([buildSong("Low Tide")]));
}

/** Writes one record, a history entry, and returns to Settings. */
async function viewSong() {
  await pressButton("Back");
  await openSong("Low Tide");
  await pressButton("Back");
  await pressButton("Settings");
}

async function pressAndConfirm(name) {
  await pressButton(name);
  await userEvent.press(screen.getAllByRole("button", { name }).at(-1));
}

test("a change made offline counts as pending", async () => {
  const { connectivity } = await signInWithCatalog();
  await viewSong();
  act(() => connectivity.setOnline(false));

  await advanceTime(10_000);

  expect(await screen.findByText("Synced just now · 1 pending")).toBeOnTheScreen();
});

test("the time of the last sync ages", async () => {
  await signIn();

  await advanceTime(150_000);

  expect(screen.getByText("Synced 2 min ago")).toBeOnTheScreen();
});

test("reconnecting starts a sync", async () => {
  const { connectivity, handlers } = await signIn();
  act(() => connectivity.setOnline(false));

  act(() => connectivity.setOnline(true));
  await advanceTime(100);

  expect(handlers["/sync"]).toHaveBeenCalledTimes(2);
});

test("returning to the foreground starts a sync", async () => {
  const { handlers } = await signIn();

  await changeAppState("active");

  expect(handlers["/sync"]).toHaveBeenCalledTimes(2);
});

test("a failed sync is shown", async () => {
  const { handlers } = await signIn();
  handlers["/sync"].mockResolvedValue(Response.json({}, { status: 503 }));

  await pressButton("Sync now");

  expect(await screen.findByRole("alert")).toHaveTextContent(/^Couldn’t sync/);
});

test("a 401 shows that the user is signed out", async () => {
  const { handlers } = await signIn();
  handlers["/sync"].mockResolvedValue(Response.json({}, { status: 401 }));

  await pressButton("Sync now");

  expect(await screen.findByText("Signed out. Your songs are still here.")).toBeOnTheScreen();
});

test("a rejected record is listed by name", async () => {
  const { handlers, syncEndpoint } = await signInWithCatalog();
  const rejected = [{ recordType: "history", index: 0, reason: "Too long." }];
  handlers["/sync"].mockImplementationOnce(({ since }) =>
    syncEndpoint.answerRequest({ since, changes: {} }, rejected),
  );
  await viewSong();
  await pressButton("Sync now");

  await pressButton("1 change couldn’t be synced");

  expect(screen.getByText("History entry · Low Tide")).toBeOnTheScreen();
});

test("signing out returns to guest mode", async () => {
  await signIn();

  await pressAndConfirm("Sign out");

  expect(await screen.findByText("Not signed in")).toBeOnTheScreen();
});

test("deleting the account asks first", async () => {
  const { handlers } = await signIn();

  await pressButton("Delete account");

  expect(handlers["/account"]).not.toHaveBeenCalled();
});

test("a confirmed deletion is reported", async () => {
  await signIn();

  await pressAndConfirm("Delete account");

  expect(await screen.findByText("Account deleted")).toBeOnTheScreen();
});
