import type { Palette } from "@/lib/diagrams";

export const PAGE_MARGIN_PT = 42;

/** At 10 pt a column is 6 pt wide, so a full line fits between the margins of A4 and Letter. */
export const PAGE_COLUMN_COUNT = 80;
export const HALF_PAGE_COLUMN_COUNT = 40;

/** Names system fonts only, because the print view on iOS cannot load the app's font files. */
export function formatStyleSheet(palette: Palette): string {
  return `
    @page { margin: ${PAGE_MARGIN_PT}pt; }
    body {
      margin: 0;
      color: ${palette.labelPrimary};
      font: 10pt/1.35 system-ui, sans-serif;
      -webkit-text-size-adjust: none;
    }
    header { margin-bottom: 12pt; overflow-wrap: anywhere; }
    .title { font-size: 20pt; font-weight: bold; line-height: 1.2; }
    .artist { font-size: 12pt; color: ${palette.labelSecondary}; }
    .details { margin-top: 4pt; font-weight: 600; }
    figure { display: inline-block; margin: 0 8pt 6pt 0; break-inside: avoid; }
    figcaption { font-weight: bold; text-align: center; }
    main {
      margin-top: 6pt;
      font-family: Menlo, "Noto Sans Mono", "Droid Sans Mono", monospace;
      font-variant-ligatures: none;
      white-space: pre;
    }
    .two-columns { columns: 2; column-gap: 18pt; column-fill: auto; }
    .row { break-inside: avoid; }
    .blank { height: 10pt; }
    .tab { padding-bottom: 8pt; }
    .chorus { padding-left: 10pt; border-left: 2pt solid ${palette.outline}; }
    .heading, .comment { color: ${palette.labelSecondary}; break-after: avoid; }
    .heading { font: 600 8.5pt/1.6 system-ui, sans-serif; text-transform: uppercase; }
    .chords { padding-top: 3pt; color: ${palette.accent}; font-weight: bold; }
    .segments { display: flex; flex-wrap: wrap; align-items: flex-end; }
    .segment { display: flex; flex-direction: column; align-items: flex-start; }
    [dir="ltr"] .chords { margin-right: 1ch; }
    [dir="rtl"] .chords { margin-left: 1ch; }
  `;
}
