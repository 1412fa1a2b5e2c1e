import { closeDialog, dragBy, findButton, openSong, pressButton } from "../support/actions";
import { expect, startApp, test } from "../support/app";

async function openDiagram(page, symbol) {
  await openSong(page, "Wonderwall");
  await findButton(page, symbol).first().click();
  const dialog = page.getByRole("dialog", { name: symbol });
  await expect(dialog).toBeInViewport({ ratio: 0.99 });
  return dialog;
}

function findFretboard(scope) {
  return scope.getByRole("img", { name: "String 1" });
}

/** The diagram's labels that match `pattern`, from left to right. */
async function readLabels(dialog, pattern) {
  const labels = await findFretboard(dialog)
    .locator("text")
    .evaluateAll((elements) =>
      elements.map((element) => ({
        text: element.textContent,
        ...element.getBoundingClientRect().toJSON(),
      })),
    );
  return labels
    .filter(({ text }) => pattern.test(text))
    .toSorted((first, second) => first.x - second.x)
    .map(({ text }) => text);
}

test("left-handed mode puts fret 5 left of the first finger and the first fret", async ({
  page,
}) => {
  await pressButton(page, "Settings");
  await page.getByRole("switch", { name: "Left-handed" }).check();
  await pressButton(page, "Back");

  const dialog = await openDiagram(page, "Em7");

  await expect.poll(() => readLabels(dialog, /^[15]$/)).toEqual(["5", "1", "1"]);
});

test("the ukulele has four strings", async ({ page }) => {
  const dialog = await openDiagram(page, "Em7");

  await pressButton(dialog, "Ukulele");

  await expect(findFretboard(dialog)).toHaveAccessibleName(
    /^String 4 open\. String 3, fret 2.* String 2 open\. String 1, fret 2/,
  );
});

test("a swipe shows the next variation", async ({ page }) => {
  const dialog = await openDiagram(page, "Em7");

  // Well past half the page, so that the result does not depend on the velocity.
  await dragBy(findFretboard(dialog), { x: -280 });

  await expect(dialog.getByText("2 of 8")).toBeVisible();
});

test("the button shows the next variation", async ({ page }) => {
  const dialog = await openDiagram(page, "Em7");

  await pressButton(dialog, "Next variation");

  await expect(dialog.getByText("2 of 8")).toBeVisible();
  await expect(findFretboard(dialog)).toBeInViewport({ ratio: 0.99 });
});

test("the diagram sheet has one height on all three instruments", async ({ page }) => {
  const dialog = await openDiagram(page, "Em7");
  const heights = new Set();

  for (const instrument of ["Piano", "Ukulele", "Guitar"]) {
    await pressButton(dialog, instrument);
    heights.add(Math.round((await dialog.boundingBox()).height));
  }

  expect(heights.size).toBe(1);
});

test("a pinned variation shows in the song's chord strip after a restart", async ({ page }) => {
  const dialog = await openDiagram(page, "G");
  await pressButton(dialog, "Next variation");
  await pressButton(dialog, "Use in this song");
  const description = await findFretboard(dialog).getAttribute("aria-label");
  await closeDialog(page);

  await startApp(page);
  await openSong(page, "Wonderwall");

  await expect(findFretboard(findButton(page, "G diagram"))).toHaveAccessibleName(description);
});
