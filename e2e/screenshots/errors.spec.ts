import { findButton, findSongRow, searchSongs } from "../support/actions";
import { expect, preparePage, test } from "../support/app";
import { captureState } from "../support/capture";

test("the songbook cannot be opened", async ({ page }) => {
  // The first page holds the lock on the database file.
  const secondPage = await page.context().newPage();
  await preparePage(secondPage);
  await secondPage.goto("/");
  await expect(findButton(secondPage, "Try again")).toBeVisible();
  await captureState(secondPage, "error-songbook");
});

test("a screen crashes", async ({ page }) => {
  await page.addStyleTag({ content: "body > :not(#root) { display: none !important }" });
  await page.route("**/songs/*", (route) => route.fulfill({ json: { id: "without-body" } }));
  await searchSongs(page, "Wonderwall");
  await findSongRow(page, "Wonderwall").click();
  await expect(findButton(page, "Back to Fretleaf")).toBeVisible();
  await captureState(page, "error-crash");
});
