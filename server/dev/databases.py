"""Creates and drops the PostgreSQL databases that development, tests and benchmarks use."""

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from dev.settings import read_dev_settings


def build_database_url(database_name: str) -> str:
    """Return the URL of `database_name` on the server that DATABASE_URL names."""
    server_url = make_url(read_dev_settings()["DATABASE_URL"])
    return server_url.set(database=database_name).render_as_string(hide_password=False)


def connect_to_server() -> psycopg.Connection:
    """Connect to the maintenance database, or exit with one line that names DATABASE_URL."""
    try:
        return psycopg.connect(build_database_url("postgres"), autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(f"PostgreSQL is unreachable; check DATABASE_URL ({reason})") from None


def create_database(database_name: str) -> None:
    """Create `database_name` unless it exists."""
    statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
    with connect_to_server() as connection:
        rows = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name])
        if rows.fetchone() is None:
            connection.execute(statement.format(sql.Identifier(database_name)))


def drop_database(database_name: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    with connect_to_server() as connection:
        connection.execute(statement.format(sql.Identifier(database_name)))
