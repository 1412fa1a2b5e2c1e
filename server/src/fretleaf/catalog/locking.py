"""Lets one import or ranking write to the catalog at a time."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, func, select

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
