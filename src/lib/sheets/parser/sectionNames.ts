import { REPEAT_COUNT } from "@/lib/sheets/chordTokens";

const MAX_SECTION_NAME_LENGTH = 40;

const CHORUS_WORDS =
  "chorus|refrain|refrão|refr[eé]n|refrein|ref|coro|estribillo|ritornello|припев";
const OTHER_WORDS = [
  "verse|bridge|intro|introduction|outro|interlude|instrumental|solo|riff|break|ending|coda",
  "hook|vamp|turnaround|(?:pre|post)[- ]?(?:chorus|verse)",
  "verso|estrofa|puente|ponte|introdução|pré-refrão|couplet|pont|strophe|strofa|zwrotka|sloka",
  "куплет|вступление|проигрыш",
].join("|");
const QUALIFIER =
  "(?:(?:repeat|final|last|first|second|third|guitar|bass|piano|\\d\\w{0,2}\\.?) )?";
const NUMBER = "(?: ?\\d{1,2}[a-c]?| [ivx]{1,4}| one| two| three| four)?";
const REMARK = "\\([a-z]{3}[a-z ,]*\\)";
const SUFFIX = `\\.?(?: \\(?${REPEAT_COUNT}\\)?| ${REMARK})?`;
const CHORUS_NAME = `${QUALIFIER}(?:${CHORUS_WORDS})${NUMBER}`;
const SECTION_NAME = `${QUALIFIER}(?:${CHORUS_WORDS}|${OTHER_WORDS})${NUMBER}`;

const CHORUS_NAME_PATTERN = new RegExp(`^${CHORUS_NAME}${SUFFIX}$`, "i");
const SECTION_NAME_PATTERN = new RegExp(`^${SECTION_NAME}${SUFFIX}$`, "i");
const LEADING_NAME_PATTERN = new RegExp(`^${SECTION_NAME}(?= )`, "i");

/** Whether text names a part of a song, such as `Verse 2`, `Guitar solo` or `Refrain x2`. */
export function isSectionName(text: string): boolean {
  return text.length <= MAX_SECTION_NAME_LENGTH && SECTION_NAME_PATTERN.test(text);
}

export function isChorusName(text: string): boolean {
  return CHORUS_NAME_PATTERN.test(text);
}

/** Returns the section name that precedes other text: `Solo 2` for `Solo 2 C G`. */
export function findLeadingSectionName(text: string): string | undefined {
  return LEADING_NAME_PATTERN.exec(text)?.[0];
}
