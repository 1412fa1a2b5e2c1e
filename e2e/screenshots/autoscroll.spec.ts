import { openSong, pressButton } from "../support/actions";
import { expect } from "../support/app";
import { captureState } from "../support/capture";
import { test } from "../support/microphone";
import { enableAutoStop, LONG_SONG_TITLE } from "../support/sheet";

test("auto-stop", async ({ page }) => {
  await enableAutoStop(page);
  await page.getByText("Only the loudness is measured").scrollIntoViewIfNeeded();
  await captureState(page, "settings-auto-stop");
  await pressButton(page, "Back");

  await openSong(page, LONG_SONG_TITLE);
  await pressButton(page, "Start autoscroll");
  // A scrolling sheet never gives the two equal screenshots that `captureState` waits for.
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.getByText("Listening")).toBeVisible();
    await page.screenshot({ path: `screenshots/sheet-listening.${colorScheme}.png` });
  }
  await expect(page.getByText("Paused until you play")).toBeVisible();
  await captureState(page, "sheet-paused");
});
