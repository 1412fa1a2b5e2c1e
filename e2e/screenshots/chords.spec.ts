import { pressButton, selectOption } from "../support/actions";
import { test } from "../support/app";
import { captureScreen, captureState } from "../support/capture";

async function typeChord(page, text) {
  await page.getByRole("searchbox", { name: "Chord name" }).fill(text);
}

test("chord library", async ({ page }) => {
  await pressButton(page, "Chords");
  await captureScreen(page, "chords");
  await pressButton(page, "Piano");
  await captureState(page, "chords-piano");
  await typeChord(page, "Xmaj");
  await captureState(page, "chords-unknown");
});

test("diagram sheet", async ({ page }) => {
  await pressButton(page, "Chords");
  await typeChord(page, "Bm");
  await pressButton(page, "B minor");
  const dialog = page.getByRole("dialog");
  await captureScreen(page, "diagram-guitar");
  await pressButton(dialog, "Piano");
  await pressButton(dialog, "Next variation");
  await captureState(page, "diagram-piano");
  await pressButton(dialog, "Ukulele");
  await pressButton(dialog, "Left-handed");
  await captureState(page, "diagram-ukulele-left-handed");
});

test("upright neck in another tuning", async ({ page }) => {
  await pressButton(page, "Settings");
  await pressButton(page, "Upright");
  await pressButton(page, "Guitar tuning, Standard");
  await selectOption(page, "Drop D");
  await pressButton(page, "Back");
  await pressButton(page, "Chords");
  await captureState(page, "chords-upright");
  await typeChord(page, "F#13/E");
  await pressButton(page, "F# dominant thirteenth over E");
  await captureState(page, "diagram-upright");
});
