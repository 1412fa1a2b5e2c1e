"""Interprets a query as match classes, best first."""

import re
from typing import NamedTuple

from fretleaf.catalog.search import terms
from fretleaf.catalog.search.index import MatchClass

# With more, obscure songs named "Wonder" would push a popular "Wonderful" off the screen.
EXACT_MATCH_LIMIT = 3
FILLER_WORDS = {"the", "and", "n", "by", "ft", "feat", "lyrics"}
TYPE_REQUEST = re.compile(r"\b(?:(?:guitar|bass|ukulele|piano) )?(chord|tab)s?\b")
SONG_TYPES_BY_WORD = {"chord": "chords", "tab": "tab"}


class Query(NamedTuple):
    words: list[str]
    preferred_type: str | None = None


def remove_filler(words: list[str]) -> Query:
    """Reduce "ferry by the gulls guitar tab" to "ferry gulls", with a preference for tabs."""
    text = " ".join(words)
    name_words = [word for word in TYPE_REQUEST.sub("", text).split() if word not in FILLER_WORDS]
    if not name_words:
        return Query(words)
    type_request = TYPE_REQUEST.search(text)
    return Query(name_words, SONG_TYPES_BY_WORD[type_request[1]] if type_request else None)


def list_literal_classes(query: Query) -> list[MatchClass]:
    """A title or artist equals the query, starts with it, or has a word for each query word."""
    match_classes = [
        MatchClass(terms.build_key_term(query.words), song_limit=EXACT_MATCH_LIMIT),
        MatchClass(terms.build_key_prefix_pattern(query.words)),
        MatchClass(terms.build_all_words_pattern(query.words)),
    ]
    return prefer_type(match_classes, query.preferred_type)


def prefer_type(match_classes: list[MatchClass], song_type: str | None) -> list[MatchClass]:
    if song_type is None:
        return match_classes
    preferred_classes = [match_class._replace(song_type=song_type) for match_class in match_classes]
    return preferred_classes + match_classes
