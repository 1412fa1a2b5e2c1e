"""The terms stored for a song (a tsvector), and the patterns that match them (tsquery).

Words hold only letters, digits and marks, so neither syntax needs quoting.
"""

from collections.abc import Iterable
from functools import lru_cache
from itertools import accumulate
from typing import NamedTuple

import regex

from fretleaf.catalog.search.normalization import build_key, split_compounds

# Longer words are compared by this many characters.
MAX_TOKEN_LENGTH = 16
# Keeps a term under PostgreSQL's limit of 2,046 bytes.
MAX_KEY_LENGTH = 100
KEY_MARKER = "^"
NAME_CACHE_SIZE = 20_000

UNSPACED_RUN = regex.compile(r"[\p{Han}\p{scx=Hiragana}\p{scx=Katakana}\p{Hangul}\p{Thai}]+")


class NameTerms(NamedTuple):
    tokens: tuple[str, ...]
    vector: str


def split_tokens(words: Iterable[str]) -> list[str]:
    """Cut scripts written without spaces into overlapping pairs. Other words stay whole."""
    text = UNSPACED_RUN.sub(separate_pairs, " ".join(words))
    return [token[:MAX_TOKEN_LENGTH] for token in text.split()]


def separate_pairs(match: regex.Match[str]) -> str:
    run = match[0]
    return "".join(f" {run[index : index + 2]} " for index in range(len(run)))


# An artist recurs throughout an import.
@lru_cache(maxsize=NAME_CACHE_SIZE)
def build_name_terms(name: str) -> NameTerms:
    """Index a title or an artist: "AC/DC" gives ac, dc, acdc, their prefixes and ^acdc.

    Prefixes are stored because GIN can skip through an exact term's postings, while a
    prefix match (`:*`) reads them all, however selective the query's other words are.
    """
    compounds = split_compounds(name)
    words = [word for compound in compounds for word in compound]
    tokens = split_tokens({*words, *map("".join, compounds)})
    prefixes = [" ".join(accumulate(token)) for token in tokens]
    return NameTerms(tuple(tokens), " ".join([*prefixes, build_key_term(words)]))


def build_key_term(words: list[str]) -> str:
    return KEY_MARKER + build_key(words)[:MAX_KEY_LENGTH]


def build_key_prefix_pattern(words: list[str]) -> str:
    return f"{build_key_term(words)}:*"


def build_all_words_pattern(words: list[str]) -> str:
    return " & ".join(split_tokens(words))
