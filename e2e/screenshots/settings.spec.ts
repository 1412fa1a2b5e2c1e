import { pressButton } from "../support/actions";
import { test } from "../support/app";
import { captureScreen, captureState } from "../support/capture";

test("settings", async ({ page }) => {
  await pressButton(page, "Settings");
  await captureScreen(page, "settings");
  await pressButton(page, "Guitar tuning, Standard");
  await captureState(page, "settings-tuning");
});
