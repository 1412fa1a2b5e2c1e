import { closeDialog, findButton, openTab, pressButton, selectOption } from "../support/actions";
import { expect, startApp, test } from "../support/app";
import {
  addFavorite,
  dragRow,
  findFavoriteRows,
  openFavoriteMenu,
  saveAllResults,
  submitCategoryName,
} from "../support/favorites";

async function openThreeFavorites(page) {
  for (const title of ["Bank the Embers", "Bring a Chair", "Too Many Tomatoes"]) {
    await addFavorite(page, title);
  }
  await openTab(page, "Favorites");
  await expect(findFavoriteRows(page)).toHaveText([/Embers/, /Chair/, /Tomatoes/]);
}

test("a favorite opens in full without a connection", async ({ page, context }) => {
  await addFavorite(page, "Bank the Embers");
  await startApp(page);
  await context.setOffline(true);

  await openTab(page, "Favorites");
  await findFavoriteRows(page).click();

  await expect(page.getByText("The smallest ones").first()).toBeVisible();
  await page.mouse.wheel(0, 5000);
  await expect(page.getByText("Hum the chorus").last()).toBeInViewport();
});

test("deleting a category leaves its songs under All, uncategorized", async ({ page }) => {
  await openThreeFavorites(page);
  await pressButton(page, "Categories");
  await pressButton(page, "New category");
  await submitCategoryName(page, "Campfire");
  await pressButton(page, "Back");
  for (const rowIndex of [0, 1, 2]) {
    await openFavoriteMenu(page, rowIndex);
    await pressButton(page, "Move to category");
    await selectOption(page, "Campfire");
  }
  await pressButton(page, "Campfire");
  await pressButton(page, "Categories");
  await expect(findButton(page, "Rename Campfire, 3 songs")).toBeVisible();

  await pressButton(page, "Delete Campfire");
  await pressButton(page, "Back");

  await expect(findButton(page, "All")).toHaveAttribute("aria-selected", "true");
  await expect(findFavoriteRows(page)).toHaveText([/Embers/, /Chair/, /Tomatoes/]);
  for (const rowIndex of [0, 1, 2]) {
    await openFavoriteMenu(page, rowIndex);
    await pressButton(page, "Move to category");
    await expect(page.getByRole("radio", { name: "No category" })).toBeChecked();
    await closeDialog(page);
  }
});

test("a dragged order survives a restart", async ({ page }) => {
  await openThreeFavorites(page);

  await dragRow(page, 2, -170);
  await expect(findFavoriteRows(page)).toHaveText([/Tomatoes/, /Embers/, /Chair/]);
  // Reading the history waits for the write of the new order, which a restart would cut off.
  await openTab(page, "History");
  await expect(findButton(page, "Clear all")).toBeVisible();
  await startApp(page);
  await openTab(page, "Favorites");

  await expect(findFavoriteRows(page)).toHaveText([/Tomatoes/, /Embers/, /Chair/]);
});

test("Save all skips the songs that are saved already", async ({ page }) => {
  await addFavorite(page, "Bank the Embers");
  await addFavorite(page, "Bring a Chair");

  await saveAllResults(page, "campfire", 12);

  await expect(page.getByRole("status")).toHaveText("Added 10, 2 already saved");
});
