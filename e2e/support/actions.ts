import { expect, type Locator, type Page } from "@playwright/test";

export function findButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole("button", { name, exact: true });
}

export async function pressButton(scope: Page | Locator, name: string | RegExp) {
  await findButton(scope, name).click();
}

/** Closes the open bottom sheet, and waits until its backdrop no longer takes clicks. */
export async function closeDialog(page: Page) {
  await pressButton(page, "Close");
  await expect(page.getByRole("dialog")).toBeHidden();
}

/** Chooses an option of the open bottom sheet, and waits until the sheet has closed. */
export async function selectOption(page: Page, name: string) {
  await page.getByRole("radio", { name }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole("tab", { name }).click();
}

/** A song's row is labelled with its title, a comma, and its other details. */
export function findSongRow(page: Page, title: string) {
  return page.getByRole("button", { name: `${title},` }).first();
}

export async function searchSongs(page: Page, query: string) {
  await page.getByRole("searchbox", { name: "Search songs" }).fill(query);
}

/** Searches for `title` from the Search tab and opens its sheet. */
export async function openSong(page: Page, title: string) {
  await searchSongs(page, title);
  await findSongRow(page, title).click();
  await expect(page.getByRole("heading", { name: title })).toBeVisible();
}

/** Drags with the mouse from the center of `target`, by a distance in points. */
export async function dragBy(target: Locator, { x = 0, y = 0 }) {
  await target.hover();
  const { mouse } = target.page();
  const box = await target.boundingBox();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 12 });
  await mouse.up();
}
