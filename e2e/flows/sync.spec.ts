import { findButton, findSongRow, openSong, openTab, pressButton } from "../support/actions";
import { expect, preparePage, startApp, test as singleDeviceTest } from "../support/app";
import { addFavorite, submitCategoryName } from "../support/favorites";
import { findField, typeNewSong } from "../support/mySongs";
import { generateEmail, signIn } from "../support/signIn";

const test = singleDeviceTest.extend({
  secondPage: async ({ browser }, runTest) => {
    const page = await browser.newPage();
    await preparePage(page);
    await startApp(page);
    await runTest(page);
    await page.close();
  },
});

async function writeNote(page, text) {
  await pressButton(page, "Notes");
  await findField(page, "Note").fill(text);
  await pressButton(page, "Back");
  await expect(findButton(page, "Notes, has a note")).toBeVisible();
}

test.slow();

test("a note typed on one device appears on the other", async ({ page, secondPage }) => {
  const email = generateEmail();
  await signIn(page, email);
  await openSong(page, "Wonderwall");
  await writeNote(page, "Keep two fingers on the third fret");

  await signIn(secondPage, email);
  await openSong(secondPage, "Wonderwall");
  await pressButton(secondPage, "Notes, has a note");

  await expect(findField(secondPage, "Note")).toHaveValue("Keep two fingers on the third fret");
});

test("a guest's whole songbook arrives on a second device", async ({ page, secondPage }) => {
  await addFavorite(page, "Wonderwall");
  await openSong(page, "Wonderwall");
  await pressButton(page, "Transpose up");
  await writeNote(page, "Start quietly");
  await pressButton(page, "Back");
  await openTab(page, "Favorites");
  await pressButton(page, "Categories");
  await pressButton(page, "New category");
  await submitCategoryName(page, "Campfire");
  await pressButton(page, "Back");
  await typeNewSong(page, { Title: "Kitchen Waltz" });
  await pressButton(page, "Save");
  await pressButton(page, "Back");
  const email = generateEmail();

  await signIn(page, email);
  await signIn(secondPage, email);

  await openTab(secondPage, "My Songs");
  await expect(findSongRow(secondPage, "Kitchen Waltz")).toBeVisible();
  await openTab(secondPage, "History");
  await expect(findSongRow(secondPage, "Wonderwall")).toBeVisible();
  await openTab(secondPage, "Favorites");
  await expect(findButton(secondPage, "Campfire")).toBeVisible();
  await findSongRow(secondPage, "Wonderwall").click();
  await expect(secondPage.getByText("+1", { exact: true })).toBeVisible();
  await expect(findButton(secondPage, "Notes, has a note")).toBeVisible();
});
