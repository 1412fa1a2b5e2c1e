"""Matches a query that has typos: one edit in a word, or a missing or extra space."""

from itertools import chain
from string import ascii_lowercase
from typing import NamedTuple

from sqlalchemy import Connection

from fretleaf.catalog.search import terms
from fretleaf.catalog.search.index import MatchClass, filter_known_words
from fretleaf.catalog.search.queries import Query, match_all_words

# A shorter word is one edit away from too many others.
MIN_CORRECTED_WORD_LENGTH = 3
MIN_SELECTIVE_WORD_LENGTH = 5
# The time to start a GIN scan grows with the square of the pattern's term count.
MAX_ALTERNATIVE_COUNT = 250
ALPHABETS = (ascii_lowercase, "абвгдежзиклмнопрстуфхцчшщъыьэюяєіґ", "αβγδεζηθικλμνξοπρστυφχψω")


class Correction(NamedTuple):
    word: str
    is_known: bool
    alternatives: set[str]

    def is_selective(self) -> bool:
        """Short everyday words, all corrected at once, would match much of the catalog."""
        return not self.is_known or len(self.word) >= MIN_SELECTIVE_WORD_LENGTH


def find_corrections(connection: Connection, words: list[str]) -> list[Correction]:
    """Correct the words that no song has. If songs have them all, any of them may be the typo."""
    known_words = filter_known_words(connection, words)
    unknown_words = set(words) - known_words
    candidate_words = unknown_words or known_words
    edits_by_word = {word: list_edits(word) for word in candidate_words if is_correctable(word)}
    known_edits = filter_known_words(connection, chain(*edits_by_word.values()))
    corrections = [
        Correction(word, word in known_words, edits & known_edits)
        for word, edits in sorted(edits_by_word.items())
    ]
    return limit_corrections(corrections)


def is_correctable(word: str) -> bool:
    return MIN_CORRECTED_WORD_LENGTH <= len(word) <= terms.MAX_TOKEN_LENGTH


def limit_corrections(corrections: list[Correction]) -> list[Correction]:
    """Leave the most ambiguous words uncorrected, to stay within MAX_ALTERNATIVE_COUNT."""
    kept_corrections = []
    alternative_count = 0
    for correction in sorted(corrections, key=lambda correction: len(correction.alternatives)):
        alternative_count += len(correction.alternatives)
        if alternative_count > MAX_ALTERNATIVE_COUNT:
            break
        kept_corrections.append(correction)
    return kept_corrections


def list_edits(word: str) -> set[str]:
    """Return the strings one deletion, transposition, replacement or insertion from `word`."""
    letters = next((alphabet for alphabet in ALPHABETS if word[0] in alphabet), "")
    edits = {word + other for other in letters}
    for index in range(len(word)):
        before, letter, after = word[:index], word[index], word[index + 1 :]
        edits.add(before + after)
        edits.add(before + after[:1] + letter + after[1:])
        edits.update(before + other + after for other in letters)
        edits.update(before + other + letter + after for other in letters)
    return {edit for edit in edits if len(edit) >= MIN_CORRECTED_WORD_LENGTH}


def match_corrected_name(query: Query, corrections: list[Correction]) -> MatchClass:
    """Match a title or artist that equals the query, with or without filler, once corrected."""
    keys = {
        terms.build_key_term(spelling)
        for words in (query.words, query.keywords)
        for spelling in list_spellings(words, corrections)
    }
    return MatchClass(" | ".join(keys))


def list_spellings(words: list[str], corrections: list[Correction]) -> list[list[str]]:
    """Return `words` as typed, and with each single correction."""
    alternatives = {correction.word: correction.alternatives for correction in corrections}
    spellings = [words]
    for index, word in enumerate(words):
        for alternative in alternatives.get(word, ()):
            spellings.append([*words[:index], alternative, *words[index + 1 :]])
    return spellings


def match_corrected_words(words: list[str], corrections: list[Correction]) -> MatchClass:
    """Match each word as typed, corrected, joined to a neighbor, or as a name without spaces."""
    selective_corrections = filter(Correction.is_selective, corrections)
    alternatives = {
        correction.word: correction.alternatives for correction in selective_corrections
    }
    patterns_by_word = {}
    for index, word in enumerate(words):
        joined_to_previous = "".join(words[max(index - 1, 0) : index + 1])
        joined_to_next = "".join(words[index : index + 2])
        spellings = {word, joined_to_previous, joined_to_next, *alternatives.get(word, ())}
        patterns = [terms.build_all_words_pattern([spelling]) for spelling in spellings]
        patterns.append(terms.build_key_term([word]))
        patterns_by_word[word] = f"({' | '.join(patterns)})"
    return match_all_words(patterns_by_word)
