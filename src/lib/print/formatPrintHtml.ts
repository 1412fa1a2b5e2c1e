import type { Palette } from "@/lib/diagrams";
import { layoutSheet, listChordSymbols, type Sheet } from "@/lib/sheets";

import { formatDiagram, type DiagramOptions } from "./formatDiagram";
import { formatRow } from "./formatRow";
import { escapeHtml, formatTextBlock } from "./html";
import { formatStyleSheet, PRINT_COLUMN_COUNT } from "./styleSheet";

interface PrintOptions {
  title: string;
  artist: string;
  /** Localized facts for the line below the artist, such as `["Key A", "Capo 2"]`. */
  details: string[];
  diagrams: DiagramOptions;
  palette: Palette;
}

/** Writes an arranged sheet, with a diagram of each chord, as a self-contained HTML document. */
export function formatPrintHtml(sheet: Sheet, options: PrintOptions): string {
  const { title, artist, details, diagrams, palette } = options;
  const figures = listChordSymbols(sheet).map((symbol) => formatDiagram(symbol, diagrams, palette));
  const rows = layoutSheet(sheet, PRINT_COLUMN_COUNT).map(formatRow);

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
        <main>${rows.join("")}</main>
      </body>
    </html>`;
}
