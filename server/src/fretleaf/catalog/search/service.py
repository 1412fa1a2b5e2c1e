"""Finds songs by title and artist."""

from dataclasses import dataclass

from sqlalchemy import Connection

from fretleaf.catalog.limits import MAX_RESULT_COUNT
from fretleaf.catalog.search.corrections import list_corrected_classes
from fretleaf.catalog.search.index import MatchClass, SongSummary, find_matches
from fretleaf.catalog.search.normalization import split_words
from fretleaf.catalog.search.queries import Query, list_literal_classes, remove_filler
from fretleaf.extensions import db


@dataclass(frozen=True)
class SongPage:
    items: list[SongSummary]
    next: int | None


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
    reduced_query = remove_filler(words)
    match_classes = list_literal_classes(Query(words)) + list_literal_classes(reduced_query)
    songs = collect_songs(connection, match_classes, song_limit)
    if songs:
        return songs
    return collect_songs(connection, list_corrected_classes(connection, reduced_query), song_limit)


def collect_songs(
    connection: Connection, match_classes: list[MatchClass], song_limit: int
) -> list[SongSummary]:
    """Return the first `song_limit` distinct songs of `match_classes`, class by class."""
    songs_by_id: dict[str, SongSummary] = {}
    for match_class in dict.fromkeys(match_classes):
        for song in find_matches(connection, match_class, song_limit):
            songs_by_id.setdefault(song.id, song)
        if len(songs_by_id) >= song_limit:
            break
    return list(songs_by_id.values())[:song_limit]
