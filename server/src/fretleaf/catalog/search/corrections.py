"""Matches a query that has typos: one edit in a word, or a missing or extra space."""

from string import ascii_lowercase

from sqlalchemy import Connection

from fretleaf.catalog.search import terms
from fretleaf.catalog.search.index import MatchClass, filter_known_prefixes, filter_known_words
from fretleaf.catalog.search.queries import EXACT_MATCH_LIMIT, Query, prefer_type

# A shorter word is one edit away from too many others.
MIN_UNKNOWN_WORD_LENGTH = 3
MIN_KNOWN_WORD_LENGTH = 4
ALPHABETS = (ascii_lowercase, "абвгдежзиклмнопрстуфхцчшщъыьэюяєіґ", "αβγδεζηθικλμνξοπρστυφχψω")

Corrections = dict[str, set[str]]


def list_corrected_classes(connection: Connection, query: Query) -> list[MatchClass]:
    corrections = find_corrections(connection, query.words)
    match_classes = [
        MatchClass(build_any_key_pattern(query.words, corrections), song_limit=EXACT_MATCH_LIMIT),
        MatchClass(build_any_spelling_pattern(query.words, corrections)),
    ]
    return prefer_type(match_classes, query.preferred_type)


def find_corrections(connection: Connection, words: list[str]) -> Corrections:
    """Correct the words that no song has. If songs have them all, any of them may be the typo."""
    unknown_words = set(words) - filter_known_prefixes(connection, words)
    if unknown_words:
        suspects = {word for word in unknown_words if len(word) >= MIN_UNKNOWN_WORD_LENGTH}
    else:
        suspects = {word for word in words if len(word) >= MIN_KNOWN_WORD_LENGTH}
    corrections = {word: filter_known_words(connection, list_edits(word)) for word in suspects}

    # The last word may be both misspelled and unfinished.
    last_word = words[-1]
    if last_word in unknown_words & suspects and not corrections[last_word]:
        corrections[last_word] = filter_known_prefixes(connection, list_edits(last_word))
    return corrections


def list_edits(word: str) -> set[str]:
    """Return the strings one deletion, transposition, replacement or insertion from `word`."""
    letters = next((alphabet for alphabet in ALPHABETS if word[0] in alphabet), "")
    edits = set()
    for index in range(len(word)):
        before, letter, after = word[:index], word[index], word[index + 1 :]
        edits.add(before + after)
        edits.add(before + after[:1] + letter + after[1:])
        edits.update(before + other + after for other in letters)
        edits.update(before + other + letter + after for other in letters)
    return edits - {word}


def build_any_key_pattern(words: list[str], corrections: Corrections) -> str:
    """Match a title or artist that equals `words` after at most one correction."""
    spellings = [words]
    for index, word in enumerate(words):
        for correction in corrections.get(word, ()):
            spellings.append([*words[:index], correction, *words[index + 1 :]])
    return " | ".join(map(terms.build_key_term, spellings))


def build_any_spelling_pattern(words: list[str], corrections: Corrections) -> str:
    """Match each word as typed, corrected, joined to a neighbor, or as a name without spaces."""
    word_patterns = []
    for index, word in enumerate(words):
        joined_to_previous = "".join(words[max(index - 1, 0) : index + 1])
        joined_to_next = "".join(words[index : index + 2])
        spellings = {word, joined_to_previous, joined_to_next, *corrections.get(word, ())}
        patterns = [terms.build_all_words_pattern([spelling]) for spelling in spellings]
        word_patterns.append(" | ".join([*patterns, terms.build_key_term([word])]))
    return " & ".join(f"({pattern})" for pattern in word_patterns)
