import jwt
import pytest

from tests.fixtures import build_authorization


def fetch_sync_status(client, token):
    return client.post("/sync", json={}, headers=build_authorization(token)).status_code


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


def test_token_authorizes_a_request(client, sign_in):
    assert fetch_sync_status(client, sign_in()["token"]) == 200


@pytest.mark.parametrize(
    ("method", "path"), [("POST", "/sync"), ("POST", "/auth/sign-out"), ("DELETE", "/account")]
)
def test_request_without_a_token_is_refused(client, method, path):
    response = client.open(path, method=method, json={})

    assert (response.status_code, response.json["code"]) == (401, "token_not_valid")


@pytest.mark.parametrize("token", ["", "abc", "a.b.c", "ü", "a=b"])
def test_malformed_token_is_refused(client, token):
    assert fetch_sync_status(client, token) == 401


def test_token_signed_with_another_secret_is_refused(client, sign_in):
    token = jwt.encode(read_claims(sign_in()["token"]), jwt.Key.load("x" * 32, "HS256"))

    assert fetch_sync_status(client, token) == 401


def test_unsigned_token_is_refused(client, sign_in):
    token = jwt.encode(read_claims(sign_in()["token"]), None, "none")

    assert fetch_sync_status(client, token) == 401


@pytest.mark.filterwarnings("ignore::jwt.InsecureKeyLengthWarning")
def test_token_with_another_algorithm_is_refused(client, config, sign_in):
    token = jwt.encode(read_claims(sign_in()["token"]), jwt.Key.load(config["SECRET_KEY"], "HS384"))

    assert fetch_sync_status(client, token) == 401


def test_sign_out_revokes_only_its_own_token(client, sign_in):
    phone_token, tablet_token = sign_in()["token"], sign_in()["token"]

    response = client.post("/auth/sign-out", headers=build_authorization(phone_token))

    assert response.status_code == 204
    assert fetch_sync_status(client, phone_token) == 401
    assert fetch_sync_status(client, tablet_token) == 200


def test_idle_session_expires(client, sign_in, execute_sql):
    token = sign_in()["token"]
    execute_sql("UPDATE user_sessions SET renewed_at = renewed_at - interval '180 days'")

    assert fetch_sync_status(client, token) == 401


def test_session_in_use_is_renewed(client, sign_in, execute_sql):
    token = sign_in()["token"]
    execute_sql("UPDATE user_sessions SET renewed_at = renewed_at - interval '179 days'")
    fetch_sync_status(client, token)
    execute_sql("UPDATE user_sessions SET renewed_at = renewed_at - interval '179 days'")

    assert fetch_sync_status(client, token) == 200


def test_account_deletion_revokes_every_token(client, sign_in):
    phone_token, tablet_token = sign_in()["token"], sign_in()["token"]

    response = client.delete("/account", headers=build_authorization(phone_token))

    assert response.status_code == 204
    assert fetch_sync_status(client, tablet_token) == 401


def test_account_deletion_leaves_no_email(client, sign_in, execute_sql):
    client.delete("/account", headers=build_authorization(sign_in()["token"]))

    assert execute_sql("SELECT email FROM users UNION SELECT email FROM sign_in_codes") == []


def test_address_gets_a_new_account_after_deletion(client, sign_in):
    credentials = sign_in()
    client.delete("/account", headers=build_authorization(credentials["token"]))

    assert sign_in()["userId"] != credentials["userId"]
