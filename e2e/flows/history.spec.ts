import { dragBy, findButton, openSong, openTab, pressButton } from "../support/actions";
import { expect, test } from "../support/app";

test("a swipe to the left removes an entry, and Undo restores it", async ({ page }) => {
  for (const title of ["Bank the Embers", "Bring a Chair"]) {
    await openSong(page, title);
    await pressButton(page, "Back");
  }
  await openTab(page, "History");
  const rows = findButton(page, / [AP]M$/);

  await dragBy(rows.first(), { x: -160 });
  await expect(rows).toHaveText([/Embers/]);

  await pressButton(page, "Undo");
  await expect(rows.filter({ hasText: "Chair" })).toBeEnabled();
});
