from contextlib import ExitStack

import pytest
import requests
import socketio

from tests.fixtures import TIMEOUT_SECONDS
from tests.sync.records import build_note

BARRIER_EVENT = "barrier"


@pytest.fixture(scope="module")
def socket_url(start_gunicorn):
    return start_gunicorn(worker_count=2)


@pytest.fixture
def connect_socket(app, socket_url):
    def connect_with_auth(auth):
        socket = stack.enter_context(socketio.SimpleClient(reconnection=False))
        socket.connect(
            socket_url, auth=auth, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
        )
        wait_until_subscribed(app, socket)
        return socket

    with ExitStack() as stack:
        yield connect_with_auth


def wait_until_subscribed(app, socket):
    """A worker subscribes to Redis in the background, once its first socket has connected."""
    for _ in range(TIMEOUT_SECONDS * 10):
        app.extensions["socketio"].emit("subscribed", to=socket.sid)
        if socket.input_event.wait(timeout=0.1):
            return
    pytest.fail("The worker did not subscribe to Redis.")


def receive_change_events(app, socket):
    """Redis keeps the order of events, so all earlier events arrive before the barrier."""
    app.extensions["socketio"].emit(BARRIER_EVENT, to=socket.sid)
    events = iter(lambda: socket.receive(TIMEOUT_SECONDS), [BARRIER_EVENT])
    return [event for event in events if event != ["subscribed"]]


def test_other_device_gets_an_event_without_content(app, phone, tablet, connect_socket):
    socket = connect_socket({"token": tablet.token})

    phone.sync(notes=[build_note()])

    assert receive_change_events(app, socket) == [["changed"]]


def test_events_cross_gunicorn_workers(
    app, phone, tablet, connect_socket, socket_url, start_gunicorn
):
    sockets = [connect_socket({"token": tablet.token}) for _ in range(6)]
    push_urls = [socket_url, start_gunicorn()] * 5

    for number, url in enumerate(push_urls):
        body = {"changes": {"notes": [build_note(number=number)]}}
        requests.post(f"{url}/sync", json=body, headers=phone.headers, timeout=TIMEOUT_SECONDS)

    assert [len(receive_change_events(app, socket)) for socket in sockets] == [10] * 6


def test_pushing_device_gets_no_event(app, phone, tablet, connect_socket):
    socket = connect_socket({"token": phone.token})

    phone.sync(notes=[build_note()])

    assert receive_change_events(app, socket) == []


def test_sync_that_changes_nothing_sends_no_event(app, phone, tablet, connect_socket):
    phone.sync(notes=[build_note(minute=5)])
    socket = connect_socket({"token": tablet.token})

    phone.sync(notes=[build_note(minute=4)])

    assert receive_change_events(app, socket) == []


@pytest.mark.parametrize("device_count", [1, 2])
def test_other_user_gets_no_event(
    app, create_device, other_user_device, connect_socket, device_count
):
    devices = [create_device() for _ in range(device_count)]
    socket = connect_socket({"token": other_user_device.token})

    devices[0].sync(notes=[build_note()])

    assert receive_change_events(app, socket) == []


def test_open_socket_gets_no_event_after_sign_out(app, client, phone, tablet, connect_socket):
    socket = connect_socket({"token": tablet.token})
    client.post("/auth/sign-out", headers=tablet.headers)

    phone.sync(notes=[build_note()])

    assert receive_change_events(app, socket) == []


@pytest.mark.parametrize("auth", [None, {"token": "abc"}, {"token": 7}, {"token": "\ud800"}])
def test_socket_without_a_valid_token_is_refused(connect_socket, auth):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(auth)
