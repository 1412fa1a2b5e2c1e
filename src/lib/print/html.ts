/** Escapes text for an element's content. */
export function escapeHtml(text: string): string {
  return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;").replaceAll(">", "&gt;");
}

/** A `<div>` of escaped text, or nothing for empty text. */
export function formatTextBlock(className: string, text: string): string {
  return text === "" ? "" : `<div class="${className}" dir="auto">${escapeHtml(text)}</div>`;
}
