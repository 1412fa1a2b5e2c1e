"""Assigns each song to the search tier of its popularity rank."""

from sqlalchemy import Connection, case, cast, func, select, text, update
from sqlalchemy.dialects.postgresql import REGCLASS

from fretleaf.catalog.models import TIER_INDEX_NAMES, TIER_RANK_LIMITS, TIERS, SearchEntry


def merge_pending_lists(connection: Connection) -> None:
    """GIN appends new terms to an unsorted list, which every search scans until it is merged."""
    for index_name in TIER_INDEX_NAMES:
        connection.execute(select(func.gin_clean_pending_list(cast(index_name, REGCLASS))))


def update_tiers(connection: Connection) -> None:
    """Move the songs whose tier changed, in one transaction that blocks no search."""
    rank = func.row_number().over(order_by=(SearchEntry.rating_count.desc(), SearchEntry.id))
    tier_cases = [(rank <= rank_limit, tier) for tier, rank_limit in enumerate(TIER_RANK_LIMITS)]
    new_tier = case(*tier_cases, else_=TIERS[-1]).label("new_tier")
    ranked = select(SearchEntry.id, SearchEntry.tier, new_tier).subquery()
    connection.execute(
        update(SearchEntry)
        .where(SearchEntry.id == ranked.c.id, ranked.c.tier != ranked.c.new_tier)
        .values(tier=ranked.c.new_tier)
    )
    connection.commit()
    # Drops the moved rows' old index entries, and merges the pending lists.
    connection.execution_options(isolation_level="AUTOCOMMIT")
    connection.execute(text("VACUUM (ANALYZE) search_entries, search_words"))
