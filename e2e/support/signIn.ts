import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { expect, type Page } from "@playwright/test";

import { pressButton } from "./actions";
import { MAIL_DIRECTORY } from "./servers";

const readMessagePaths = new Set<string>();

export function generateEmail() {
  return `sam.${randomUUID().slice(0, 6)}@example.com`;
}

function findMessagePath(email: string) {
  const inbox = path.join(MAIL_DIRECTORY, "new");
  const messagePaths = readdirSync(inbox).map((name) => path.join(inbox, name));
  return messagePaths.find(
    (messagePath) =>
      !readMessagePaths.has(messagePath) &&
      readFileSync(messagePath, "utf8").includes(`To: ${email}`),
  );
}

/** Waits for an unread message to `email`, and returns its code. */
async function readMailedCode(email: string) {
  await expect.poll(() => findMessagePath(email)).toBeDefined();
  const messagePath = findMessagePath(email);
  readMessagePaths.add(messagePath);
  return /^Subject: (\d{6})/m.exec(readFileSync(messagePath, "utf8"))[1];
}

/** Starts on Settings. */
export async function requestCode(page: Page, email: string) {
  await pressButton(page, "Sign in");
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await pressButton(page, "Send code");
}

export async function enterCode(page: Page, code: string) {
  await page.getByRole("textbox", { name: "6-digit code" }).fill(code);
}

/** Enters the code from the mail that the server sent, and waits for the first sync. */
export async function enterMailedCode(page: Page, email: string) {
  await enterCode(page, await readMailedCode(email));
  await expect(page.getByText("Synced just now", { exact: true })).toBeVisible();
}

/** Starts and ends on the tabs. */
export async function signIn(page: Page, email: string) {
  await pressButton(page, "Settings");
  await requestCode(page, email);
  await enterMailedCode(page, email);
  await pressButton(page, "Back");
}
