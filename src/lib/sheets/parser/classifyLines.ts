import { expandReferences } from "./expandReferences";
import { expandDirective, type LineContext, readLine } from "./readLine";
import { splitAtDirectives } from "./splitAtDirectives";
import type { ClassifiedLine } from "./types";

const KINDS_WITH_CHORDS = new Set(["lyrics", "chords", "plainChords"]);
const NUMBER_SIGN_PATTERN = /^#\d/;
const HASHTAG_PATTERN = /^#\p{L}/u;

/** Classifies normalized lines from first to last, each in the context of those above it. */
export function classifyLines(lines: string[]): ClassifiedLine[] {
  const context: LineContext = {
    hasDirectives: lines.some((line) => line.startsWith("{")),
    isInTabBlock: false,
    isInHeader: true,
    chordsAbove: null,
    directiveValues: new Map(),
  };
  const classified: ClassifiedLine[] = [];

  for (const line of lines) {
    if (isSourceComment(line, context)) {
      appendResults(classified, [{ kind: "sourceComment", source: line }], context);
    } else if (line.includes("{")) {
      appendParts(classified, expandReferences(line, context.directiveValues), context);
    } else {
      appendResults(classified, readLine(line, context), context);
    }
  }
  return classified;
}

/** `#1 on the list` is a lyric. Outside ChordPro files, so are `#word` and a line below chords. */
function isSourceComment(line: string, { hasDirectives, chordsAbove }: LineContext): boolean {
  if (!line.startsWith("#") || NUMBER_SIGN_PATTERN.test(line)) return false;
  return hasDirectives || (!chordsAbove && !HASHTAG_PATTERN.test(line));
}

function appendParts(classified: ClassifiedLine[], line: string, context: LineContext): void {
  for (const part of splitAtDirectives(line)) {
    const results =
      typeof part === "string" ? readLine(part, context) : expandDirective(part, context);
    appendResults(classified, results, context);
  }
}

function appendResults(
  classified: ClassifiedLine[],
  results: ClassifiedLine[],
  context: LineContext,
): void {
  for (const result of results) {
    classified.push(result);
    updateContext(context, result);
  }
}

function updateContext(context: LineContext, line: ClassifiedLine): void {
  context.chordsAbove = line.kind === "plainChords" ? line.chords : null;
  context.isInHeader &&= !KINDS_WITH_CHORDS.has(line.kind);
  if (line.kind !== "directive") return;
  context.directiveValues.set(line.name, line.value);
  if (line.name === "start_of_tab") context.isInTabBlock = true;
  if (line.name === "end_of_tab") context.isInTabBlock = false;
}
