import pytest
import requests

from tests.fixtures import EMAIL, TIMEOUT_SECONDS, build_authorization
from tests.sync.records import build_category


@pytest.fixture(scope="module")
def url_without_postgresql(start_gunicorn, closed_port):
    return start_gunicorn(DATABASE_URL=f"postgresql://127.0.0.1:{closed_port}/fretleaf")


@pytest.fixture(scope="module")
def url_without_redis(start_gunicorn, closed_port):
    return start_gunicorn(REDIS_URL=f"redis://127.0.0.1:{closed_port}", AUTH_IP_RATE_LIMIT="2/hour")


def post_json(url, body, token=""):
    headers = build_authorization(token)
    return requests.post(url, json=body, headers=headers, timeout=TIMEOUT_SECONDS)


def test_sync_answers_503_without_postgresql(url_without_postgresql, sign_in):
    assert post_json(f"{url_without_postgresql}/sync", {}, sign_in()["token"]).status_code == 503


def test_verify_answers_503_without_postgresql(url_without_postgresql, request_code):
    body = {"email": EMAIL, "code": request_code()}

    assert post_json(f"{url_without_postgresql}/auth/verify", body).status_code == 503


def test_code_request_answers_503_without_redis(app, url_without_redis):
    assert post_json(f"{url_without_redis}/auth/request", {"email": EMAIL}).status_code == 503


def test_rate_limit_holds_without_redis(app, url_without_redis):
    body = {"email": EMAIL, "code": "123456"}

    responses = [post_json(f"{url_without_redis}/auth/verify", body) for _ in range(3)]

    assert [response.status_code for response in responses] == [401, 401, 429]


def test_sync_works_without_redis(url_without_redis, sign_in):
    sign_in()
    body = {"changes": {"categories": [build_category()]}}

    assert post_json(f"{url_without_redis}/sync", body, sign_in()["token"]).status_code == 200
