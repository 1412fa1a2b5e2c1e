import type { Segment } from "@/lib/sheets/types";

const ZERO_WIDTH_JOINER = "\u200d";

/** The Arabic and Persian letters that connect to the next letter, with any vowel marks. */
const CONNECTING_END_PATTERN = /[\u0640ئبتثج-خس-غف-هيپچکگی][\u064b-\u0652]*$/;
const LETTER_START_PATTERN = /^[\u0622-\u064a\u0671-\u06d3]/;

export function areArabicLettersConnected(textBefore: string, textAfter: string): boolean {
  return LETTER_START_PATTERN.test(textAfter) && CONNECTING_END_PATTERN.test(textBefore);
}

function getJoiner(before: Segment | undefined, after: Segment | undefined): string {
  return areArabicLettersConnected(before?.text ?? "", after?.text ?? "") ? ZERO_WIDTH_JOINER : "";
}

/** Segments are drawn apart, so a word that a chord splits needs joiners to keep its letter forms. */
export function joinArabicLetters(segments: Segment[]): Segment[] {
  return segments.map((segment, index) => {
    const prefix = getJoiner(segments[index - 1], segment);
    const suffix = getJoiner(segment, segments[index + 1]);
    return { chord: segment.chord, text: prefix + segment.text + suffix };
  });
}
