import { expect, type Page } from "@playwright/test";

import { setViewport } from "./viewport";

const OUTPUT_DIRECTORY = "screenshots";

const BACKGROUND_COLORS = { dark: "rgb(0, 0, 0)", light: "rgb(255, 255, 255)" };

const OTHER_VIEWPORTS = {
  narrow: { width: 320, height: 640 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
};

/** Saves a screenshot once two in a row are equal, which means that animations have ended. */
async function saveStableScreenshot(page: Page, name: string) {
  let previousImage = Buffer.alloc(0);
  async function isStable() {
    const image = await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${name}.png`,
      animations: "disabled",
    });
    const isUnchanged = image.equals(previousImage);
    previousImage = image;
    return isUnchanged;
  }
  await expect.poll(isStable, { intervals: [250] }).toBe(true);
}

/** The page must be idle: a render that reads the media query first suppresses its change event. */
async function setColorScheme(page: Page, colorScheme: "light" | "dark") {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator("body")).toHaveCSS("background-color", BACKGROUND_COLORS[colorScheme]);
}

/** Captures the current state in both themes. */
export async function captureState(page: Page, name: string) {
  await saveStableScreenshot(page, `${name}.light`);
  await setColorScheme(page, "dark");
  await saveStableScreenshot(page, `${name}.dark`);
  await setColorScheme(page, "light");
}

/** Captures a main screen in both themes, and then narrow, in landscape and on a tablet. */
export async function captureScreen(page: Page, name: string) {
  const phoneViewport = page.viewportSize();
  await captureState(page, name);
  for (const [viewportName, viewport] of Object.entries(OTHER_VIEWPORTS)) {
    await setViewport(page, viewport);
    await saveStableScreenshot(page, `${name}.${viewportName}`);
  }
  await setViewport(page, phoneViewport);
}
