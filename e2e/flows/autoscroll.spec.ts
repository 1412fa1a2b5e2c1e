import { findButton, openSong, pressButton } from "../support/actions";
import { expect } from "../support/app";
import { test } from "../support/microphone";
import {
  enableAutoStop,
  getTitleTop,
  LONG_SONG_TITLE,
  moveFingers,
  setMaxScrollSpeed,
} from "../support/sheet";

const SOUND_TIMEOUT_MS = 30_000;

async function scrollUntilSilencePauses(page) {
  await enableAutoStop(page);
  await expect(page.getByText("5 s", { exact: true })).toBeVisible();
  await pressButton(page, "Back");
  await openSong(page, LONG_SONG_TITLE);
  await pressButton(page, "Start autoscroll");
  await expect(page.getByText("Listening")).toBeVisible();
  await expect(page.getByText("Paused until you play")).toBeVisible();
}

test("autoscroll stops at the end, with the last line above the controls", async ({ page }) => {
  await openSong(page, "Wonderwall");
  await setMaxScrollSpeed(page);

  await pressButton(page, "Start autoscroll");
  await expect(findButton(page, "Pause autoscroll")).toBeVisible();

  const playButton = await findButton(page, "Start autoscroll").boundingBox();
  const lastLine = await page.getByText("x8", { exact: true }).boundingBox();
  expect(lastLine.y + lastLine.height).toBeLessThan(playButton.y);
});

test("a drag stops autoscroll", async ({ page }) => {
  await openSong(page, LONG_SONG_TITLE);
  await pressButton(page, "Start autoscroll");
  await expect(findButton(page, "Pause autoscroll")).toBeVisible();

  await moveFingers(page, (fraction) => [{ x: 200, y: 600 - 200 * fraction }]);

  await expect(findButton(page, "Start autoscroll")).toBeVisible();
});

test("5 s of silence pause autoscroll, and play resumes it", async ({ page }) => {
  await scrollUntilSilencePauses(page);
  const pausedTop = await getTitleTop(page);

  await pressButton(page, "Start autoscroll");

  await expect(page.getByText("Listening")).toBeVisible({ timeout: 2000 });
  await expect.poll(() => getTitleTop(page)).toBeLessThan(pausedTop - 20);
});

test("a sound resumes paused autoscroll", async ({ page }) => {
  await scrollUntilSilencePauses(page);
  const pausedTop = await getTitleTop(page);

  await expect(page.getByText("Listening")).toBeVisible({ timeout: SOUND_TIMEOUT_MS });

  // Without the pause, the sheet would have moved 240 points or more by now.
  expect(await getTitleTop(page)).toBeGreaterThan(pausedTop - 120);
  await expect.poll(() => getTitleTop(page)).toBeLessThan(pausedTop - 20);
});
