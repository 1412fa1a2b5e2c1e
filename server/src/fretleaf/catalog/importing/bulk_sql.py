"""SQL for thousands of values at a time."""

from collections.abc import Iterable
from contextlib import closing
from typing import Any

import psycopg
from psycopg import sql
from sqlalchemy import ARRAY, Connection, Table, Text, column, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import OperationalError

from fretleaf.extensions import Model


def insert_new_values(
    connection: Connection, table: Table | type[Model], column_name: str, values: Iterable[str]
) -> set[str]:
    """Insert `values` into a table's only column, a unique one, and return those it lacked."""
    rows = select(func.unnest(literal(list(values), ARRAY(Text))))
    statement = insert(table).from_select([column_name], rows).on_conflict_do_nothing()
    return set(connection.scalars(statement.returning(column(column_name, Text))))


def copy_rows(connection: Connection, table_name: str, rows: list[dict[str, Any]]) -> None:
    """Insert `rows`, which have the same keys in the same order, with PostgreSQL's COPY."""
    if not rows:
        return
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(table_name), sql.SQL(", ").join(map(sql.Identifier, rows[0]))
    )
    try:
        with closing(connection.connection.cursor()) as cursor, cursor.copy(statement) as copy:
            for row in rows:
                copy.write_row(tuple(row.values()))
    except psycopg.OperationalError as error:
        # The driver's cursor bypasses SQLAlchemy, whose exception the callers handle.
        raise OperationalError(statement.as_string(), params=None, orig=error) from error
