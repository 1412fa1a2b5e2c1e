import { screen } from "@testing-library/react-native";
import { advanceTime, openTab, pressButton, typeText } from "@testing/actions";
import { restartApp } from "@testing/renderApp";
import { runSync, signIn } from "@testing/signIn";

const BODY_LABEL = "Words and chords";
const FIRST_TIME = "2025-01-01T00:00:00.000Z";
const SECOND_TIME = "2025-01-02T00:00:00.000Z";
const SONG = {
  id: "0b0e6f0c-5d0a-4c57-9d55-3c1f4f6f8a11",
  title: "Tide",
  artist: null,
  key: null,
  body: "stored",
  createdAt: FIRST_TIME,
  updatedAt: FIRST_TIME,
  deleted: false,
};

let services;

beforeEach(async () => {
  services = await signIn();
  await runSync(services, { userSongs: [SONG] });
  await pressButton("Back");
  await openTab("My Songs");
  await pressButton("Tide, My song");
  await pressButton("Edit");
  await typeText(BODY_LABEL, "typed");
});

function pullChange(change) {
  return runSync(services, { userSongs: [{ ...SONG, ...change, updatedAt: SECOND_TIME }] });
}

async function saveAndPushSong() {
  await pressButton("Save");
  await screen.findByRole("button", { name: "Edit" });
  return (await runSync(services)).userSongs[0];
}

test("a synced title appears beside a typed body, and saving is no conflict", async () => {
  await pullChange({ title: "Ebb" });
  await screen.findByDisplayValue("Ebb");

  expect(await saveAndPushSong()).toMatchObject({
    title: "Ebb",
    body: "typed",
    baseUpdatedAt: SECOND_TIME,
  });
});

test("a synced body never replaces a typed one, and saving is a conflict", async () => {
  await pullChange({ body: "synced" });
  await screen.findByText(/Saving keeps both versions/);

  expect(await saveAndPushSong()).toMatchObject({ body: "typed", baseUpdatedAt: null });
});

test("a song deleted by a sync stays open and can be saved", async () => {
  await pullChange({ deleted: true });
  await screen.findByText(/Saving brings it back/);

  expect(await saveAndPushSong()).toMatchObject({ title: "Tide", body: "typed", deleted: false });
});

test("the draft of a deleted song can be saved after a restart", async () => {
  await pullChange({ deleted: true });
  await advanceTime(500);

  await restartApp(services);
  await openTab("My Songs");
  await pressButton("Tide, Continue editing");

  expect(await saveAndPushSong()).toMatchObject({ title: "Tide", body: "typed", deleted: false });
});
