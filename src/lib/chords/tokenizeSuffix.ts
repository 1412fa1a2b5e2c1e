import { GENERAL_RULES, LEADING_RULES, type Modifier } from "./suffixRules";

const DEGREE_SIGN_VARIANT = /[º˚]/g;
/** The case of "m" and "M" is significant; that of these words is not. */
const CASE_INSENSITIVE_WORD = /major|minor|maj|min|dim|aug|dom|sus|add|alt|omit|no/gi;
const ORDINAL_NUMBER = /(\d)(?:nd|rd|th)/g;
const PARENTHESIZED_GROUP = /\(([^()]+)\)/g;
const SEPARATOR = /[/,] ?/y;
const LEADING_PART_END = /[\d/,]|$/;
const TRIAD_MODIFIERS: Modifier[] = ["major", "minor", "dim"];
const REDUNDANT_MINOR = /^m7?,?(?:dim|[°ø])/;

/** "Maj⁷(no 3rd)" gives "maj7,no3". NFKC maps superscript and full-width characters to ASCII. */
function normalizeSuffix(suffix: string): string {
  return suffix
    .replace(DEGREE_SIGN_VARIANT, "°")
    .normalize("NFKC")
    .replace(CASE_INSENSITIVE_WORD, (word) => word.toLowerCase())
    .replace(ORDINAL_NUMBER, "$1")
    .replace(PARENTHESIZED_GROUP, (_, content: string) => `,${content.replace(/ /g, "")}`);
}

function getMatchLength(pattern: RegExp, text: string, index: number): number {
  pattern.lastIndex = index;
  return pattern.test(text) ? pattern.lastIndex - index : 0;
}

/** True for the suffixes of words such as "Dom" and "Amo", which name two triads. */
function hasConflictingTriads(modifiers: Modifier[], suffix: string): boolean {
  const triadCount = modifiers.filter((modifier) => TRIAD_MODIFIERS.includes(modifier)).length;
  return triadCount > 1 && !REDUNDANT_MINOR.test(suffix);
}

/** "m7(5-)" gives minor, 7, b5. Returns null unless rules match the whole of `suffix`. */
export function tokenizeSuffix(suffix: string): Modifier[] | null {
  const text = normalizeSuffix(suffix);
  const leadingEndIndex = text.search(LEADING_PART_END);
  const modifiers: Modifier[] = [];
  let index = 0;
  while (index < text.length) {
    const startIndex = index + getMatchLength(SEPARATOR, text, index);
    const rules = startIndex <= leadingEndIndex ? LEADING_RULES : GENERAL_RULES;
    const rule = rules.find(({ pattern }) => getMatchLength(pattern, text, startIndex) > 0);
    if (!rule) return null;
    const isRepetition = rule.modifiers.every((modifier) => modifiers.includes(modifier));
    if (isRepetition) return null;
    modifiers.push(...rule.modifiers);
    index = startIndex + getMatchLength(rule.pattern, text, startIndex);
  }
  return hasConflictingTriads(modifiers, text) ? null : modifiers;
}
