import { closeDialog, findButton, findSongRow, openTab, pressButton } from "../support/actions";
import { expect, startApp, test } from "../support/app";
import { captureScreen, captureState } from "../support/capture";
import { findField, pickFiles, typeNewSong } from "../support/mySongs";

const LONG_PRESS_MS = 800;
const BODY = [
  "[Verse 1]",
  "[G]Frost along the [Em7]towpath,",
  "a [C]heron on the [G/B]weir",
  "[Am]Nothing on the [D7]water moves",
].join("\n");
const TITLES = [
  "A Very Long Walk Home from the Last Bus Stop in the Valley",
  "Brass Key",
  "Cold Tea",
  "Dry Dock",
  "Elm Row",
  "Fog Bell",
  "Gate Song",
  "Hay Moon",
  "Ink Blue",
  "Jetty",
  "Kiln",
  "Lock Nine",
];
const SONGBOOK = TITLES.map(
  (title, index) =>
    `{title: ${title}}\n${index % 3 ? "" : "{artist: The Ferrymen}\n{key: G}\n"}${BODY}`,
).join("\n{new_song}\n");

test("editor", async ({ page }) => {
  await typeNewSong(page, {});
  await captureState(page, "editor-empty");
  await findField(page, "Key").fill("Q");
  await pressButton(page, "Save");
  await captureState(page, "editor-errors");

  await findField(page, "Title").fill("Towpath");
  await findField(page, "Key").fill("G");
  await findField(page, "Words and chords").fill(BODY);
  await expect(findButton(page, "Insert Em7")).toBeVisible();
  await captureScreen(page, "editor");
  await page.getByText("Preview").click();
  await captureState(page, "editor-preview");
  await closeDialog(page);
  await captureState(page, "editor-discard");
});

test("draft", async ({ page }) => {
  await typeNewSong(page, { Title: "Towpath", "Words and chords": BODY });
  await pressButton(page, "Save");
  await pressButton(page, "Edit");
  await findField(page, "Title").fill("Towpath in Winter");
  await expect(page.getByText("Towpath in Winter")).toBeAttached();
  await startApp(page);
  await openTab(page, "My Songs");
  await captureState(page, "my-songs-draft");
  await pressButton(page, /Continue editing/);
  await captureState(page, "editor-restored");
});

test("import and list", async ({ page }) => {
  await openTab(page, "My Songs");
  await captureState(page, "my-songs-empty");
  await pickFiles(page, { "setlist.pdf": "%PDF-1.7", "blank.txt": "" });
  await captureState(page, "import-refused");
  await pressButton(page, "Cancel");
  await pickFiles(page, { "songbook.cho": SONGBOOK, "setlist.pdf": "%PDF-1.7" });
  await page.getByRole("checkbox", { name: "Brass Key" }).click();
  await captureScreen(page, "import-review");

  await pressButton(page, "Import 11 songs");
  await captureScreen(page, "my-songs");
  await findSongRow(page, "Dry Dock").click({ delay: LONG_PRESS_MS });
  await captureState(page, "my-songs-menu");
  await pressButton(page, "Delete song");
  await expect(page.getByRole("dialog", { name: "Delete this song?" })).toBeVisible();
  await captureState(page, "my-songs-delete");
  await pressButton(page, "Cancel");
  await page.getByRole("searchbox", { name: "Filter songs" }).fill("polka");
  await captureState(page, "my-songs-no-matches");
});
