const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const PUNCTUATION_PATTERN = /[^\p{L}\p{M}\p{N}\s]/gu;

/** Letters that Unicode normalization does not decompose into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = {
  ø: "o",
  ł: "l",
  đ: "d",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ı: "i",
};
const UNDECOMPOSED_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join("")}]`, "g");

/** Removes case, accents and punctuation: "Don't Café" gives "dont cafe". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, "")
    .replace(UNDECOMPOSED_LETTER_PATTERN, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(PUNCTUATION_PATTERN, "")
    .trim();
}

/** The normalized texts by which stored songs are sorted and filtered. */
export function buildSearchKeys(
  title: string,
  artist: string | null,
): { titleKey: string; artistKey: string } {
  return { titleKey: normalizeSearchText(title), artistKey: normalizeSearchText(artist ?? "") };
}
