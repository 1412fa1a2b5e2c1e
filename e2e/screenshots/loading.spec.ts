import { findButton, openTab, pressButton } from "../support/actions";
import { expect, test } from "../support/app";
import { captureState } from "../support/capture";

/** Drops each message to SQLite's worker, so that no later read finishes. */
async function suspendDatabase(page) {
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => {};
  });
}

test("a list that is being read", async ({ page }) => {
  await suspendDatabase(page);
  await openTab(page, "Favorites");
  await expect(page.getByRole("progressbar").first()).toBeVisible();
  await captureState(page, "favorites-loading");
});

test("a form that is being read", async ({ page }) => {
  await openTab(page, "My Songs");
  await expect(findButton(page, "New song")).toBeVisible();
  await suspendDatabase(page);
  await pressButton(page, "New song");
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureState(page, "editor-loading");
});
