import type { Page } from "@playwright/test";

import { openTab, pressButton } from "./actions";

export function findField(page: Page, name: string) {
  return page.getByRole("textbox", { name, exact: true });
}

/** Opens the Editor from the home screen, and fills each field named in `textsByLabel`. */
export async function typeNewSong(page: Page, textsByLabel: Record<string, string>) {
  await openTab(page, "My Songs");
  await pressButton(page, "New song");
  for (const [label, text] of Object.entries(textsByLabel)) {
    await findField(page, label).fill(text);
  }
}

export async function pickFiles(page: Page, contentsByName: Record<string, string | Buffer>) {
  const fileChooserPromise = page.waitForEvent("filechooser");
  await pressButton(page, "Import a file");
  const files = Object.entries(contentsByName).map(([name, content]) => ({
    name,
    mimeType: "application/octet-stream",
    buffer: Buffer.from(content),
  }));
  await (await fileChooserPromise).setFiles(files);
}
