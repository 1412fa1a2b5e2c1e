"""The terms stored for a song (a tsvector), and the patterns that match them (tsquery).

Words hold only letters, digits and marks, so neither syntax needs quoting.
"""

from collections.abc import Iterable
from functools import lru_cache
from typing import NamedTuple

import regex

from fretleaf.catalog.search.normalization import build_key, split_compounds

# A prefix scan (`:*`) reads every posting of every term in its range, while an exact term
# lets GIN skip ahead. Short prefixes have the most postings, so they are stored as terms.
STORED_PREFIX_LENGTH = 4
# Keeps a term under PostgreSQL's limit of 2,046 bytes.
MAX_TERM_LENGTH = 100
KEY_MARKER = "^"
NAME_CACHE_SIZE = 20_000

UNSPACED_RUN = regex.compile(r"([\p{Han}\p{scx=Hiragana}\p{scx=Katakana}\p{Hangul}\p{Thai}]+)")


class NameTerms(NamedTuple):
    tokens: set[str]
    terms: str


def split_tokens(words: Iterable[str]) -> list[str]:
    """Cut scripts written without spaces into overlapping pairs. Other words stay whole."""
    text = UNSPACED_RUN.sub(separate_pairs, " ".join(words))
    return [token[:MAX_TERM_LENGTH] for token in text.split()]


def separate_pairs(match: regex.Match[str]) -> str:
    run = match[0]
    return "".join(f" {run[index : index + 2]} " for index in range(len(run)))


# An artist recurs throughout an import.
@lru_cache(maxsize=NAME_CACHE_SIZE)
def build_name_terms(name: str) -> NameTerms:
    """Index a title or an artist: "AC/DC" gives ac, dc, acdc, their prefixes and ^acdc."""
    compounds = split_compounds(name)
    words = [word for compound in compounds for word in compound]
    tokens = set(split_tokens({*words, *map("".join, compounds)}))
    prefixes = {token[:length] for token in tokens for length in range(1, STORED_PREFIX_LENGTH + 1)}
    return NameTerms(tokens, " ".join([*tokens | prefixes, build_key_term(words)]))


def build_key_term(words: list[str]) -> str:
    return KEY_MARKER + build_key(words)[:MAX_TERM_LENGTH]


def build_key_prefix_pattern(words: list[str]) -> str:
    return f"{build_key_term(words)}:*"


def build_token_prefix_pattern(token: str) -> str:
    return token if len(token) <= STORED_PREFIX_LENGTH else f"{token}:*"


def build_all_words_pattern(words: list[str]) -> str:
    return " & ".join(map(build_token_prefix_pattern, split_tokens(words)))
