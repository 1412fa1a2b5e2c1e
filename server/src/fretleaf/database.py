"""The database engines: one for requests, and one for long maintenance statements."""

from collections.abc import Iterable
from pathlib import Path
from typing import Any

from flask import Flask
from sqlalchemy import ARRAY, ColumnElement, Engine, NullPool, any_, literal
from sqlalchemy.orm import InstrumentedAttribute

from fretleaf.config import build_sqlalchemy_url
from fretleaf.extensions import db, migrate

MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"
MAINTENANCE_BIND_KEY = "maintenance"
# Under the app's 10 s timeout, so that an outage reaches it as a 503.
CONNECT_TIMEOUT_SECONDS = 3
POOL_TIMEOUT_SECONDS = 5


def register_database(app: Flask) -> None:
    url = build_sqlalchemy_url(app.config["DATABASE_URL"])
    app.config["SQLALCHEMY_DATABASE_URI"] = url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "connect_args": {
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "options": f"-c statement_timeout={app.config['STATEMENT_TIMEOUT_MS']}",
        },
        "hide_parameters": True,
        "pool_pre_ping": True,
        "pool_size": app.config["DATABASE_POOL_SIZE"],
        "max_overflow": 0,
        "pool_timeout": POOL_TIMEOUT_SECONDS,
    }
    # Unpooled, so that closing a connection releases its locks and temporary tables.
    app.config["SQLALCHEMY_BINDS"] = {
        MAINTENANCE_BIND_KEY: {"url": url, "poolclass": NullPool, "hide_parameters": True}
    }
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))


def get_maintenance_engine() -> Engine:
    """Return the engine without a statement timeout, for migrations, imports and ranking."""
    return db.engines[MAINTENANCE_BIND_KEY]


def match_any(column: InstrumentedAttribute[Any], values: Iterable[object]) -> ColumnElement[bool]:
    """Like `column.in_(values)`, with one array parameter in place of thousands."""
    return column == any_(literal(list(values), ARRAY(type(column.type))))
