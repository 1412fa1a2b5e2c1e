from fretleaf.app import create_app


def test_health_is_ok_while_the_database_is_reachable(client):
    assert client.get("/health").json == {"status": "ok"}


def test_unknown_path_has_the_json_error_shape(client):
    response = client.get("/unknown")

    assert response.status_code == 404
    assert response.json["code"] == "not_found"


def test_validation_error_has_a_stable_code(client):
    assert client.get("/songs").json["code"] == "unprocessable_entity"


def test_oversized_body_has_a_stable_code(client):
    assert client.post("/songs/batch", json="x" * 20_000).json["code"] == "request_entity_too_large"


def test_wrong_method_keeps_the_allow_header(client):
    assert "GET" in client.post("/health").headers["Allow"]


def test_no_origin_is_allowed_by_default(client):
    response = client.get("/health", headers={"Origin": "https://example.com"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_configured_origin_is_allowed(config):
    client = create_app(config | {"CORS_ORIGINS": ["https://example.com"]}).test_client()

    response = client.get("/health", headers={"Origin": "https://example.com"})

    assert response.headers["Access-Control-Allow-Origin"] == "https://example.com"


def test_migrations_match_the_models(app):
    assert app.test_cli_runner().invoke(args=["db", "check"]).exit_code == 0
