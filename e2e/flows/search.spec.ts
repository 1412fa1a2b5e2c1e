import { findButton, searchSongs } from "../support/actions";
import { expect, test } from "../support/app";

test("every result shows its title, artist and type", async ({ page }) => {
  await searchSongs(page, "wonderwall");

  await expect(findButton(page, / ratings?$/)).toHaveText([/^WonderwallOasis\s·\sChords/]);
});
