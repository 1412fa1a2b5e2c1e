"""Reduces titles, artists and queries to comparable words."""

import unicodedata

import regex

DIACRITICS = r"\u0300-\u036f"
HEBREW_POINTS = r"\u0591-\u05bd"
ARABIC_VOWELS = r"\u064b-\u0652"
VARIATION_SELECTORS = r"\ufe00-\ufe0f"
# Only the marks that people omit when typing. Kana voicing and Indic vowel signs stay.
OPTIONAL_MARK = regex.compile(f"[{DIACRITICS}{HEBREW_POINTS}{ARABIC_VOWELS}{VARIATION_SELECTORS}]")
APOSTROPHE = regex.compile(r"['`\u00b4\u2018\u2019\u02bb\u02bc]")
WORD = regex.compile(r"[\p{L}\p{N}\p{M}]+")
# Characters that Unicode does not decompose.
REPLACEMENTS = str.maketrans(
    {
        "&": " and ",
        "æ": "ae",
        "œ": "oe",
        "ø": "o",
        "ł": "l",
        "đ": "d",
        "ð": "d",
        "þ": "th",
        "ħ": "h",
        "\N{LATIN SMALL LETTER DOTLESS I}": "i",
    }
)


def normalize_text(text: str) -> str:
    """Drop case, accents and apostrophes: "Don't Café" gives "dont cafe"."""
    decomposed = unicodedata.normalize("NFKD", APOSTROPHE.sub("", text)).casefold()
    unaccented = OPTIONAL_MARK.sub("", decomposed).translate(REPLACEMENTS)
    return unicodedata.normalize("NFC", unaccented)


def split_words(text: str) -> list[str]:
    """Return the normalized words of `text`: "AC/DC" gives ["ac", "dc"]."""
    return WORD.findall(normalize_text(text))


def split_compounds(text: str) -> list[list[str]]:
    """Group the words that only punctuation separates: "AC/DC Live" gives [[ac, dc], [live]]."""
    return [WORD.findall(compound) for compound in normalize_text(text).split()]


def build_key(words: list[str]) -> str:
    """Join `words` without spaces or a leading "the", so that spacing does not matter."""
    has_article = len(words) > 1 and words[0] == "the"
    return "".join(words[1:] if has_article else words)
