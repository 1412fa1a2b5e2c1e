import { readFile } from "node:fs/promises";

import { closeDialog, findButton, openSong, pressButton } from "../support/actions";
import { expect, test } from "../support/app";
import { LONG_SONG_TITLE, moveFingers, openSongWith } from "../support/sheet";
import { setViewport } from "../support/viewport";

function getTextBox(page, text) {
  return page.getByText(text, { exact: true }).boundingBox();
}

/** Opens `body` without the diagrams, whose names would also match a chord's text. */
async function openBody(page, body) {
  await openSongWith(page, { body, originalKey: "D" });
  await pressButton(page, "Hide chord diagrams");
}

test("+2 turns G into A and Em7 into F#m7, also after reopening", async ({ page }) => {
  await openSong(page, "Wonderwall");

  await findButton(page, "Transpose up").dblclick();

  await expect(findButton(page, "A").first()).toBeVisible();
  await expect(findButton(page, "F#m7").first()).toBeVisible();
  await expect(findButton(page, /^(G|Em7)$/)).toHaveCount(0);

  await pressButton(page, "Back");
  await openSong(page, "Wonderwall");

  await expect(page.getByLabel("Transposed by +2")).toBeVisible();
  await expect(findButton(page, "F#m7").first()).toBeVisible();
});

test("choosing flats respells the chords", async ({ page }) => {
  await openSongWith(page, { body: "[A]Pull the [F#m]ropes in", originalKey: "A" });
  await pressButton(page, "Key A");

  await page.getByText("Flats", { exact: true }).click();
  await closeDialog(page);

  await expect(findButton(page, "Gbm")).toBeVisible();
});

test("a tap beside and below a chord opens the nearest one", async ({ page }) => {
  await openBody(page, "[G]morning[C]tide");
  const chord = await getTextBox(page, "C");

  await page.mouse.click(chord.x - 20, chord.y + 34);

  await expect(page.getByRole("dialog", { name: "C", exact: true })).toBeVisible();
});

test("a chord starts above its wide character", async ({ page }) => {
  await openBody(page, "[C]白い雲と[G]海");

  expect((await getTextBox(page, "海")).x).toBeCloseTo((await getTextBox(page, "G")).x, 0);
});

test("a right-to-left line starts at the right, each chord above its word", async ({ page }) => {
  await openBody(page, "[Am]סירה [E]קטנה");

  const firstWord = await getTextBox(page, "סירה");
  const secondWord = await getTextBox(page, "קטנה");
  const secondChord = await getTextBox(page, "E");

  expect(firstWord.x + firstWord.width).toBeCloseTo(374, 0);
  expect(secondChord.x + secondChord.width).toBeCloseTo(secondWord.x + secondWord.width, 0);
});

test("a pinch enlarges the text, up to 28 points", async ({ page }) => {
  await openSong(page, LONG_SONG_TITLE);
  await expect(page.getByText(/^We cut the/)).toHaveCSS("font-size", "15px");

  await moveFingers(page, (fraction) => [
    { x: 155 - 140 * fraction, y: 560 },
    { x: 235 + 140 * fraction, y: 560 },
  ]);

  await expect(page.getByText(/^We cut the/)).toHaveCSS("font-size", "28px");
});

test("rotation wraps the lines anew and keeps the reading position", async ({ page }) => {
  const lines = Array.from(
    { length: 60 },
    (_, index) => `[G]Wave ${index} rolls up the shingle and [C]slides back down again`,
  );
  await openSongWith(page, { body: lines.join("\n") });
  await findButton(page, "C").first().hover();
  await page.mouse.wheel(0, 2100);
  await expect(page.getByText(/^Wave 29 /)).toBeInViewport();

  await setViewport(page, { width: 844, height: 390 });

  await expect(page.getByText(/^Wave 29 .* again$/)).toBeInViewport();
});

test("sharing sends the title, the key and the transposed body", async ({ page }) => {
  await openSongWith(page, { title: "Low Tide", artist: "The Ferrymen", body: "[G]Row [C]on" });
  await findButton(page, "Transpose up").dblclick();

  const download = page.waitForEvent("download");
  await pressButton(page, "Share");

  const text = await readFile(await (await download).path(), "utf8");
  expect(text).toBe("Low Tide – The Ferrymen\nKey A\n\nA   D\nRow on");
});
