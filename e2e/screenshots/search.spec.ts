import {
  findButton,
  findSongRow,
  pressButton,
  searchSongs,
  selectOption,
} from "../support/actions";
import { expect, test } from "../support/app";
import { captureScreen, captureState } from "../support/capture";
import { saveAllResults } from "../support/favorites";

test("first run and results", async ({ page }) => {
  await captureState(page, "search-first-run");
  await searchSongs(page, "the");
  await expect(page.getByText(/^\d+ songs$/)).toBeVisible();
  await captureScreen(page, "search-results");
});

test("load more", async ({ page }) => {
  await searchSongs(page, "fretleaf");
  await findButton(page, "Load more").scrollIntoViewIfNeeded();
  await captureState(page, "search-load-more");
});

test("recent searches", async ({ page }) => {
  for (const query of ["oasis", "bossa", "ukulele club", "blues"]) {
    await searchSongs(page, query);
    await page.keyboard.press("Enter");
  }
  await pressButton(page, "Clear text");
  await pressButton(page, "Remove blues from recent searches");
  await captureState(page, "search-recent");
});

test("loading", async ({ page }) => {
  await page.route("**/songs?*", () => {});
  await searchSongs(page, "river");
  await captureState(page, "search-loading");
});

test("loading above earlier results", async ({ page }) => {
  await searchSongs(page, "campfire");
  await expect(findSongRow(page, "Lanterns on the Water")).toBeVisible();
  await page.route("**/songs?*", () => {});
  await searchSongs(page, "river");
  await expect(page.getByLabel("Searching")).toBeVisible();
  await captureState(page, "search-slow");
});

test("no results", async ({ page }) => {
  await searchSongs(page, "xylophone polka");
  await expect(page.getByText("No songs found")).toBeVisible();
  await captureState(page, "search-no-results");
});

test("offline", async ({ page, context }) => {
  await context.setOffline(true);
  await searchSongs(page, "river");
  await expect(findButton(page, "Open Favorites")).toBeVisible();
  await captureState(page, "search-offline");
});

test("offline with earlier results", async ({ page, context }) => {
  await searchSongs(page, "campfire");
  await expect(findSongRow(page, "Lanterns on the Water")).toBeVisible();
  await context.setOffline(true);
  await searchSongs(page, "river");
  await expect(findButton(page, "Try again")).toBeVisible();
  await captureState(page, "search-offline-results");
});

test("save all, and offline with favorites", async ({ page, context }) => {
  await saveAllResults(page, "campfire", 12);
  await captureState(page, "search-saved");

  await searchSongs(page, "fretleaf");
  await expect(page.getByText("30 songs")).toBeVisible();
  await expect(page.getByRole("status")).toBeHidden();
  await page.route("**/songs/batch", () => {});
  await pressButton(page, "Save all to favorites");
  await captureState(page, "search-save-all-picker");
  await selectOption(page, "No category");
  await captureState(page, "search-save-all-progress");
  await expect(findButton(page, "Try again")).toBeVisible();
  await captureState(page, "search-save-all-failed");

  await context.setOffline(true);
  await searchSongs(page, "rain");
  await expect(page.getByText("On this device")).toBeVisible();
  await captureState(page, "search-offline-matches");

  await pressButton(page, "Clear text");
  await captureState(page, "search-offline-no-query");
  await searchSongs(page, "polka");
  await expect(page.getByText("Your favorites are here")).toBeVisible();
  await captureState(page, "search-offline-favorites");
});
