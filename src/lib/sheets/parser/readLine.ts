import { isInlineMarker } from "@/lib/sheets/chordTokens";
import type { PositionedChord } from "@/lib/sheets/types";

import {
  createBracketedLine,
  flattenSegments,
  hasChords,
  hasChordSymbols,
  splitAtBrackets,
} from "./readBrackets";
import { readChordLine } from "./readChordLine";
import { unwrapBraces } from "./readDirective";
import { readHeading } from "./readHeading";
import { readMusicLine } from "./readMusicLine";
import { readPlainMetadata } from "./readPlainMetadata";
import { isDivider, isStaffLine } from "./readStaves";
import type { ClassifiedLine, Directive, Statement } from "./types";

export interface LineContext {
  hasDirectives: boolean;
  isInTabBlock: boolean;
  /** True until the first line with chords. */
  isInHeader: boolean;
  /** The previous line, if it is a line of unbracketed chords. */
  chordsAbove: PositionedChord[] | null;
  /** The values of the directives read so far, by name. */
  directiveValues: Map<string, string>;
}

const CHORD_BEFORE_WORD_PATTERN = /\][A-Za-z]/;
const OTHER_SYNTAX_PATTERN = /[:{(|]|--|\[ch\]/;
const DASH_JOINED_CHORDS_PATTERN = /^[^|]*-[A-G]/;

/** Classifies a line without directives. `Intro: G D` gives more than one result. */
export function readLine(line: string, context: LineContext): ClassifiedLine[] {
  if (line === "") return [{ kind: "blank" }];
  const lyrics = readBracketedLyrics(line);
  if (lyrics) return [lyrics];
  if (isTabLine(line, context)) return [{ kind: "staffLine", text: line }];

  const text = unwrapBraces(line) ?? line;
  if (text === "" || isDivider(text)) return [{ kind: "blank" }];
  const metadata = readNewMetadata(text, context);
  if (metadata) return metadata;
  return context.chordsAbove
    ? readLineBelowChords(text, context.chordsAbove)
    : readContentLine(text);
}

/** Reads the most common line without trying every format. Returns null if another may apply. */
function readBracketedLyrics(line: string): Statement | null {
  if (!CHORD_BEFORE_WORD_PATTERN.test(line) || OTHER_SYNTAX_PATTERN.test(line)) return null;
  const segments = splitAtBrackets(line.trimStart());
  const startsWithLabel = segments[0]?.chord === null && segments[0].text.startsWith("[");
  return !startsWithLabel && hasChordSymbols(segments) ? createBracketedLine(segments) : null;
}

function isTabLine(line: string, { isInTabBlock }: LineContext): boolean {
  if (!isStaffLine(line, isInTabBlock)) return false;
  return !DASH_JOINED_CHORDS_PATTERN.test(line) || readChordLine(line) === null;
}

/** Replaces a comment directive with the lines that it displays. */
export function expandDirective(directive: Directive, context: LineContext): ClassifiedLine[] {
  const { name, value } = directive;
  if (name !== "comment" && name !== "highlight") return [directive];
  if (value === "") return [];

  const kind = name === "highlight" ? "heading" : "comment";
  return readNewMetadata(value, context) ?? readComment(value, kind);
}

/** Reads the value of a comment, which may hold a section name or bracketed chords. */
function readComment(text: string, kind: "heading" | "comment"): ClassifiedLine[] {
  const [heading, remainder] = readHeadingLine(text) ?? [];
  if (heading && remainder?.kind === "plainText") {
    return kind === "heading" ? [{ kind, text }] : [heading, { kind, text: remainder.text }];
  }
  if (heading) return remainder ? [heading, remainder] : [heading];

  const segments = splitAtBrackets(text);
  return [
    hasChords(segments) ? { kind: "chords", chords: flattenSegments(segments) } : { kind, text },
  ];
}

function readNewMetadata(line: string, context: LineContext): ClassifiedLine[] | null {
  const statements = readPlainMetadata(line);
  if (!statements) return null;
  const directives = statements.filter((statement) => statement.kind === "directive");
  if (!directives.every((directive) => isExpectedField(directive, context))) return null;
  if (directives.length === statements.length) return directives;

  // The rest of the line may be music, as in `Intro: G D (capo 2)`.
  const rest = readContentLine(line);
  return rest[0]?.kind === "plainText" ? statements : [...directives, ...rest];
}

/** A second `Capo 4` is an instruction to display, and a `Song: ...` among chords is a lyric. */
function isExpectedField(
  { name }: Directive,
  { directiveValues, isInHeader }: LineContext,
): boolean {
  if (directiveValues.has(name)) return false;
  return isInHeader || name === "key" || name === "capo";
}

/** Keeps `slow tram [x2]` whole, and also `Chorus: slow tram` if `chords` start after its label. */
function readLineBelowChords(line: string, chords: PositionedChord[]): ClassifiedLine[] {
  const results = readContentLine(line);
  const last = results.at(-1);
  const hasOnlyMarkers =
    last?.kind === "lyrics" && last.segments.every(({ chord }) => !chord || isInlineMarker(chord));
  const isBelowAllChords =
    last?.kind === "plainText" &&
    chords.every(({ column }) => column >= line.length - last.text.length);
  return hasOnlyMarkers || isBelowAllChords ? [{ kind: "plainText", text: line }] : results;
}

function readContentLine(line: string): ClassifiedLine[] {
  return readHeadingLine(line) ?? [readMusicLine(line)];
}

function readHeadingLine(line: string): ClassifiedLine[] | null {
  const heading = readHeading(line);
  if (!heading) return null;
  const statement: Statement = { kind: "heading", text: heading.text };
  if (heading.remainder === "") return [statement];

  // Chords after a heading are a passage of their own, not the chords of the next line.
  const music = readMusicLine(heading.remainder);
  return [
    statement,
    music.kind === "plainChords" ? { kind: "chords", chords: music.chords } : music,
  ];
}
