"""Finds songs by title and artist."""

from dataclasses import dataclass
from typing import NamedTuple

from sqlalchemy import bindparam, cast, literal_column, select
from sqlalchemy.dialects.postgresql import TSQUERY

from fretleaf.catalog.limits import MAX_RESULT_COUNT
from fretleaf.catalog.models import TIERS, SearchEntry
from fretleaf.catalog.search import terms
from fretleaf.catalog.search.normalization import split_words
from fretleaf.extensions import db


class SongSummary(NamedTuple):
    id: str
    title: str
    artist: str
    type: str
    rating_count: int


@dataclass(frozen=True)
class SongPage:
    items: list[SongSummary]
    next: int | None


TIER_STATEMENTS = [
    select(*(getattr(SearchEntry, name) for name in SongSummary._fields))
    .where(SearchEntry.tier == literal_column(str(tier)))
    .where(SearchEntry.terms.bool_op("@@")(cast(bindparam("pattern"), TSQUERY)))
    .order_by(SearchEntry.rating_count.desc(), SearchEntry.id)
    .limit(bindparam("row_limit"))
    for tier in TIERS
]


def search_songs(query: str, page: int, page_size: int) -> SongPage:
    end_index = page * page_size
    songs = find_songs(split_words(query), min(end_index + 1, MAX_RESULT_COUNT))
    next_page = page + 1 if len(songs) > end_index else None
    return SongPage(songs[end_index - page_size : end_index], next_page)


def find_songs(words: list[str], song_limit: int) -> list[SongSummary]:
    if not words:
        return []
    songs: dict[str, SongSummary] = {}
    for pattern in (terms.build_key_prefix_pattern(words), terms.build_all_words_pattern(words)):
        for statement in TIER_STATEMENTS:
            for row in db.session.execute(statement, {"pattern": pattern, "row_limit": song_limit}):
                songs.setdefault(row.id, SongSummary(*row))
                if len(songs) == song_limit:
                    return list(songs.values())
    return list(songs.values())
