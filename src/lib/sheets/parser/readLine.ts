import { readChordToken } from "@/lib/sheets/chordTokens";
import type { PositionedChord } from "@/lib/sheets/types";

import { stripChordMarkup } from "./normalizeLines";
import { createBracketedLine, flattenSegments, hasChords, splitAtBrackets } from "./readBrackets";
import { isChordLegend, readChordLine } from "./readChordLine";
import { readDirective, unwrapBraces } from "./readDirective";
import { readHeading } from "./readHeading";
import { readPlainMetadata } from "./readPlainMetadata";
import { isDivider, isStaffLine } from "./readStaves";
import type { Directive, Statement } from "./types";

/** A line whose meaning depends on the lines above and below it. */
type PlainLine =
  | { kind: "plainChords"; chords: PositionedChord[] }
  | { kind: "plainText"; text: string }
  | { kind: "staffLine"; text: string };

export type ClassifiedLine = Statement | PlainLine;

export interface LineContext {
  hasDirectives: boolean;
  isInTabBlock: boolean;
  /** True until the first line with chords. */
  isInHeader: boolean;
  /** The values of the directives read so far, by name. */
  directiveValues: Map<string, string>;
}

const CHORD_BEFORE_WORD_PATTERN = /\][A-Za-z]/;
const OTHER_SYNTAX_PATTERN = /[:{(|]|--/;
const DASH_JOINED_CHORDS_PATTERN = /^[^|]*-[A-G]/;

/** Classifies one normalized line. A line such as `Intro: G D` gives more than one result. */
export function readLine(line: string, context: LineContext): ClassifiedLine[] {
  if (line === "") return [{ kind: "blank" }];
  if (isSourceComment(line, context)) return [{ kind: "sourceComment", source: line }];
  if (isOnlyMusic(line)) return [readMusicLine(line)];

  const directive = readDirective(line);
  if (directive) return expandDirective(directive, context);
  if (isTabLine(line, context)) return [{ kind: "staffLine", text: line }];

  const text = unwrapBraces(line) ?? line;
  if (text === "" || isDivider(text)) return [{ kind: "blank" }];
  return readNewMetadata(text, context) ?? readContentLine(text);
}

/** `#1 on the list` is a lyric, and so is `#word` outside ChordPro files. */
function isSourceComment(line: string, { hasDirectives }: LineContext): boolean {
  if (!line.startsWith("#") || /^#\d/.test(line)) return false;
  return hasDirectives || !/^#\p{L}/u.test(line);
}

/** Recognizes the most common line, lyrics with bracketed chords, without trying every format. */
function isOnlyMusic(line: string): boolean {
  if (!CHORD_BEFORE_WORD_PATTERN.test(line) || OTHER_SYNTAX_PATTERN.test(line)) return false;
  return !startsWithLabel(line.trimStart());
}

function startsWithLabel(text: string): boolean {
  return text.startsWith("[") && !readChordToken(text.slice(1, text.indexOf("]")));
}

function isTabLine(line: string, { isInTabBlock }: LineContext): boolean {
  if (!isStaffLine(line, isInTabBlock)) return false;
  return !DASH_JOINED_CHORDS_PATTERN.test(line) || readChordLine(line) === null;
}

function expandDirective(directive: Directive, context: LineContext): ClassifiedLine[] {
  const { name, value } = directive;
  if (name !== "comment" && name !== "highlight") return [directive];
  if (value === "") return [];

  const statements = readNewMetadata(value, context) ?? readHeadingLine(value);
  if (statements) return statements;
  const segments = splitAtBrackets(value);
  if (hasChords(segments)) return [{ kind: "chords", chords: flattenSegments(segments) }];
  return [{ kind: name === "highlight" ? "heading" : "comment", text: value }];
}

function readNewMetadata(line: string, context: LineContext): ClassifiedLine[] | null {
  const statements = readPlainMetadata(line);
  if (!statements) return null;
  const directives = statements.filter((statement) => statement.kind === "directive");
  if (!directives.every((directive) => isOpenField(directive, context))) return null;
  if (directives.length === statements.length) return directives;

  // The rest of the line may be music, as in `Intro: G D (capo 2)`.
  const rest = readContentLine(line);
  return rest[0]?.kind === "plainText" ? statements : [...directives, ...rest];
}

/** A second `Capo 4` is an instruction to display, and a `Song: ...` among chords is a lyric. */
function isOpenField({ name }: Directive, { directiveValues, isInHeader }: LineContext): boolean {
  if (directiveValues.has(name)) return false;
  return isInHeader || name === "key" || name === "capo";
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

function readMusicLine(line: string): ClassifiedLine {
  if (line.includes("[ch]")) return readMarkupLine(line);
  return readBracketedLine(line) ?? readUnmarkedLine(line);
}

function readMarkupLine(line: string): ClassifiedLine {
  const text = stripChordMarkup(line);
  const unmarked = readUnmarkedLine(text);
  if (unmarked.kind === "plainChords" || isChordLegend(text)) return unmarked;
  const bracketedText = line.replaceAll("[ch]", "[").replaceAll("[/ch]", "]");
  return readBracketedLine(bracketedText) ?? unmarked;
}

function readBracketedLine(line: string): Statement | null {
  if (!line.includes("[")) return null;
  const segments = splitAtBrackets(line.trimStart());
  if (!hasChords(segments)) return null;
  // In `G  D  [x2]` only the marker is bracketed.
  const hasOnlyMarkers = segments.every((segment) => !segment.chord?.symbol);
  return hasOnlyMarkers && readChordLine(line) ? null : createBracketedLine(segments);
}

function readUnmarkedLine(line: string): PlainLine {
  const chords = readChordLine(line);
  return chords ? { kind: "plainChords", chords } : { kind: "plainText", text: line };
}
