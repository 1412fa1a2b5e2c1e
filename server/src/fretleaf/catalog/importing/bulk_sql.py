"""SQL for thousands of values at a time."""

from collections.abc import Iterable
from contextlib import closing
from typing import Any

from psycopg import sql
from sqlalchemy import ARRAY, Connection, Select, Text, func, literal, select


def select_values(values: Iterable[str]) -> Select[str]:
    """Return a query with one row for each of `values`."""
    return select(func.unnest(literal(list(values), ARRAY(Text)), type_=Text).label("value"))


def copy_rows(connection: Connection, table_name: str, rows: list[dict[str, Any]]) -> None:
    """Insert `rows`, which have the same keys in the same order, with PostgreSQL's COPY."""
    if not rows:
        return
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(table_name), sql.SQL(", ").join(map(sql.Identifier, rows[0]))
    )
    with closing(connection.connection.cursor()) as cursor, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row(tuple(row.values()))
