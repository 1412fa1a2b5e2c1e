import pytest

from tests.fixtures import EMAIL

pytestmark = pytest.mark.usefixtures("inbox")


@pytest.mark.parametrize(
    "email",
    [
        "",
        "ana",
        "ana\x00@example.com",
        "\ud800@example.com",
        "ana@\ud800.com",
        '"a\x01"@example.com',
        "ana@example.com\r\nBcc: ben@example.com",
        "ana@example.com, ben@example.com",
        "a" * 250 + "@example.com",
        "=?utf-8?q?ben?=@example.com",
        42,
        None,
    ],
    ids=ascii,
)
def test_malformed_email_is_refused(client, email):
    assert client.post("/auth/request", json={"email": email}).status_code == 422


@pytest.mark.parametrize("code", ["", "12345", "12345\x00", "\ud800", 123456, None], ids=ascii)
def test_malformed_code_is_refused(verify_code, code):
    assert verify_code(code).status_code == 422


def test_oversized_body_is_refused_with_its_limit(client):
    response = client.post("/auth/request", json={"email": "a" * 5000})

    assert response.status_code == 413
    assert response.json["message"] == "The request body exceeds 4096 bytes."


def test_sixth_code_request_for_an_address_is_limited(client, request_code):
    for _ in range(5):
        request_code()

    assert client.post("/auth/request", json={"email": EMAIL.upper()}).status_code == 429


def test_limit_of_one_address_does_not_affect_another(client, request_code):
    for _ in range(5):
        request_code()

    assert client.post("/auth/request", json={"email": "ben@example.com"}).status_code == 204


@pytest.mark.parametrize(
    ("path", "body", "expected_statuses"),
    [
        ("/auth/request", {}, [204, 204, 429]),
        ("/auth/verify", {"code": "123456"}, [401, 401, 429]),
    ],
)
def test_ip_address_is_limited(app, client, monkeypatch, path, body, expected_statuses):
    monkeypatch.setitem(app.config, "AUTH_IP_RATE_LIMIT", "2 per minute")
    emails = ["ana@example.com", "ben@example.com", "cem@example.com"]

    responses = [client.post(path, json=body | {"email": email}) for email in emails]

    assert [response.status_code for response in responses] == expected_statuses
