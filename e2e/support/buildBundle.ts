import { request } from "@playwright/test";

import { APP_URL } from "./servers";

const BUILD_TIMEOUT_MS = 600_000;

/** Has Metro build the app's bundle, so that the first test does not wait for it. */
export default async function buildBundle() {
  const client = await request.newContext({ baseURL: APP_URL, timeout: BUILD_TIMEOUT_MS });
  const html = await (await client.get("/")).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html);
  await client.get(bundlePath, { failOnStatusCode: true });
  await client.dispose();
}
