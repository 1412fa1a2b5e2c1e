"""Real worker processes lose a job halfway through its import."""

import os
import signal
import subprocess
import sys
import time
from contextlib import ExitStack, contextmanager, suppress

import psycopg
import pytest

from tests.fixtures import TIMEOUT_SECONDS, build_environment

WORKER_COMMAND = [
    *(sys.executable, "-m", "celery", "--app=fretleaf.worker", "worker", "--queues=catalog"),
    *("--concurrency=1", "--prefetch-multiplier=1", "--without-mingle", "--without-gossip"),
]
POLL_INTERVAL_SECONDS = 0.05
VISIBILITY_TIMEOUT_SECONDS = 600
BLOCKED_BACKENDS_QUERY = (
    "SELECT pid FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def wait_until(is_satisfied):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not is_satisfied():
        assert time.monotonic() < deadline, f"The condition is false after {TIMEOUT_SECONDS} s."
        time.sleep(POLL_INTERVAL_SECONDS)


def kill_worker(worker):
    with suppress(ProcessLookupError):
        os.killpg(worker.pid, signal.SIGKILL)


def kill_pool_process(app):
    inspector = app.extensions["celery"].control.inspect(timeout=TIMEOUT_SECONDS, limit=1)
    [statistics] = inspector.stats().values()
    [process_id] = statistics["pool"]["processes"]
    os.kill(process_id, signal.SIGKILL)


@contextmanager
def block_imports(database_url):
    """Hold every import inside its COPY of search entries, until the block ends."""
    with psycopg.connect(database_url) as connection:
        connection.execute("LOCK TABLE search_entries IN SHARE MODE")
        yield


@pytest.fixture
def start_worker(app, operator):
    environment = build_environment(app.config)
    environment["UPLOAD_DIRECTORY"] = str(app.config["UPLOAD_DIRECTORY"])
    with ExitStack() as stack:

        def start_process():
            worker = subprocess.Popen(WORKER_COMMAND, env=environment, process_group=0)
            stack.enter_context(worker)
            stack.callback(kill_worker, worker)
            return worker

        yield start_process


@pytest.fixture
def wait_for_blocked_jobs(execute_sql):
    return lambda count: wait_until(lambda: len(execute_sql(BLOCKED_BACKENDS_QUERY)) == count)


@pytest.fixture
def pass_visibility_timeout(app, redis):
    # The broker's sorted set of unacknowledged jobs, scored by their delivery time.
    unacknowledged_key = f"{app.config['REDIS_KEY_PREFIX']}:unacked_index"

    def backdate_delivery():
        [delivery_tag] = redis.zrange(unacknowledged_key, 0, -1)
        redis.zincrby(unacknowledged_key, -VISIBILITY_TIMEOUT_SECONDS, delivery_tag)

    return backdate_delivery


@pytest.fixture
def fetch_outcome(operator, post_file):
    """Upload one valid and one invalid song. The outcome is (status, added, refused)."""
    upload_path = f"/catalog/uploads/{post_file().json['id']}"

    def wait_and_fetch():
        wait_until(lambda: operator.get(upload_path).json["status"] in ("completed", "failed"))
        upload = operator.get(upload_path).json
        return (upload["status"], upload["addedCount"], upload["refusedCount"])

    return wait_and_fetch


def test_import_restarts_after_its_pool_process_is_killed(
    app, database_url, start_worker, wait_for_blocked_jobs, fetch_outcome
):
    with block_imports(database_url):
        start_worker()
        wait_for_blocked_jobs(1)
        kill_pool_process(app)

    assert fetch_outcome() == ("completed", 1, 1)


def test_next_worker_restarts_the_import_of_a_killed_worker(
    database_url, start_worker, wait_for_blocked_jobs, pass_visibility_timeout, fetch_outcome
):
    with block_imports(database_url):
        worker = start_worker()
        wait_for_blocked_jobs(1)
        kill_worker(worker)
    pass_visibility_timeout()

    start_worker()

    assert fetch_outcome() == ("completed", 1, 1)


def test_second_delivery_of_a_running_job_keeps_its_result(
    database_url, start_worker, wait_for_blocked_jobs, pass_visibility_timeout, fetch_outcome
):
    with block_imports(database_url):
        start_worker()
        wait_for_blocked_jobs(1)
        pass_visibility_timeout()
        second_worker = start_worker()
        wait_for_blocked_jobs(2)

    # On SIGTERM, a worker finishes its job before it exits.
    second_worker.terminate()
    second_worker.wait(TIMEOUT_SECONDS)

    assert fetch_outcome() == ("completed", 1, 1)


def test_import_restarts_after_losing_its_database_connection(
    database_url, start_worker, wait_for_blocked_jobs, execute_sql, fetch_outcome
):
    with block_imports(database_url):
        start_worker()
        wait_for_blocked_jobs(1)
        [(backend_id,)] = execute_sql(BLOCKED_BACKENDS_QUERY)
        execute_sql("SELECT pg_terminate_backend(%s, %s)", backend_id, TIMEOUT_SECONDS * 1000)

    assert fetch_outcome() == ("completed", 1, 1)
