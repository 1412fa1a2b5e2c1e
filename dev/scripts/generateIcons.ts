/** `npm run generate:icons`: renders every icon and splash image from assets/logo.svg. */
import { readFileSync } from "node:fs";

import { chromium } from "@playwright/test";

import { COLORS } from "@/themes/colors";

import { findChromium } from "./chromium";

const { light, dark } = COLORS;

/** Android masks an adaptive icon and the splash image to the middle two thirds. */
const MASKED_LOGO_SCALE = 0.54;

const IMAGES = [
  {
    path: "assets/icon.png",
    size: 1024,
    scale: 0.76,
    color: dark.accent,
    background: dark.background,
  },
  { path: "assets/adaptive-icon.png", size: 1024, scale: MASKED_LOGO_SCALE, color: dark.accent },
  {
    path: "assets/monochrome-icon.png",
    size: 1024,
    scale: MASKED_LOGO_SCALE,
    color: light.background,
  },
  { path: "assets/splash-light.png", size: 1024, scale: MASKED_LOGO_SCALE, color: light.accent },
  { path: "assets/splash-dark.png", size: 1024, scale: MASKED_LOGO_SCALE, color: dark.accent },
  {
    path: "dev/favicon.png",
    size: 96,
    scale: 0.9,
    color: dark.accent,
    background: dark.background,
  },
];

async function generateIcons(): Promise<void> {
  const logo = readFileSync("assets/logo.svg", "utf8");
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { path, size, scale, color, background = "transparent" } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <div style="display: grid; width: ${size * scale}px; color: ${color}">${logo}</div>
      </body>`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
