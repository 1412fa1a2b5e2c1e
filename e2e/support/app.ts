import { expect, test as baseTest, type Page } from "@playwright/test";

import { setViewport } from "./viewport";

/** The development bundle is large, and a CI machine is slow. */
const APP_START_TIMEOUT_MS = 60_000;

/** Opens the app, or restarts it with what it has stored. */
export async function startApp(page: Page) {
  await page.goto("/", { timeout: APP_START_TIMEOUT_MS });
  await expect(page.getByRole("heading", { name: "Fretleaf" })).toBeVisible({
    timeout: APP_START_TIMEOUT_MS,
  });
}

/** Gives `page` a phone's safe areas, and cuts it off from other hosts and from hot reloading. */
export async function preparePage(page: Page) {
  await setViewport(page, page.viewportSize());
  await page.route(
    (url) => url.protocol === "https:",
    (route) => route.abort(),
  );
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
}

/** Each test starts on a fresh install, and fails on an uncaught error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const uncaughtErrors: Error[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));
    await preparePage(page);
    await startApp(page);
    await runTest(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
