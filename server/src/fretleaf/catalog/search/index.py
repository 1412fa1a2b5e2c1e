"""The SQL of search."""

from collections.abc import Iterable
from typing import NamedTuple

from sqlalchemy import (
    Connection,
    ScalarSelect,
    Select,
    Text,
    any_,
    bindparam,
    cast,
    func,
    literal_column,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import TSQUERY

from fretleaf.catalog.limits import MAX_RESULT_COUNT
from fretleaf.catalog.models import TIERS, SearchEntry, SearchWord


class SongSummary(NamedTuple):
    id: str
    title: str
    artist: str
    type: str
    rating_count: int


class MatchClass(NamedTuple):
    """Songs that match a query equally well."""

    # Looked up in the index.
    index_pattern: str
    # Checked on each row that the lookup returns.
    filter_pattern: str | None = None
    song_type: str | None = None
    song_limit: int = MAX_RESULT_COUNT


def bind_pattern(name: str) -> ScalarSelect[str]:
    """A subquery hides the value from the planner, which would scan the table for a long one."""
    return select(cast(bindparam(name), TSQUERY)).scalar_subquery()


def select_tier_matches(tier: int) -> Select[str, str, str, str, int]:
    entry = SearchEntry
    return (
        select(entry.id, entry.title, entry.artist, entry.type, entry.rating_count)
        # A partial index is used only when its condition is a literal.
        .where(entry.tier == literal_column(str(tier)))
        .where(entry.terms.bool_op("@@")(bind_pattern("index_pattern")))
        .where(func.coalesce(entry.terms.bool_op("@@")(bind_pattern("filter_pattern")), true()))
        .where(entry.type == func.coalesce(bindparam("song_type", type_=Text), entry.type))
        .order_by(entry.rating_count.desc(), entry.id)
        .limit(bindparam("song_limit"))
    )


# PostgreSQL runs these branches in order and stops at the limit, so a common term never reaches
# the large tiers. An outer ORDER BY would make it run them all.
MATCHES = union_all(*map(select_tier_matches, TIERS)).limit(bindparam("song_limit"))

CANDIDATE_ARRAY = func.string_to_array(bindparam("candidates", type_=Text), " ")
KNOWN_WORDS = select(SearchWord.word).where(SearchWord.word == any_(CANDIDATE_ARRAY))


def find_matches(
    connection: Connection, match_class: MatchClass, song_limit: int
) -> list[SongSummary]:
    """Return the songs of `match_class`, most rated first."""
    parameters = match_class._asdict() | {"song_limit": min(song_limit, match_class.song_limit)}
    return [SongSummary(*row) for row in connection.execute(MATCHES, parameters).all()]


def filter_known_words(connection: Connection, candidates: Iterable[str]) -> set[str]:
    return set(connection.scalars(KNOWN_WORDS, {"candidates": " ".join(candidates)}))
