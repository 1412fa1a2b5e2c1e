"""The terms stored for a song (a tsvector), and the patterns that match them (tsquery).

Words hold only letters, digits and marks, so neither syntax needs quoting.
"""

from collections.abc import Iterable

import regex

from fretleaf.catalog.search.normalization import build_key, split_words

# A prefix scan (`:*`) reads every posting of every term in its range, while an exact term
# lets GIN skip ahead. Short prefixes have the most postings, so they are stored as terms.
STORED_PREFIX_LENGTH = 4
# Keeps a term under PostgreSQL's limit of 2,046 bytes.
MAX_TERM_LENGTH = 100
KEY_MARKER = "^"

UNSPACED_RUN = regex.compile(r"([\p{Han}\p{scx=Hiragana}\p{scx=Katakana}\p{Hangul}\p{Thai}]+)")


def split_tokens(words: Iterable[str]) -> list[str]:
    """Cut scripts written without spaces into overlapping pairs. Other words stay whole."""
    tokens: list[str] = []
    for word in words:
        for run in filter(None, UNSPACED_RUN.split(word)):
            if UNSPACED_RUN.match(run):
                tokens.extend(run[index : index + 2] for index in range(len(run)))
            else:
                tokens.append(run[:MAX_TERM_LENGTH])
    return tokens


def list_song_tokens(title: str, artist: str) -> set[str]:
    """Return a song's tokens, with joined forms: "AC/DC" gives ac, dc and acdc."""
    words = set()
    for compound in f"{title} {artist}".split():
        parts = split_words(compound)
        words.update([*parts, "".join(parts)])
    return set(split_tokens(words))


def build_song_terms(title: str, artist: str) -> str:
    tokens = list_song_tokens(title, artist)
    prefixes = {token[:length] for token in tokens for length in range(1, STORED_PREFIX_LENGTH + 1)}
    keys = {build_key_term(split_words(name)) for name in (title, artist)}
    return " ".join(tokens | prefixes | keys)


def build_key_term(words: list[str]) -> str:
    return KEY_MARKER + build_key(words)[:MAX_TERM_LENGTH]


def build_key_prefix_pattern(words: list[str]) -> str:
    return f"{build_key_term(words)}:*"


def build_token_prefix_pattern(token: str) -> str:
    return token if len(token) <= STORED_PREFIX_LENGTH else f"{token}:*"


def build_all_words_pattern(words: list[str]) -> str:
    return " & ".join(map(build_token_prefix_pattern, split_tokens(words)))
