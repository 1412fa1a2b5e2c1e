import { measureText } from "@/lib/sheets/columns";

const TAB_STOP_COLUMNS = 8;
/** Anything but LF, CRLF, ASCII, composed Latin and Cyrillic letters, dashes and quotes. */
const UNNORMALIZED_PATTERN = /[^ -~\n\r\t\u00b0-\u02ff\u0400-\u0481\u2010-\u2027]|\r(?!\n)/;
const LINE_BREAK_PATTERN = /\r\r?\n|[\r\v\f\u0085\u2028\u2029]/g;
const SPACE_PATTERN = /[\u00a0\u2000-\u200a\u202f\u205f]/g;
const IDEOGRAPHIC_SPACE_PATTERN = /\u3000/g;
const INVISIBLE_PATTERN = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
/** A control character, with the terminal color code that it may start. */
const CONTROL_PATTERN = /[^\P{Cc}\n\t](?:\[[\d;]{1,12}m)?/gu;
const TAB_MARKUP_PATTERN = /\[\/?tab\]/g;
const CHORD_MARKUP_PATTERN = /\[\/?ch\]/g;

/** Splits a body into lines without invisible characters, tabs, or trailing and special spaces. */
export function normalizeLines(body: string): string[] {
  const text = UNNORMALIZED_PATTERN.test(body) ? normalizeCharacters(body) : body;
  const lines = text.replace(TAB_MARKUP_PATTERN, "").split("\n");
  // Trimming also removes the CR of a CRLF.
  const trimmedLines = lines.map((line) => line.trimEnd());
  return text.includes("\t") ? trimmedLines.map(expandTabs) : trimmedLines;
}

export function stripChordMarkup(line: string): string {
  return line.replace(CHORD_MARKUP_PATTERN, "");
}

function normalizeCharacters(text: string): string {
  return text
    .replace(LINE_BREAK_PATTERN, "\n")
    .replace(SPACE_PATTERN, " ")
    .replace(IDEOGRAPHIC_SPACE_PATTERN, "  ")
    .replace(INVISIBLE_PATTERN, "")
    .replace(CONTROL_PATTERN, "")
    .normalize("NFC");
}

function expandTabs(line: string): string {
  if (!line.includes("\t")) return line;
  // Brackets and braces are not displayed, so tab stops align nothing in their lines.
  if (/[[{]/.test(stripChordMarkup(line))) return line.replaceAll("\t", " ");

  const paddedParts = line.split("\t").map((part) => {
    const width = measureText(stripChordMarkup(part));
    return part + " ".repeat(TAB_STOP_COLUMNS - (width % TAB_STOP_COLUMNS));
  });
  return paddedParts.join("").trimEnd();
}
