import { findLongName } from "./directiveNames";
import { readDirective, unwrapBraces } from "./readDirective";
import type { Directive } from "./types";

const HIGHLIGHT_MARK_PATTERN = /\{[se]oh\}/gi;
const BRACED_TEXT_PATTERN = /\{[^{}]*\}/g;

/** Splits a line into its directives and the text between them. Other braces stay in the text. */
export function splitAtDirectives(line: string): (Directive | string)[] {
  const directive = readDirective(line);
  if (directive) return [directive];
  if (unwrapBraces(line) !== null) return [line];
  return splitAtInlineDirectives(line.replace(HIGHLIGHT_MARK_PATTERN, ""));
}

function splitAtInlineDirectives(line: string): (Directive | string)[] {
  const parts: (Directive | string)[] = [];
  let textStart = 0;
  for (const match of line.matchAll(BRACED_TEXT_PATTERN)) {
    const directive = readDirective(match[0]);
    if (!directive || (directive.value === "" && !findLongName(directive.name))) continue;
    parts.push(line.slice(textStart, match.index).trimEnd(), directive);
    textStart = match.index + match[0].length;
  }
  parts.push(line.slice(textStart).trimEnd());
  return parts.filter((part) => part !== "");
}
