import { printAsync } from "expo-print";

import { PAGE_MARGIN_PT } from "@/lib/print";
import type { Printer } from "@/services/types";

const LAYOUT_OPTIONS = {
  // Only iOS reads these; Android takes the HTML's `@page` margins.
  margins: {
    top: PAGE_MARGIN_PT,
    right: PAGE_MARGIN_PT,
    bottom: PAGE_MARGIN_PT,
    left: PAGE_MARGIN_PT,
  },
  // In percent. Android's default is the system text size, at which a line can exceed the page.
  textZoom: 100,
};

/** iOS rejects with this code when the user closes the dialog without printing. */
const CANCELLED_ERROR_CODE = "ERR_PRINT_INCOMPLETE";

function isCancellation(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === CANCELLED_ERROR_CODE;
}

export const printer: Printer = {
  async printHtml(html) {
    try {
      await printAsync({ html, ...LAYOUT_OPTIONS });
    } catch (error) {
      if (!isCancellation(error)) {
        throw error;
      }
    }
  },
};
