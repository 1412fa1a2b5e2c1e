import { printAsync } from "expo-print";

import { PAGE_MARGIN_PT } from "@/lib/print";
import type { Printer } from "@/services/types";

/** Only iOS reads these; Android takes the HTML's `@page` margins. */
const PAGE_MARGINS = {
  top: PAGE_MARGIN_PT,
  right: PAGE_MARGIN_PT,
  bottom: PAGE_MARGIN_PT,
  left: PAGE_MARGIN_PT,
};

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
