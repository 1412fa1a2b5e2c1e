import { buildSong } from "@testing/songs";

import { applySongUpdate } from "../draftFields";

const OLD_SONG = buildSong("Tide", { artist: "", key: null, body: "stored", updatedAt: 1 });
const DRAFT = {
  id: "id",
  fields: { title: "Tide", artist: "", key: "", body: "typed" },
  songUpdatedAt: 1,
};

function applyChange(change, draft = DRAFT) {
  return applySongUpdate(draft, OLD_SONG, { ...OLD_SONG, ...change, updatedAt: 2 });
}

test("a change to an untouched field moves the draft to the new version", () => {
  expect(applyChange({ title: "Ebb" })).toMatchObject({
    fields: { title: "Ebb", body: "typed" },
    songUpdatedAt: 2,
  });
});

test("a change to a typed field leaves the draft on the old version", () => {
  expect(applyChange({ body: "synced" })).toEqual(DRAFT);
});

test("a draft that already missed a version stays on its own", () => {
  expect(applyChange({ title: "Ebb" }, { ...DRAFT, songUpdatedAt: 0 }).songUpdatedAt).toBe(0);
});
