import { expect, test as baseTest, type ConsoleMessage, type Page } from "@playwright/test";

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

/** Chromium's own messages, such as one for a failed request, have no arguments. */
function isAppWarning(message: ConsoleMessage) {
  return ["warning", "error"].includes(message.type()) && message.args().length > 0;
}

/** Each test starts on a fresh install, and fails on an uncaught error or a console warning. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on("pageerror", (error) => problems.push(error.stack));
    page.on("console", (message) => {
      if (isAppWarning(message)) {
        problems.push(message.text());
      }
    });
    await preparePage(page);
    await startApp(page);
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export { expect };
