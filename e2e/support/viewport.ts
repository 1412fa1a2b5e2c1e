import type { Page, ViewportSize } from "@playwright/test";

const PORTRAIT_INSETS = { top: 47, bottom: 20, left: 0, right: 0 };
const LANDSCAPE_INSETS = { top: 0, bottom: 20, left: 47, right: 47 };

/** Resizes the page, and gives it a notched phone's safe areas for that orientation. */
export async function setViewport(page: Page, viewport: ViewportSize) {
  const insets = viewport.width > viewport.height ? LANDSCAPE_INSETS : PORTRAIT_INSETS;
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.setViewportSize(viewport);
}
