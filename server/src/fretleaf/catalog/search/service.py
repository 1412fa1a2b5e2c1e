"""Finds songs by title and artist."""

from dataclasses import dataclass, field

from sqlalchemy import Connection

from fretleaf.catalog.limits import MAX_RESULT_COUNT
from fretleaf.catalog.search.corrections import (
    find_corrections,
    match_corrected_name,
    match_corrected_words,
)
from fretleaf.catalog.search.index import MatchClass, SongSummary, find_matches
from fretleaf.catalog.search.normalization import split_words
from fretleaf.catalog.search.queries import Query, list_literal_classes, prefer_type, remove_filler
from fretleaf.extensions import db

SHORT_QUERY_WORD_COUNT = 3
MAX_ACCIDENTAL_MATCH_COUNT = 9


@dataclass(frozen=True)
class SongPage:
    items: list[SongSummary]
    next: int | None


@dataclass
class ResultList:
    """Collects distinct songs, class by class, and stops querying at `song_limit`."""

    connection: Connection
    song_limit: int
    songs_by_id: dict[str, SongSummary] = field(default_factory=dict)

    def is_full(self) -> bool:
        return len(self.songs_by_id) >= self.song_limit

    def add_matches(self, match_classes: list[MatchClass]) -> None:
        for match_class in dict.fromkeys(match_classes):
            if self.is_full():
                return
            for song in find_matches(self.connection, match_class, self.song_limit):
                self.songs_by_id.setdefault(song.id, song)


def search_songs(text: str, page: int, page_size: int) -> SongPage:
    """Every page is a slice of one ordered list, so paging has no gaps or repeats."""
    words = split_words(text)
    if not words:
        return SongPage([], None)
    end_index = page * page_size
    # A transaction would end in a rollback, on which psycopg discards its prepared statements.
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        songs = find_songs(connection, words, min(end_index + 1, MAX_RESULT_COUNT))
    next_page = page + 1 if len(songs) > end_index else None
    return SongPage(songs[end_index - page_size : end_index], next_page)


def find_songs(connection: Connection, words: list[str], song_limit: int) -> list[SongSummary]:
    results = ResultList(connection, song_limit)
    query = remove_filler(words)
    results.add_matches(list_literal_classes(Query(words)) + list_literal_classes(query))
    if not results.is_full() and is_typo_likely(words, len(results.songs_by_id)):
        corrections = find_corrections(connection, query.words)
        match_classes = [match_corrected_name(name, corrections) for name in (words, query.words)]
        if not results.songs_by_id:
            match_classes.append(match_corrected_words(query.words, corrections))
        results.add_matches(prefer_type(match_classes, query.preferred_type))
    return list(results.songs_by_id.values())[:song_limit]


def is_typo_likely(words: list[str], match_count: int) -> bool:
    """In a large catalog, a short query with a typo often matches a few songs by accident."""
    is_short = len(words) <= SHORT_QUERY_WORD_COUNT
    return match_count == 0 or (is_short and match_count <= MAX_ACCIDENTAL_MATCH_COUNT)
