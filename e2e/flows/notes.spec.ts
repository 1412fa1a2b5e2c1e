import { openSong, pressButton } from "../support/actions";
import { expect, startApp, test } from "../support/app";
import { findField } from "../support/mySongs";

const NOTE = "Slow down in the bridge";
/** Slow enough that an autosave runs in the middle of the typing. */
const KEYSTROKE_DELAY_MS = 150;

test("a note typed just before leaving survives a restart", async ({ page }) => {
  await openSong(page, "Lanterns on the Water");
  await pressButton(page, "Notes");
  await findField(page, "Note").pressSequentially(NOTE, { delay: KEYSTROKE_DELAY_MS });
  await pressButton(page, "Back");
  await expect(findField(page, "Note")).toBeHidden();

  await startApp(page);
  await openSong(page, "Lanterns on the Water");
  await pressButton(page, "Notes, has a note");

  await expect(findField(page, "Note")).toHaveValue(NOTE);
});
