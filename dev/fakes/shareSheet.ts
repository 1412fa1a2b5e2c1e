import type { ShareSheet } from "@/services/types";

async function downloadText(fileName: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text]));
  Object.assign(document.createElement("a"), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

/** Downloads what a phone would share. */
export function createFakeShareSheet(): ShareSheet {
  return { shareText: (text) => downloadText("shared.txt", text), shareTextFile: downloadText };
}
