import type { Palette } from "@/lib/diagrams";
import { layoutSheet, listChordSymbols, type Sheet } from "@/lib/sheets";

import { formatDiagram, type DiagramOptions } from "./formatDiagram";
import { formatRow } from "./formatRow";
import { escapeHtml, formatTextBlock } from "./html";
import { formatStyleSheet, HALF_PAGE_COLUMN_COUNT, PAGE_COLUMN_COUNT } from "./styleSheet";

interface PrintOptions {
  title: string;
  artist: string;
  /** Localized facts for the line below the artist, such as `["Key A", "Capo 2"]`. */
  details: string[];
  diagrams: DiagramOptions;
  palette: Palette;
}

/** A sheet whose lines all fit half the page is set in two columns, for fewer page turns. */
function formatBody(sheet: Sheet): string {
  const rows = layoutSheet(sheet, PAGE_COLUMN_COUNT);
  const halfPageRows = layoutSheet(sheet, HALF_PAGE_COLUMN_COUNT);
  return halfPageRows.length === rows.length
    ? `<main class="two-columns">${halfPageRows.map(formatRow).join("")}</main>`
    : `<main>${rows.map(formatRow).join("")}</main>`;
}

/** Writes an arranged sheet, with a diagram of each chord, as a self-contained HTML document. */
export function formatPrintHtml(sheet: Sheet, options: PrintOptions): string {
  const { title, artist, details, diagrams, palette } = options;
  const figures = listChordSymbols(sheet).map((symbol) => formatDiagram(symbol, diagrams, palette));

  return `<!DOCTYPE html>
    <html>
      <head>
        <meta charset="utf-8">
        <title>${escapeHtml(title)}</title>
        <style>${formatStyleSheet(palette)}</style>
      </head>
      <body>
        <header>
          ${formatTextBlock("title", title)}
          ${formatTextBlock("artist", artist)}
          ${formatTextBlock("details", details.join(" · "))}
        </header>
        <section>${figures.join("")}</section>
        ${formatBody(sheet)}
      </body>
    </html>`;
}
