import { DIRECTIVE_ALIASES, isKnownDirective } from "./directiveNames";
import { isSectionName } from "./sectionNames";
import type { Directive } from "./types";

/** Captures the name and the colon, and skips an instrument selector between them. */
const NAME_PATTERN = /^(\+?[a-z][\w.]*)(?:-[\w!-]+)?(?: *(:)| |$)/i;
const CAPITALIZED_WORD_PATTERN = /^[A-Z][a-z]+$/;
const HIGHLIGHT_MARK_PATTERN = /\{[se]oh\}/gi;
const BRACED_TEXT_PATTERN = /\{[^{}]*\}/g;
const SEPARATE_BRACES_PATTERN = /^[^{}]*\}[^{]*\{/;
const LABEL_ATTRIBUTE_PATTERN = /\blabel=(?:"([^"]*)"|'([^']*)')/;

export function createDirective(name: string, value: string): Directive {
  return { kind: "directive", name, value, source: `{${name}: ${value}}` };
}

/** Returns the text inside a line that is one pair of braces, or null for any other line. */
export function unwrapBraces(line: string): string | null {
  if (!line.endsWith("}")) return null;
  const text = line.trimStart();
  if (!text.startsWith("{")) return null;
  const content = text.slice(1, -1);
  return content.includes("}") && SEPARATE_BRACES_PATTERN.test(content) ? null : content.trim();
}

/**
 * Reads `{name: value}` or `{name value}`. Returns null for other text, also if it is in braces.
 */
export function readDirective(line: string): Directive | null {
  const content = unwrapBraces(line);
  if (content === null) return null;
  const match = NAME_PATTERN.exec(content);
  if (!match) return null;

  const writtenName = (match[1] ?? "").toLowerCase();
  const hasColon = match[2] !== undefined;
  const name = DIRECTIVE_ALIASES.get(writtenName) ?? writtenName;
  const value = content.slice(match[0].length).trim();
  // `{a little slower}` and `{Hallelujah}` are text, although `a` is short for `artist`.
  const isPhrase = !hasColon && (value !== "" || CAPITALIZED_WORD_PATTERN.test(content));
  if (isPhrase && writtenName === "a") return null;
  if (!isKnownDirective(name) && (isPhrase || isSectionName(name))) return null;

  const directive: Directive = { kind: "directive", name, value, source: line.trimStart() };
  return name === "meta" ? unwrapMeta(directive) : directive;
}

/** `{meta: artist Name}` means `{artist: Name}`. */
function unwrapMeta(directive: Directive): Directive {
  const match = /^(title|subtitle|artist|key|capo) /.exec(directive.value);
  if (!match?.[1]) return directive;
  return { ...directive, name: match[1], value: directive.value.slice(match[0].length).trim() };
}

/** Returns the label of a section directive, written bare or as `label="Verse 1"`. */
export function getSectionLabel({ value }: Directive): string {
  if (!/^\w+=["']/.test(value)) return value;
  const match = LABEL_ATTRIBUTE_PATTERN.exec(value);
  return match?.[1] ?? match?.[2] ?? "";
}

/** Moves each directive that shares a line with other text to a line of its own. */
export function splitInlineDirectives(writtenLine: string): string[] {
  if (!writtenLine.includes("{") || unwrapBraces(writtenLine) !== null) return [writtenLine];

  const line = writtenLine.replace(HIGHLIGHT_MARK_PATTERN, "").trimEnd();
  const parts: string[] = [];
  let textStart = 0;
  for (const match of line.matchAll(BRACED_TEXT_PATTERN)) {
    const directive = readDirective(match[0]);
    if (!directive || (directive.value === "" && !isKnownDirective(directive.name))) continue;
    parts.push(line.slice(textStart, match.index).trimEnd(), match[0]);
    textStart = match.index + match[0].length;
  }
  parts.push(line.slice(textStart));
  return parts.filter((part) => part !== "");
}
