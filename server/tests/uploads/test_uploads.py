from queue import Queue

import pytest
from celery.contrib.testing.worker import start_worker
from celery.signals import task_postrun

from tests.fixtures import OPERATOR_TOKEN, TIMEOUT_SECONDS

UNKNOWN_UPLOAD_PATH = "/catalog/uploads/00000000-0000-4000-8000-000000000001"


@pytest.fixture
def complete_upload(app, post_file):
    """Upload a file, let a Celery worker take its job from Redis, and return the upload's path."""
    finished_jobs = Queue()

    def record_job(task_id, **details):
        finished_jobs.put(task_id)

    def upload_and_wait(*arguments):
        upload_id = post_file(*arguments).json["id"]
        with start_worker(app.extensions["celery"], perform_ping_check=False, queues=["catalog"]):
            finished_jobs.get(timeout=TIMEOUT_SECONDS)
        return f"/catalog/uploads/{upload_id}"

    task_postrun.connect(record_job)
    yield upload_and_wait
    task_postrun.disconnect(record_job)


def test_uploads_are_off_without_a_token(client):
    response = client.post("/catalog/uploads", headers={"Authorization": "Bearer "})

    assert response.status_code == 404


@pytest.mark.parametrize("authorization", ["", "Bearer wrong", "Bearer é", OPERATOR_TOKEN])
@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/catalog/uploads"),
        ("GET", UNKNOWN_UPLOAD_PATH),
        ("GET", f"{UNKNOWN_UPLOAD_PATH}/report"),
    ],
)
def test_every_route_needs_the_bearer_token(operator, method, path, authorization):
    operator.environ_base["HTTP_AUTHORIZATION"] = authorization

    assert operator.open(path, method=method).status_code == 401


def test_upload_is_accepted_as_queued(post_file):
    response = post_file()

    assert (response.status_code, response.json["status"]) == (202, "queued")


def test_job_waits_under_the_redis_key_prefix(app, post_file, redis):
    post_file()

    assert redis.llen(f"{app.config['REDIS_KEY_PREFIX']}:catalog") == 1


def test_finished_upload_has_its_counts(operator, complete_upload):
    upload = operator.get(complete_upload()).json

    assert (upload["status"], upload["addedCount"], upload["refusedCount"]) == ("completed", 1, 1)


def test_report_lists_the_refused_rows(operator, complete_upload):
    with operator.get(f"{complete_upload()}/report") as response:
        assert response.text == "songs.jsonl:2: refused: Object missing required field `body`\n"


def test_song_is_named_by_the_original_file_name(complete_upload, search_titles):
    complete_upload("Чайки - Паром.txt", b"[C]row")

    assert search_titles("чайки") == ["Паром"]


def test_unreadable_archive_fails_with_its_reason(operator, complete_upload):
    upload = operator.get(complete_upload("songs.zip", b"plain text")).json

    assert upload["status"] == "failed"
    assert upload["failureReason"] == "The ZIP archive is unreadable: File is not a zip file."


def test_only_the_report_remains_after_the_import(complete_upload, tmp_path):
    complete_upload()

    assert [path.name for path in tmp_path.glob("uploads/*/*")] == ["report.log"]


def test_file_name_cannot_leave_the_upload_directory(post_file, tmp_path):
    upload_id = post_file("../../songs.jsonl").json["id"]

    assert list(tmp_path.rglob("*.jsonl")) == [tmp_path / "uploads" / upload_id / "songs.jsonl"]


@pytest.mark.parametrize("name", ["songs.pdf", "a\0.cho", "a" * 300 + ".cho"])
def test_unusable_file_name_is_refused(post_file, name):
    assert post_file(name).status_code == 422


def test_oversized_upload_names_the_limit(app, post_file, monkeypatch):
    monkeypatch.setitem(app.config, "MAX_UPLOAD_BYTES", 1_000)

    response = post_file("songs.jsonl", b"x" * 1_001)

    assert response.status_code == 413
    assert response.json["message"] == "The request body exceeds 1000 bytes."


def test_unknown_upload_is_not_found(operator):
    assert operator.get(UNKNOWN_UPLOAD_PATH).json["code"] == "upload_not_found"
