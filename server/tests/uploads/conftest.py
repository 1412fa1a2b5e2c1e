import io

import pytest
from redis import Redis

from tests.fixtures import OPERATOR_TOKEN

SONG_LINES = b'{"title": "Ferry", "body": "[C]row"}\n{"title": "No Body"}\n'


@pytest.fixture
def redis(app):
    with Redis.from_url(app.config["REDIS_URL"], decode_responses=True) as connection:
        yield connection
        for key in connection.scan_iter(f"{app.config['REDIS_KEY_PREFIX']}:*"):
            connection.delete(key)


@pytest.fixture
def operator(app, redis, monkeypatch, tmp_path):
    monkeypatch.setitem(app.config, "OPERATOR_TOKEN", OPERATOR_TOKEN)
    monkeypatch.setitem(app.config, "UPLOAD_DIRECTORY", tmp_path / "uploads")
    app.extensions["celery"].set_current()
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {OPERATOR_TOKEN}"
    return client


@pytest.fixture
def post_file(operator):
    def post_form(name="songs.jsonl", content=SONG_LINES):
        return operator.post("/catalog/uploads", data={"file": (io.BytesIO(content), name)})

    return post_form
