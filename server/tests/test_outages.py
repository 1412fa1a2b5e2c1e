from contextlib import contextmanager

import pytest
import requests
from psycopg import sql
from sqlalchemy import make_url, text

from dev.databases import connect_to_server
from fretleaf.app import create_app
from fretleaf.extensions import db
from tests.fixtures import OPERATOR_TOKEN, TIMEOUT_SECONDS, build_authorization


@contextmanager
def refuse_connections(database_url):
    """Drop every connection to the test database, and refuse new ones until the block ends."""
    database_name = make_url(database_url).database
    statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    with connect_to_server() as connection:
        connection.execute(statement.format(sql.Identifier(database_name), False))
        connection.execute(
            "SELECT pg_terminate_backend(pid, %s) FROM pg_stat_activity WHERE datname = %s",
            [TIMEOUT_SECONDS * 1000, database_name],
        )
        try:
            yield
        finally:
            connection.execute(statement.format(sql.Identifier(database_name), True))


@pytest.fixture(scope="module")
def url_without_redis(start_gunicorn, closed_port, tmp_path_factory):
    return start_gunicorn(
        REDIS_URL=f"redis://127.0.0.1:{closed_port}",
        OPERATOR_TOKEN=OPERATOR_TOKEN,
        UPLOAD_DIRECTORY=str(tmp_path_factory.mktemp("uploads")),
    )


@pytest.mark.parametrize("path", ["/health", "/songs?q=ferry", "/songs/s0"])
def test_api_answers_503_without_postgresql_and_recovers(client, import_songs, database_url, path):
    import_songs({"title": "Ferry"})
    statuses = [client.get(path).status_code]

    with refuse_connections(database_url):
        statuses.append(client.get(path).status_code)
    statuses.append(client.get(path).status_code)

    assert statuses == [200, 503, 200]


def test_log_names_the_cause_of_a_503(client, database_url, caplog):
    with refuse_connections(database_url):
        client.get("/health")

    assert "is not currently accepting connections" in caplog.text


def test_command_names_the_setting_without_postgresql(import_songs, database_url):
    with refuse_connections(database_url):
        result = import_songs({"title": "Ferry"})

    assert result.stderr.startswith("Error: PostgreSQL failed; check DATABASE_URL (")


def test_statement_past_the_timeout_answers_503(app, config):
    client = create_app(config | {"STATEMENT_TIMEOUT_MS": 200}).test_client()

    with app.app_context(), db.engine.begin() as connection:
        connection.execute(text("LOCK TABLE search_entries"))

        assert client.get("/songs?q=ferry").status_code == 503


@pytest.mark.parametrize("path", ["/songs?q=ferry", "/songs/s0"])
def test_catalog_is_readable_without_redis(url_without_redis, import_songs, path):
    import_songs({"title": "Ferry"})

    assert '"title":"Ferry"' in requests.get(url_without_redis + path, timeout=TIMEOUT_SECONDS).text


def test_upload_answers_503_without_redis(app, url_without_redis):
    response = requests.post(
        f"{url_without_redis}/catalog/uploads",
        files={"file": ("ferry.cho", "[C]row")},
        headers=build_authorization(OPERATOR_TOKEN),
        timeout=TIMEOUT_SECONDS,
    )

    assert response.status_code == 503
