import { expect, type Page } from "@playwright/test";

import { dragBy, findButton, openSong, pressButton, searchSongs, selectOption } from "./actions";

export async function addFavorite(page: Page, title: string) {
  await openSong(page, title);
  await pressButton(page, "Add to favorites");
  await expect(findButton(page, "Remove from favorites")).toBeVisible();
  await pressButton(page, "Back");
}

export async function saveAllResults(page: Page, query: string, resultCount: number) {
  await searchSongs(page, query);
  await expect(page.getByRole("heading", { name: `${resultCount} songs` })).toBeVisible();
  await pressButton(page, "Save all to favorites");
  await selectOption(page, "No category");
  await expect(page.getByRole("status")).toContainText("Added");
}

export function findFavoriteRows(page: Page) {
  return findButton(page, /, Available offline$/);
}

export async function openFavoriteMenu(page: Page, rowIndex: number) {
  await findFavoriteRows(page).nth(rowIndex).hover();
  await page.mouse.down();
  await expect(findButton(page, "Move to category")).toBeVisible();
  await page.mouse.up();
}

export async function submitCategoryName(page: Page, name: string) {
  const field = page.getByRole("textbox", { name: "Category name" });
  await field.fill(name);
  await pressButton(page, /^(Create|Save)$/);
  await expect(field).toBeHidden();
}

export async function dragRow(page: Page, rowIndex: number, distanceY: number) {
  await dragBy(findButton(page, /^Reorder /).nth(rowIndex), { y: distanceY });
}
