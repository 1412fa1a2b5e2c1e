import { openSong, pressButton } from "../support/actions";
import { expect, test } from "../support/app";
import { captureScreen, captureState } from "../support/capture";
import { findField } from "../support/mySongs";

const NOTE = "Down, down-up, up-down-up.\nSam takes the high harmony in the second chorus.\n\n";

test("notes", async ({ page }) => {
  await openSong(page, "Lanterns on the Water");
  await pressButton(page, "Notes");
  await captureState(page, "notes-empty");

  await findField(page, "Note").fill(NOTE);
  await expect(page.getByText("Saved", { exact: true })).toBeVisible();
  await captureScreen(page, "notes");

  await findField(page, "Note").fill(NOTE.repeat(66));
  await captureState(page, "notes-too-long");
  await pressButton(page, "Back");
  await captureState(page, "notes-unsaved");
});
