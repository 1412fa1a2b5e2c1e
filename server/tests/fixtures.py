"""Fixtures that sign in through HTTP and real SMTP, and that start the server's processes."""

import os
import socket
import subprocess
import sys
from contextlib import ExitStack
from threading import Event

import pytest
import requests
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message

from dev.mail_sink import LOOPBACK_ADDRESS, read_code
from dev.settings import read_dev_settings
from fretleaf.accounts.rate_limits import limiter
from fretleaf.extensions import db

EMAIL = "ana@example.com"
OPERATOR_TOKEN = "operator-token-for-tests-0123456789"
TIMEOUT_SECONDS = 60


class Inbox(Message):
    def __init__(self):
        super().__init__()
        self.messages = []
        self.has_message = Event()

    def handle_message(self, message):
        self.messages.append(message)
        self.has_message.set()


def find_free_port():
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as listener:
        return listener.getsockname()[1]


def build_environment(config):
    """Return the variables that point a child process at the servers of `config`."""
    names = ("DATABASE_URL", "REDIS_KEY_PREFIX", "SMTP_PORT")
    return os.environ | read_dev_settings() | {name: str(config[name]) for name in names}


def build_authorization(token):
    return {"Authorization": f"Bearer {token}"}


@pytest.fixture
def start_smtp_server(app, monkeypatch):
    """Start an SMTP server and point the application at it. Mail tasks run inside the request."""
    celery = app.extensions["celery"]
    celery.set_current()
    monkeypatch.setitem(celery.conf, "task_always_eager", True)

    with ExitStack() as stack:

        def start_server(inbox, **options):
            controller = Controller(inbox, LOOPBACK_ADDRESS, find_free_port(), **options)
            controller.start()
            stack.callback(controller.stop)
            monkeypatch.setitem(app.config, "SMTP_PORT", controller.port)
            return inbox

        yield start_server
    limiter.reset()


@pytest.fixture
def inbox(app, start_smtp_server, monkeypatch):
    monkeypatch.setitem(app.config, "AUTH_IP_RATE_LIMIT", "1000 per minute")
    return start_smtp_server(Inbox())


@pytest.fixture
def request_code(client, inbox):
    def request_and_read_code(email=EMAIL):
        assert client.post("/auth/request", json={"email": email}).status_code == 204
        return read_code(inbox.messages[-1])

    return request_and_read_code


@pytest.fixture
def verify_code(app, inbox):
    def post_code(code, email=EMAIL):
        return app.test_client().post("/auth/verify", json={"email": email, "code": code})

    return post_code


@pytest.fixture
def sign_in(request_code, verify_code):
    def fetch_credentials(email=EMAIL):
        return verify_code(request_code(email), email).json

    return fetch_credentials


@pytest.fixture
def execute_sql(app):
    def execute_statement(statement, *parameters):
        with app.app_context(), db.engine.begin() as connection:
            result = connection.exec_driver_sql(statement, parameters)
            return result.all() if result.returns_rows else None

    return execute_statement


@pytest.fixture(scope="module")
def closed_port():
    """A port that refuses connections, and that no other process can take meanwhile."""
    with socket.socket() as bound_socket:
        bound_socket.bind((LOOPBACK_ADDRESS, 0))
        yield bound_socket.getsockname()[1]


@pytest.fixture(scope="module")
def start_gunicorn(config, migrated_app):
    """Start Gunicorn with gunicorn.conf.py on the test database, and return its URL."""
    with ExitStack() as stack:

        def start_server(worker_count=1, **settings):
            listener = stack.enter_context(socket.create_server((LOOPBACK_ADDRESS, 0)))
            options = [f"--workers={worker_count}", f"--bind=fd://{listener.fileno()}"]
            command = [sys.executable, "-m", "gunicorn", "--graceful-timeout=1", *options]
            environment = build_environment(config) | settings
            process = subprocess.Popen(command, env=environment, pass_fds=[listener.fileno()])
            stack.enter_context(process)
            stack.callback(process.terminate)
            url = f"http://{LOOPBACK_ADDRESS}:{listener.getsockname()[1]}"
            listener.close()
            requests.get(f"{url}/health", timeout=TIMEOUT_SECONDS)
            return url

        yield start_server
