import { openSong, openTab, pressButton } from "../support/actions";
import { expect, startApp, test } from "../support/app";
import { captureScreen, captureState } from "../support/capture";

const VIEW_TIMES = {
  Jolene: "2031-03-03T20:15",
  "In the Hall of the Mountain King": "2031-03-06T18:40",
  "Bring a Chair": "2031-03-07T09:05",
  "Bank the Embers": "2031-03-07T12:30",
};

test("history", async ({ page }) => {
  await openTab(page, "History");
  await expect(page.getByText("No history yet")).toBeVisible();
  await captureState(page, "history-empty");

  await page.clock.install();
  await startApp(page);
  for (const [title, time] of Object.entries(VIEW_TIMES)) {
    await page.clock.setSystemTime(time);
    await openSong(page, title);
    await pressButton(page, "Back");
  }
  await openTab(page, "History");
  await captureScreen(page, "history");

  await pressButton(page, "Clear all");
  await captureState(page, "history-clear");
  await pressButton(page, "Cancel");
  await expect(page.getByRole("dialog")).toBeHidden();

  await page.mouse.move(320, 320);
  await page.mouse.down();
  await page.mouse.move(150, 320, { steps: 12 });
  await captureState(page, "history-swipe");
});
