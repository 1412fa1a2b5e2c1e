import ssl
import subprocess
import sys

import pytest
from aiosmtpd.smtp import AuthResult

from dev.mail_sink import read_code
from fretleaf.task_queue import DEFAULT_QUEUE
from tests.fixtures import EMAIL, TIMEOUT_SECONDS, Inbox, build_environment

CERTIFICATE_COMMAND = [
    *("openssl", "req", "-x509", "-newkey", "rsa:2048", "-nodes", "-subj", "/CN=test"),
    *("-addext", "subjectAltName=IP:127.0.0.1", "-keyout", "key.pem", "-out", "certificate.pem"),
]
WORKER_COMMAND = [
    *(sys.executable, "-m", "celery", "--app=fretleaf.worker", "worker"),
    *("--pool=threads", "--loglevel=info", "--without-mingle", f"--queues={DEFAULT_QUEUE}"),
]
# Each SMTP_SECURITY mode, with the aiosmtpd option that offers it.
TLS_MODES = [("starttls", "tls_context"), ("tls", "ssl_context")]


class BusyInbox(Inbox):
    remaining_refusal_count = 2

    def handle_message(self, message):
        if self.remaining_refusal_count:
            self.remaining_refusal_count -= 1
            raise OSError("The mailbox is busy.")
        super().handle_message(message)


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    directory = tmp_path_factory.mktemp("certificate")
    subprocess.run(CERTIFICATE_COMMAND, cwd=directory, check=True, capture_output=True)
    return directory / "certificate.pem"


@pytest.fixture
def server_context(certificate_path):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path, certificate_path.with_name("key.pem"))
    return context


def test_message_has_its_sender_recipient_and_code(request_code, inbox):
    code = request_code()

    [message] = inbox.messages
    assert (message["From"], message["To"]) == ("fretleaf@example.com", "ana@example.com")
    assert f"Your Fretleaf sign-in code is {code}" in message.get_payload()


def test_refused_message_is_retried(client, start_smtp_server):
    inbox = start_smtp_server(BusyInbox())

    client.post("/auth/request", json={"email": EMAIL})

    assert len(inbox.messages) == 1


@pytest.mark.parametrize(("mode", "option"), TLS_MODES)
@pytest.mark.parametrize(("is_trusted", "expected_count"), [(True, 1), (False, 0)])
def test_message_is_sent_only_to_a_trusted_certificate(
    app,
    start_smtp_server,
    monkeypatch,
    certificate_path,
    server_context,
    mode,
    option,
    is_trusted,
    expected_count,
):
    inbox = start_smtp_server(Inbox(), **{option: server_context})
    monkeypatch.setitem(app.config, "SMTP_SECURITY", mode)
    if is_trusted:
        monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    app.test_client().post("/auth/request", json={"email": EMAIL})

    assert len(inbox.messages) == expected_count


def test_starttls_does_not_fall_back_to_plain_text(app, client, inbox, monkeypatch):
    monkeypatch.setitem(app.config, "SMTP_SECURITY", "starttls")

    client.post("/auth/request", json={"email": EMAIL})

    assert inbox.messages == []


def test_configured_login_is_used(app, client, start_smtp_server, monkeypatch):
    logins = []

    def accept_login(server, session, envelope, mechanism, login):
        logins.append((login.login, login.password))
        return AuthResult(success=True)

    start_smtp_server(Inbox(), authenticator=accept_login, auth_require_tls=False)
    monkeypatch.setitem(app.config, "SMTP_USERNAME", "mailer")
    monkeypatch.setitem(app.config, "SMTP_PASSWORD", "secret")

    client.post("/auth/request", json={"email": EMAIL})

    assert logins == [(b"mailer", b"secret")]


def test_worker_logs_no_code_while_it_retries(app, client, start_smtp_server, monkeypatch, capfd):
    inbox = start_smtp_server(BusyInbox())
    monkeypatch.setitem(app.extensions["celery"].conf, "task_always_eager", False)
    client.post("/auth/request", json={"email": EMAIL})

    with subprocess.Popen(WORKER_COMMAND, env=build_environment(app.config)) as worker:
        inbox.has_message.wait(TIMEOUT_SECONDS)
        worker.terminate()

    log = capfd.readouterr().err
    assert log.count("Retry in") == 2
    assert read_code(inbox.messages[0]) not in log
