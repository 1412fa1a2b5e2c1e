export { formatPrintHtml } from "./formatPrintHtml";
export { PAGE_MARGIN_PT } from "./styleSheet";
