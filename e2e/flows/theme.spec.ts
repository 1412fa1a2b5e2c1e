import { openSong, openTab, pressButton } from "../support/actions";
import { expect, test } from "../support/app";

/** The first opaque background behind a point in the page's left margin. */
function readBackgroundColor(page) {
  return page.evaluate(() => {
    const colors = document
      .elementsFromPoint(4, 700)
      .map((element) => getComputedStyle(element).backgroundColor);
    return colors.find((color) => color.startsWith("rgb("));
  });
}

async function expectDarkBackground(page) {
  await expect.poll(() => readBackgroundColor(page)).toBe("rgb(0, 0, 0)");
}

async function expectDarkScreen(page, openingButton, closingButton = "Back") {
  await pressButton(page, openingButton);
  await expectDarkBackground(page);
  await pressButton(page, closingButton);
}

test("with the dark theme chosen, every screen has a dark background", async ({ page }) => {
  await pressButton(page, "Settings");
  expect(await readBackgroundColor(page)).toBe("rgb(255, 255, 255)");

  await pressButton(page, "Dark");

  await expectDarkBackground(page);
  await expectDarkScreen(page, "Sign in");
  await pressButton(page, "Back");
  await expectDarkScreen(page, "Chords");

  await openSong(page, "Wonderwall");
  await expectDarkBackground(page);
  await pressButton(page, "Add to favorites");
  await expectDarkScreen(page, "Notes");
  await expectDarkScreen(page, "Video");
  await pressButton(page, "Back");

  for (const tab of ["Search", "History", "My Songs", "Favorites"]) {
    await openTab(page, tab);
    await expectDarkBackground(page);
  }
  await expectDarkScreen(page, "Categories");
  await openTab(page, "My Songs");
  await expectDarkScreen(page, "New song", "Close");
});
