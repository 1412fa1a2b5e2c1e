import { test } from "@playwright/test";

import { findButton, findSongRow, searchSongs } from "../support/actions";
import { expect, preparePage, startApp } from "../support/app";
import { captureState } from "../support/capture";

// Not the app's fixture, which fails on the errors that these states log.
test.beforeEach(async ({ page }) => {
  await preparePage(page);
  await startApp(page);
});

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
