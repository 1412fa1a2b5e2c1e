import { findButton, findSongRow, openTab, pressButton } from "../support/actions";
import { expect, startApp, test } from "../support/app";
import { findField, pickFiles, typeNewSong } from "../support/mySongs";

test("a new song is listed in My Songs and can be transposed", async ({ page }) => {
  await typeNewSong(page, { Title: "Test", "Words and chords": "[C]la [G]la" });
  await pressButton(page, "Save");
  await pressButton(page, "Back");
  await findSongRow(page, "Test").click();

  await pressButton(page, "Transpose up");

  await expect(findButton(page, "C#")).toBeVisible();
  await expect(findButton(page, "G#")).toBeVisible();
});

test("typing continues after a chord from the chord bar", async ({ page }) => {
  await typeNewSong(page, { Key: "G", "Words and chords": "Row on" });
  await page.keyboard.press("ArrowLeft");
  await page.keyboard.press("ArrowLeft");

  await pressButton(page, "Insert Em");
  await page.keyboard.type("right ");

  await expect(findField(page, "Words and chords")).toHaveValue("Row [Em]right on");
});

test("unsaved text survives a restart", async ({ page }) => {
  await typeNewSong(page, { "Words and chords": "[Am]Half a verse", Title: "Slack Water" });
  // My Songs, under the Editor, lists the draft once it is stored.
  await expect(page.getByText("Slack Water")).toBeAttached();

  await startApp(page);
  await openTab(page, "My Songs");
  await pressButton(page, "Slack Water, Continue editing");

  await expect(findField(page, "Words and chords")).toHaveValue("[Am]Half a verse");
});

test("a Windows text file is imported, and a PDF is refused by name", async ({ page }) => {
  const lines = [
    "Am            E7",
    "Le café est fermé, la fenêtre éclairée",
    "Où est passé l'été",
  ];
  await openTab(page, "My Songs");

  await pickFiles(page, {
    "Quai_des_brumes.txt": Buffer.from(lines.join("\r\n"), "latin1"),
    "setlist.pdf": "%PDF-1.7",
  });
  await expect(page.getByRole("alert")).toContainText("setlist.pdf");
  await pressButton(page, "Import 1 song");
  await findSongRow(page, "Quai des brumes").click();

  await expect(findButton(page, "E7")).toBeVisible();
  await expect(page.getByText("Où est passé l'été")).toBeVisible();
});
