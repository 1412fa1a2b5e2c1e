"""Socket.IO: tells a user's other devices that there is something to pull."""

from typing import Any
from uuid import UUID

from flask import Flask, current_app
from flask_socketio import SocketIO, join_room
from socketio import RedisManager
from sqlalchemy.exc import SQLAlchemyError

from fretleaf.accounts.errors import TokenNotValidError
from fretleaf.accounts.sessions import authenticate_token

CHANGE_EVENT = "changed"
# A push waits for its event to be published, which is tried twice.
REDIS_TIMEOUT_SECONDS = 1

ENGINE_OPTIONS: dict[str, Any] = {
    # Without long polling, a load balancer needs no sticky sessions.
    "transports": ["websocket"],
    # A socket is authorized by its token and never by a cookie, so its origin is irrelevant.
    "cors_allowed_origins": "*",
    # In bytes. A client sends nothing but its token.
    "max_http_buffer_size": 4096,
}


def build_room_name(session_id: UUID) -> str:
    """Each session has its own room, so a revoked session's open socket hears nothing more."""
    return f"session:{session_id}"


def handle_connect(auth: object = None) -> bool:
    """Return whether the connection is accepted."""
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        identity = authenticate_token(token if isinstance(token, str) else "")
    except (TokenNotValidError, SQLAlchemyError):
        return False
    join_room(build_room_name(identity.session_id))
    return True


def notify_sessions(session_ids: list[UUID]) -> None:
    rooms = [build_room_name(session_id) for session_id in session_ids]
    # Socket.IO treats an empty list of rooms as a broadcast.
    if rooms:
        current_app.extensions["socketio"].emit(CHANGE_EVENT, to=rooms)


def register_notifications(app: Flask) -> None:
    client_manager = RedisManager(
        app.config["REDIS_URL"],
        channel=f"{app.config['REDIS_KEY_PREFIX']}:socketio",
        redis_options={
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
    )
    socket_server = SocketIO(
        app, async_mode="gevent", client_manager=client_manager, **ENGINE_OPTIONS
    )
    socket_server.on_event("connect", handle_connect)
