import { execFileSync } from "node:child_process";

import { findButton, openSong, pressButton } from "../support/actions";
import { expect, test } from "../support/app";
import { LONG_SONG_TITLE, openSongWith } from "../support/sheet";

/** Prints the open sheet to a PDF file, and returns the non-empty text lines of each page. */
async function printPages(page) {
  await pressButton(page, "Print or save as PDF");
  const html = await page.getByTitle("Printed document").getAttribute("srcdoc");
  const path = test.info().outputPath("sheet.pdf");
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  await printPage.pdf({ path, format: "A4" });

  const text = execFileSync("pdftotext", ["-raw", path, "-"], { encoding: "utf8" });
  const pageTexts = text.split("\f").slice(0, -1);
  return pageTexts.map((pageText) => pageText.trim().split(/\s*\n\s*/));
}

test("the PDF of a transposed sheet has the transposed key and chords", async ({ page }) => {
  await openSong(page, LONG_SONG_TITLE);
  await findButton(page, "Transpose up").dblclick();

  const text = (await printPages(page)).flat().join("\n");

  expect(text).toContain("Key A");
  expect(text).toMatch(/\nA +F#m7\nWe cut the frames from willow\n/);
  expect(text).not.toContain("Em7");
});

test("no page break separates chords from their lyrics", async ({ page }) => {
  const lyric = "Haul the line and make it fast before the turning tide";
  await openSongWith(page, { body: `[G]${lyric}\n`.repeat(70) });

  const pages = await printPages(page);

  expect(pages.length).toBeGreaterThan(1);
  expect(new Set(pages.map((lines) => lines.at(-1)))).toEqual(new Set([lyric]));
});

test("no page break splits a tab system", async ({ page }) => {
  const staff = [..."eBGDAE"].map((name) => `${name}|${"--0--2--|".repeat(6)}`).join("\n");
  await openSongWith(page, { body: `${staff}\n\n`.repeat(18) });

  const pages = await printPages(page);

  expect(pages.length).toBeGreaterThan(1);
  expect(new Set(pages.map((lines) => lines.at(-1)[0]))).toEqual(new Set(["E"]));
});
