import {
  closeDialog,
  findButton,
  findSongRow,
  openSong,
  pressButton,
  searchSongs,
  selectOption,
} from "../support/actions";
import { expect, test } from "../support/app";
import { captureScreen, captureState } from "../support/capture";
import { typeNewSong } from "../support/mySongs";
import { enableAutoStop, LONG_SONG_TITLE, openSongWith } from "../support/sheet";

const MIXED_SCRIPT_BODY = `[Verse]
[G]A line much too long for a phone wraps with its [D/F#]chords above the right [Em]words
un[Cmaj7][F#m7b5]der
[C]白い雲と[G]海の[Am]うた
{soc}
[Am]סירה [E]קטנה על [Dm]המים
[Am]قارب [E]صغير في ال[Dm]بحر
{eoc}`;

test("sheet, pickers and tabs", async ({ page }) => {
  await openSong(page, LONG_SONG_TITLE);
  await findButton(page, "Transpose up").dblclick();
  await pressButton(page, "Add to favorites");
  await expect(findButton(page, "Remove from favorites")).toBeVisible();
  await captureScreen(page, "sheet");

  await pressButton(page, "Key A");
  await captureState(page, "sheet-key");
  await closeDialog(page);
  await pressButton(page, "No capo");
  await captureState(page, "sheet-capo");
  await selectOption(page, "Capo 2,");
  await pressButton(page, "G diagram");
  await pressButton(page, "Piano");
  await captureState(page, "sheet-capo-piano");
  await closeDialog(page);
  await captureState(page, "sheet-instrument-offer");
  await pressButton(page, "Hide chord diagrams");
  await pressButton(page, "Remove from favorites");
  await captureState(page, "sheet-toast");

  await pressButton(page, "Back");
  await openSong(page, "Greensleeves");
  await pressButton(page, "Transpose down");
  await captureState(page, "sheet-tab");
});

test("own song with a note", async ({ page }) => {
  await typeNewSong(page, { Title: "Driftwood", "Words and chords": MIXED_SCRIPT_BODY });
  await pressButton(page, "Save");
  await pressButton(page, "Notes");
  await page.getByRole("textbox").last().fill("Slower in the chorus");
  await pressButton(page, "Back");
  await expect(findButton(page, "Notes, has a note")).toBeVisible();
  await captureState(page, "sheet-own");

  await pressButton(page, "Share");
  await captureState(page, "sheet-share");
});

test("chart and video", async ({ page }) => {
  await openSong(page, "Wonderwall");
  await captureScreen(page, "sheet-chart");

  await pressButton(page, "Video");
  await expect(page.getByText("Video not available")).toBeVisible();
  await captureState(page, "video-unavailable");
  await page.route("**/embed/*", () => {});
  await pressButton(page, "Try again");
  await captureScreen(page, "video-loading");
});

test("long title, other scripts and a song that left the catalog", async ({ page }) => {
  const title = "The Very Long Ballad of the Harbour Master’s Second Cousin";
  await openSongWith(page, { title, artist: "", body: MIXED_SCRIPT_BODY });
  await pressButton(page, "Add to favorites");
  await pressButton(page, "Back");
  await page.route("**/songs/*", (route) =>
    route.continue({ url: `${route.request().url()}-removed` }),
  );
  await findSongRow(page, LONG_SONG_TITLE).click();
  await expect(page.getByText("No longer in catalog")).toBeVisible();
  await captureState(page, "sheet-removed");

  await pressButton(page, "Back");
  await searchSongs(page, "Wonderwall");
  await findSongRow(page, "Wonderwall").click();
  await expect(page.getByText("Song not found")).toBeVisible();
  await captureState(page, "sheet-not-found");
});

test("denied microphone, loading and retry", async ({ page }) => {
  await enableAutoStop(page);
  await expect(findButton(page, "Open Settings")).toBeVisible();
  await captureState(page, "settings-microphone-denied");
  await pressButton(page, "Open Settings");
  await pressButton(page, "Back");

  await page.route("**/songs/*", () => {});
  await searchSongs(page, "Wonderwall");
  await findSongRow(page, "Wonderwall").click();
  await captureState(page, "sheet-loading");
  await expect(findButton(page, "Try again")).toBeVisible();
  await captureState(page, "sheet-failed");
});
