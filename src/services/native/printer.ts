import { printAsync } from "expo-print";

import type { Printer } from "@/services/types";

/** In points. Only iOS reads these; Android takes the HTML's `@page` margins. */
const PAGE_MARGINS = { top: 42, right: 42, bottom: 42, left: 42 };

/** iOS rejects with this code when the user closes the dialog without printing. */
const CANCELLED_ERROR_CODE = "ERR_PRINT_INCOMPLETE";

function isCancellation(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === CANCELLED_ERROR_CODE;
}

export const printer: Printer = {
  async printHtml(html) {
    try {
      await printAsync({ html, margins: PAGE_MARGINS });
    } catch (error) {
      if (!isCancellation(error)) {
        throw error;
      }
    }
  },
};
