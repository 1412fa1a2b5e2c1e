import { listChordSymbols, parseSheet } from "@/lib/sheets";

const TAG_PATTERN = /^ *(?:(?:key|artist|author|tempo|time|tuning|album|copyright) ?:|capo\b)/i;
const UNDERLINE_PATTERN = /^ *[-=_]+\n/;
const CREDIT_PATTERN = /^by:? +/i;
const SHARE_TITLE_SEPARATOR = " – ";
/** The title and the artist. */
const MAX_NAME_LINE_COUNT = 2;
const MAX_NAME_LENGTH = 100;

interface TitleBlock {
  title: string;
  artist: string | null;
  /** The text without the lines of `title` and `artist`. */
  remainder: string;
}

interface TitleBlockOptions {
  isOnSong: boolean;
  /** Whether the text names the artist elsewhere, in which case only the title is taken. */
  hasArtist: boolean;
}

/**
 * Reads a title and an artist from unlabelled first lines, as OnSong and many text files have them.
 * Returns null unless something sets these lines apart from a first verse.
 */
export function readTitleBlock(
  text: string,
  { isOnSong, hasArtist }: TitleBlockOptions,
): TitleBlock | null {
  const lines = text.split("\n");
  const nameCount = lines.slice(0, MAX_NAME_LINE_COUNT + 1).findIndex(isBlockEnd);
  if (nameCount < 1) return null;

  const names = lines.slice(0, nameCount).map((line) => line.trim());
  if (!names.every(isName)) return null;
  if (!isOnSong && !isSongStart(lines.slice(nameCount))) return null;

  const [firstLine = "", secondLine] = names;
  if (hasArtist) return { title: firstLine, artist: null, remainder: lines.slice(1).join("\n") };

  const remainder = lines.slice(nameCount).join("\n");
  if (secondLine) {
    return { title: firstLine, artist: secondLine.replace(CREDIT_PATTERN, ""), remainder };
  }
  const [title = "", ...artistParts] = firstLine.split(SHARE_TITLE_SEPARATOR);
  return { title, artist: artistParts.join(SHARE_TITLE_SEPARATOR) || null, remainder };
}

/** A tag, a heading, or a line that is not displayed: a blank, an underline, `Key G`. */
function isBlockEnd(line: string): boolean {
  const content = parseSheet(line).lines[0]?.content;
  return TAG_PATTERN.test(line) || !content || content.kind === "heading";
}

/**
 * A name is plain text: no chord, heading, staff or directive, and no comma that continues a
 * verse.
 */
function isName(line: string): boolean {
  if (line.length > MAX_NAME_LENGTH || line.endsWith(",")) return false;
  const content = parseSheet(line).lines[0]?.content;
  return content?.kind === "lyrics" && content.segments[0]?.text === line;
}

/** Whether lines begin with a tag, or with a paragraph with a key, a heading, chords or a staff. */
function isSongStart(lines: string[]): boolean {
  const text = lines.join("\n").replace(UNDERLINE_PATTERN, "").trimStart();
  const [paragraph = ""] = text.split("\n\n", 1);
  if (TAG_PATTERN.test(paragraph)) return true;
  const sheet = parseSheet(paragraph);
  return (
    sheet.metadata.key !== null ||
    sheet.hasTabs ||
    sheet.lines[0]?.content.kind === "heading" ||
    listChordSymbols(sheet).length > 0
  );
}
