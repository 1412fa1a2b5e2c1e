"""Assigns each song to the search tier of its popularity rank."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, case, cast, func, select, text, update
from sqlalchemy.dialects.postgresql import REGCLASS

from fretleaf.catalog.models import TIER_INDEX_NAMES, TIER_RANK_LIMITS, TIERS, SearchEntry
from fretleaf.database import get_maintenance_engine

# An arbitrary number that names the PostgreSQL advisory lock.
CATALOG_LOCK_KEY = 4_400_001
# For the ranking sort and the merges of GIN pending lists. PostgreSQL's default is 4 MB.
WORK_MEMORY = "64MB"


@contextmanager
def lock_catalog() -> Iterator[Connection]:
    """Open a connection once no other import or ranking runs. Closing it releases the lock."""
    with get_maintenance_engine().connect() as connection:
        connection.execute(select(func.pg_advisory_lock(CATALOG_LOCK_KEY)))
        connection.execute(select(func.set_config("work_mem", WORK_MEMORY, False)))
        yield connection


def merge_pending_lists(connection: Connection) -> None:
    """GIN appends new terms to an unsorted list, which every search scans until it is merged."""
    for index_name in TIER_INDEX_NAMES:
        connection.execute(select(func.gin_clean_pending_list(cast(index_name, REGCLASS))))


def rank_catalog() -> None:
    with lock_catalog() as connection:
        update_tiers(connection)


def update_tiers(connection: Connection) -> None:
    """Move the songs whose tier changed, in one transaction that blocks no search."""
    rank = func.row_number().over(order_by=(SearchEntry.rating_count.desc(), SearchEntry.id))
    tier = case(
        *((rank <= rank_limit, tier) for tier, rank_limit in enumerate(TIER_RANK_LIMITS)),
        else_=TIERS[-1],
    )
    ranked = select(SearchEntry.id, SearchEntry.tier, tier.label("new_tier")).subquery()
    connection.execute(
        update(SearchEntry)
        .where(SearchEntry.id == ranked.c.id, ranked.c.tier != ranked.c.new_tier)
        .values(tier=ranked.c.new_tier)
    )
    connection.commit()
    # Drops the moved rows' old index entries, and merges the pending lists.
    connection.execution_options(isolation_level="AUTOCOMMIT")
    connection.execute(text("VACUUM (ANALYZE) search_entries, search_words"))
