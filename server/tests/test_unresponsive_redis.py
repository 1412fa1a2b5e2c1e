"""Redis accepts connections and never answers, as when its process is suspended."""

import socket
from concurrent.futures import ThreadPoolExecutor

import pytest
import requests

from dev.mail_sink import LOOPBACK_ADDRESS
from tests.fixtures import EMAIL, TIMEOUT_SECONDS, build_authorization
from tests.sync.records import build_category

APP_TIMEOUT_SECONDS = 10
OPEN_TRANSACTIONS_QUERY = (
    "SELECT query FROM pg_stat_activity"
    " WHERE datname = current_database() AND state = 'idle in transaction'"
)


@pytest.fixture
def redis_listener():
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as listener:
        listener.settimeout(TIMEOUT_SECONDS)
        yield listener


@pytest.fixture
def url(start_gunicorn, redis_listener):
    return start_gunicorn(REDIS_URL=f"redis://{LOOPBACK_ADDRESS}:{redis_listener.getsockname()[1]}")


@pytest.fixture
def push_category(url, sign_in):
    """The user has a second session, which the push notifies through Redis."""
    sign_in()
    headers = build_authorization(sign_in()["token"])
    body = {"changes": {"categories": [build_category()]}}
    return lambda timeout: requests.post(f"{url}/sync", json=body, headers=headers, timeout=timeout)


def test_push_is_answered_within_the_app_timeout(push_category):
    assert push_category(APP_TIMEOUT_SECONDS).status_code == 200


def test_push_holds_no_database_connection_while_it_waits(
    push_category, redis_listener, execute_sql
):
    with ThreadPoolExecutor() as executor:
        executor.submit(push_category, TIMEOUT_SECONDS)
        redis_connection, _ = redis_listener.accept()

        with redis_connection:
            assert execute_sql(OPEN_TRANSACTIONS_QUERY) == []


def test_code_request_answers_503_within_the_app_timeout(app, url):
    body = {"email": EMAIL}

    response = requests.post(f"{url}/auth/request", json=body, timeout=APP_TIMEOUT_SECONDS)

    assert response.status_code == 503
