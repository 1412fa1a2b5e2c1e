"""Interprets a query as match classes, best first."""

import re
from typing import NamedTuple

from fretleaf.catalog.search import terms
from fretleaf.catalog.search.index import MatchClass
from fretleaf.catalog.search.normalization import split_words

# With more, obscure songs named "Wonder" would push a popular "Wonderful" off the screen.
EXACT_MATCH_LIMIT = 3
# Words with this many letters between them leave few songs to check.
SELECTIVE_LETTER_COUNT = 12
FILLER_WORDS = {"the", "and", "n", "by", "ft", "feat", "lyrics"}
TYPE_REQUEST = re.compile(r"\b(?:(?:guitar|bass|ukulele|piano) )?(chord|tab)s?\b")
SONG_TYPES_BY_WORD = {"chord": "chords", "tab": "tab"}


class Query(NamedTuple):
    words: list[str]
    # The words without filler, or all of them if they are all filler.
    keywords: list[str]
    preferred_type: str | None


def parse_query(text: str) -> Query:
    """Read "Ferry by the Gulls guitar tab" as the keywords ferry and gulls, preferring tabs."""
    words = split_words(text)
    phrase = " ".join(words)
    keywords = [word for word in TYPE_REQUEST.sub("", phrase).split() if word not in FILLER_WORDS]
    type_request = TYPE_REQUEST.search(phrase)
    preferred_type = SONG_TYPES_BY_WORD[type_request[1]] if type_request else None
    return Query(words, keywords or words, preferred_type)


def list_literal_classes(words: list[str]) -> list[MatchClass]:
    """A title or artist equals `words` or starts with them, or the song has every word."""
    return [
        MatchClass(terms.build_key_term(words), song_limit=EXACT_MATCH_LIMIT),
        MatchClass(terms.build_key_prefix_pattern(words)),
        match_all_words({token: token for token in terms.split_tokens(words)}),
    ]


def match_all_words(patterns_by_word: dict[str, str]) -> MatchClass:
    """Look up only the longest words: they tend to be rare, and a common term is slow to scan."""
    index_patterns = []
    letter_count = 0
    for word in sorted(patterns_by_word, key=len, reverse=True):
        if letter_count < SELECTIVE_LETTER_COUNT:
            index_patterns.append(patterns_by_word[word])
            letter_count += len(word)
    return MatchClass(" & ".join(index_patterns), " & ".join(patterns_by_word.values()))
