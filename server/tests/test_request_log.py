import pytest
import requests

from tests.fixtures import TIMEOUT_SECONDS


@pytest.fixture
def request_log(start_gunicorn, capfd):
    url = start_gunicorn()
    with requests.Session() as session:
        session.headers["Authorization"] = "Bearer private-token"
        session.get(f"{url}/songs/a%0Ab?q=private-query", timeout=TIMEOUT_SECONDS)
        # Gunicorn logs a request after its response, but before it reads the connection's next.
        session.get(f"{url}/health", timeout=TIMEOUT_SECONDS)
    return capfd.readouterr().out


def test_log_line_has_the_escaped_path_and_no_token_or_query(request_log):
    assert " 127.0.0.1 GET '/songs/a\\nb' 404 " in request_log
    assert "private" not in request_log
