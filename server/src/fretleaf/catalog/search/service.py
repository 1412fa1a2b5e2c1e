"""Finds songs by title and artist."""

from dataclasses import dataclass

from sqlalchemy import Connection

from fretleaf.catalog.limits import MAX_RESULT_COUNT
from fretleaf.catalog.search.corrections import (
    find_corrections,
    match_corrected_name,
    match_corrected_words,
)
from fretleaf.catalog.search.index import SongSummary
from fretleaf.catalog.search.queries import (
    EXACT_MATCH_LIMIT,
    Query,
    list_literal_classes,
    parse_query,
)
from fretleaf.catalog.search.results import ResultList
from fretleaf.extensions import db

SHORT_QUERY_WORD_COUNT = 2
MAX_ACCIDENTAL_MATCH_COUNT = 9


@dataclass(frozen=True)
class SongPage:
    items: list[SongSummary]
    next: int | None


def search_songs(text: str, page: int, page_size: int) -> SongPage:
    """Every page is a slice of one ordered list, so paging has no gaps or repeats."""
    query = parse_query(text)
    if not query.words:
        return SongPage([], None)
    end_index = page * page_size
    # A transaction would end in a rollback, on which psycopg discards its prepared statements.
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        songs = find_songs(connection, query, min(end_index + 1, MAX_RESULT_COUNT))
    next_page = page + 1 if len(songs) > end_index else None
    return SongPage(songs[end_index - page_size : end_index], next_page)


def find_songs(connection: Connection, query: Query, song_limit: int) -> list[SongSummary]:
    results = ResultList(connection, song_limit)
    results.add_classes(list_literal_classes(query.words), preferred_type=None)
    results.add_classes(list_literal_classes(query.keywords), query.preferred_type)
    if not results.is_full() and is_typo_likely(query, len(results)):
        add_corrected_matches(results, query)
    return results.list_songs()


def is_typo_likely(query: Query, match_count: int) -> bool:
    """In a large catalog, a short query with a typo often matches a few songs by accident."""
    is_short = len(query.keywords) <= SHORT_QUERY_WORD_COUNT
    return match_count == 0 or (is_short and match_count <= MAX_ACCIDENTAL_MATCH_COUNT)


def add_corrected_matches(results: ResultList, query: Query) -> None:
    corrections = find_corrections(results.connection, query.keywords)
    name_class = match_corrected_name(query, corrections)
    top_name_class = name_class._replace(song_limit=EXACT_MATCH_LIMIT)
    words_class = match_corrected_words(query.keywords, corrections)
    if results:
        results.add_classes([top_name_class], query.preferred_type)
    elif len(query.keywords) == 1:
        results.add_classes([top_name_class, words_class], query.preferred_type)
    else:
        # Several words seldom spell a name by accident, so a name needs no looser matches.
        results.add_classes([name_class], query.preferred_type)
        if not results:
            results.add_classes([words_class], query.preferred_type)
