import { findLongName } from "./directiveNames";
import { isSectionName } from "./sectionNames";
import type { Directive } from "./types";

/** Captures the name and the colon, and skips an instrument selector between them. */
const NAME_PATTERN = /^(\+?[a-z][\w.]*)(?:-[\w!-]+)?(?: *(:)| |$)/i;
const CAPITALIZED_WORD_PATTERN = /^[A-Z][a-z]+$/;
const SEPARATE_BRACES_PATTERN = /^[^{}]*\}[^{]*\{/;
const META_FIELD_PATTERN = /^(title|subtitle|artist|key|capo) /;
/** The cell counts that may precede a grid's label, such as `1+4x4+2`. */
const GRID_SHAPE_PATTERN = /^\d[\d+x]*(?: +|$)/;
const ATTRIBUTE_PATTERN = /^\w+=["']/;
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
  const longName = findLongName(writtenName);
  const value = content.slice(match[0].length).trim();
  // `{a little slower}` and `{Hallelujah}` are text, although `a` is short for `artist`.
  const isPhrase = !hasColon && (value !== "" || CAPITALIZED_WORD_PATTERN.test(content));
  if (isPhrase && writtenName === "a") return null;
  if (!longName && (isPhrase || isSectionName(writtenName))) return null;

  const name = longName ?? writtenName;
  const directive: Directive = { kind: "directive", name, value, source: line.trimStart() };
  return name === "meta" ? unwrapMeta(directive) : directive;
}

/** `{meta: artist Name}` means `{artist: Name}`. */
function unwrapMeta(directive: Directive): Directive {
  const match = META_FIELD_PATTERN.exec(directive.value);
  if (!match?.[1]) return directive;
  return { ...directive, name: match[1], value: directive.value.slice(match[0].length).trim() };
}

/** Returns the label of a section directive, written bare or as `label="Verse 1"`. */
export function getSectionLabel({ name, value }: Directive): string {
  if (name === "start_of_grid" && GRID_SHAPE_PATTERN.test(value)) {
    return value.replace(GRID_SHAPE_PATTERN, "");
  }
  if (!ATTRIBUTE_PATTERN.test(value)) return value;
  const match = LABEL_ATTRIBUTE_PATTERN.exec(value);
  return match?.[1] ?? match?.[2] ?? "";
}
