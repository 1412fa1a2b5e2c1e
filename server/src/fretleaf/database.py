"""The database engines: one for requests, and one for long maintenance statements."""

from collections.abc import Iterable
from contextlib import closing
from pathlib import Path
from typing import Any

from flask import Flask
from psycopg import sql
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Connection,
    Engine,
    NullPool,
    Select,
    Text,
    any_,
    func,
    literal,
    select,
)
from sqlalchemy.orm import InstrumentedAttribute

from fretleaf.config import build_sqlalchemy_url
from fretleaf.extensions import db, migrate

MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"
MAINTENANCE_BIND_KEY = "maintenance"


def register_database(app: Flask) -> None:
    url = build_sqlalchemy_url(app.config["DATABASE_URL"])
    app.config["SQLALCHEMY_DATABASE_URI"] = url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {"pool_pre_ping": True, "hide_parameters": True}
    app.config["SQLALCHEMY_BINDS"] = {MAINTENANCE_BIND_KEY: {"url": url, "poolclass": NullPool}}
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))


def get_maintenance_engine() -> Engine:
    return db.engines[MAINTENANCE_BIND_KEY]


def match_any(column: InstrumentedAttribute[Any], values: Iterable[object]) -> ColumnElement[bool]:
    """Like `column.in_(values)`, with one array parameter in place of thousands."""
    return column == any_(literal(list(values), ARRAY(column.type.__class__)))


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
