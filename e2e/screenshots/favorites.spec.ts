import { closeDialog, findButton, openTab, pressButton } from "../support/actions";
import { expect, test } from "../support/app";
import { captureScreen, captureState } from "../support/capture";
import {
  addFavorite,
  findFavoriteRows,
  openFavoriteMenu,
  saveAllResults,
  submitCategoryName,
} from "../support/favorites";

const CATEGORY_NAMES = [
  "Campfire",
  "Open mic",
  "Learning",
  "Songs for the long drive to the coast",
];

test("a short list and its menus", async ({ page }) => {
  await openTab(page, "Favorites");
  await expect(page.getByText("No favorites yet")).toBeVisible();
  await captureState(page, "favorites-empty");

  await pressButton(page, "Find a song");
  for (const title of ["Bring a Chair", "In the Hall of the Mountain King", "Jolene"]) {
    await addFavorite(page, title);
  }
  await page.route("**/songs/*", (route) =>
    route.fulfill({ status: 404, json: { code: "song_not_found" } }),
  );
  await openTab(page, "Favorites");
  await openFavoriteMenu(page, 2);
  await captureState(page, "favorites-menu");
  await closeDialog(page);

  await openFavoriteMenu(page, 0);
  await pressButton(page, "Remove from favorites");
  await expect(findButton(page, "Undo")).toBeVisible();
  await captureState(page, "favorites-removed");

  await pressButton(page, "Sort by: Custom");
  await captureState(page, "favorites-sort");
});

test("a long list and categories", async ({ page }) => {
  await saveAllResults(page, "campfire", 12);
  await openTab(page, "Favorites");
  await pressButton(page, "Categories");
  await captureState(page, "categories-empty");

  for (const name of CATEGORY_NAMES) {
    await pressButton(page, "New category");
    await submitCategoryName(page, name);
  }
  await captureScreen(page, "categories");
  await pressButton(page, "Rename Learning, 0 songs");
  await page.getByRole("textbox", { name: "Category name" }).fill("campfire");
  await captureState(page, "categories-duplicate-name");
  await submitCategoryName(page, "Sunday");
  await pressButton(page, "Back");

  await expect(findFavoriteRows(page).first()).toBeVisible();
  await captureScreen(page, "favorites");
  await openFavoriteMenu(page, 0);
  await pressButton(page, "Move to category");
  await captureState(page, "favorites-move");
  await closeDialog(page);

  await pressButton(page, "Open mic");
  await captureState(page, "favorites-empty-category");
  await page.getByRole("searchbox", { name: "Filter songs" }).fill("polka");
  await captureState(page, "favorites-no-matches");
});
