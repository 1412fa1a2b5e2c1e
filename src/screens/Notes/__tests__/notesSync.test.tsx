import { cleanupAsync, screen } from "@testing-library/react-native";
import { openSong, pressButton, typeText } from "@testing/actions";
import { createFakeAccountServices } from "@testing/fakeAccountServices";
import { runSync, signIn } from "@testing/signIn";
import { buildSong } from "@testing/songs";

import { deriveRecordId } from "@/storage/records";

const SONG_REF = "Low Tide";
const SYNCED_TIME = "2999-01-01T00:00:00.000Z";

let services;

beforeEach(async () => {
  services = await signIn(createFakeAccountServices([buildSong(SONG_REF)]));
  await pressButton("Back");
  await openSong(SONG_REF);
  await pressButton("Notes");
  await screen.findByLabelText("Note");
});

function pullNote(text) {
  const id = deriveRecordId("notes", SONG_REF);
  const note = { id, songRef: SONG_REF, text, updatedAt: SYNCED_TIME, deleted: false };
  return runSync(services, { notes: [note] });
}

async function typeAndPushNote(text) {
  await typeText("Note", text);
  await screen.findByText("Saved");
  return (await runSync(services)).notes[0];
}

test("a note appears on a second device", async () => {
  await typeAndPushNote("Capo 2");
  await cleanupAsync();

  await signIn(createFakeAccountServices([buildSong(SONG_REF)], services.syncEndpoint));
  await pressButton("Back");
  await openSong(SONG_REF);
  await pressButton("Notes, has a note");

  expect(await screen.findByLabelText("Note")).toHaveDisplayValue("Capo 2");
});

test("a saved note updates in place", async () => {
  await typeAndPushNote("typed");

  await pullNote("typed and synced");

  expect(await screen.findByDisplayValue("typed and synced")).toBeOnTheScreen();
});

test("an edit of synced text is based on that version", async () => {
  await pullNote("synced");
  await screen.findByDisplayValue("synced");

  expect(await typeAndPushNote("synced!")).toMatchObject({ baseUpdatedAt: SYNCED_TIME });
});

describe("when a sync arrives over unsaved text", () => {
  const unsavedText = "a".repeat(5001);

  beforeEach(async () => {
    await typeText("Note", unsavedText);
    await pullNote("synced");
  });

  test("the unsaved text stays", () => {
    expect(screen.getByLabelText("Note")).toHaveDisplayValue(unsavedText);
  });

  test("the next save has no base, so that the server keeps both texts", async () => {
    expect(await typeAndPushNote("typed")).toMatchObject({ text: "typed", baseUpdatedAt: null });
  });
});

test("a note that a merge took past the limit can be extended", async () => {
  await pullNote("a".repeat(6000));

  expect((await typeAndPushNote("a".repeat(6001))).text).toHaveLength(6001);
});
