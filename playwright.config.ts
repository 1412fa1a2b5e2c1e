import { defineConfig } from "@playwright/test";

import { findChromium } from "./dev/scripts/chromium";
import { buildIsolatedSettings } from "./dev/scripts/server";
import {
  API_PORT,
  APP_PORT,
  APP_URL,
  MAIL_DIRECTORY,
  SMTP_PORT,
  USES_DEV_SERVERS,
} from "./e2e/support/servers";

export default defineConfig({
  globalSetup: "./e2e/support/buildBundle.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "flows", testDir: "e2e/flows" },
    { name: "screenshots", testDir: "e2e/screenshots", use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `npm run dev -- --reset-database --api-port ${API_PORT} --app-port ${APP_PORT} --maildir ${MAIL_DIRECTORY}`,
    env: {
      ...buildIsolatedSettings("fretleaf_e2e"),
      SMTP_PORT: String(SMTP_PORT),
      // Every test signs in from the same address.
      AUTH_IP_RATE_LIMIT: "1000 per minute",
      EXPO_UNSTABLE_HEADLESS: "1",
    },
    url: APP_URL,
    reuseExistingServer: USES_DEV_SERVERS,
    gracefulShutdown: { signal: "SIGINT", timeout: 10_000 },
    timeout: 300_000,
  },
});
