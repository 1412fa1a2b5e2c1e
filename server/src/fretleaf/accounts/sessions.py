"""Bearer tokens, and the session rows that they name."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from flask import current_app
from sqlalchemy import and_, delete, func, insert, select, update

from fretleaf.accounts.errors import TokenNotValidError
from fretleaf.accounts.models import UserSession
from fretleaf.extensions import db

JWT_ALGORITHM = "HS256"
IDLE_TIMEOUT = timedelta(days=180)
# A session in use is renewed this often, so that most requests do not write its row.
RENEWAL_INTERVAL = timedelta(days=1)

IS_SESSION_LIVE = UserSession.renewed_at > func.now() - IDLE_TIMEOUT
IS_RENEWAL_DUE = UserSession.renewed_at < func.now() - RENEWAL_INTERVAL


@dataclass(frozen=True)
class Identity:
    user_id: UUID
    session_id: UUID


def load_signing_key() -> jwt.Key:
    return jwt.Key.load(current_app.config["SECRET_KEY"], JWT_ALGORITHM)


def create_session(user_id: UUID) -> str:
    """Add a session to the current transaction, and return its token."""
    db.session.execute(delete(UserSession).where(UserSession.user_id == user_id, ~IS_SESSION_LIVE))
    session_id = db.session.scalar(
        insert(UserSession).values(user_id=user_id).returning(UserSession.id)
    )
    claims = {"sub": str(user_id), "sid": str(session_id)}
    return jwt.encode(claims, load_signing_key(), JWT_ALGORITHM)


def decode_token(token: str) -> Identity:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(),
            algorithms=[JWT_ALGORITHM],
            options={"require": ["sub", "sid"]},
        )
        return Identity(user_id=UUID(claims["sub"]), session_id=UUID(claims["sid"]))
    except (jwt.InvalidTokenError, ValueError):
        raise TokenNotValidError("The token is malformed or has a wrong signature.") from None


def authenticate_token(token: str) -> Identity:
    """Return whom `token` identifies, and renew its session. Raises `TokenNotValidError`."""
    identity = decode_token(token)
    is_token_session = and_(
        UserSession.id == identity.session_id, UserSession.user_id == identity.user_id
    )
    is_renewal_due = db.session.scalar(
        select(IS_RENEWAL_DUE).where(is_token_session, IS_SESSION_LIVE)
    )
    if is_renewal_due is None:
        raise TokenNotValidError("The token's session is revoked or expired.")
    if is_renewal_due:
        db.session.execute(
            update(UserSession).where(is_token_session).values(renewed_at=func.now())
        )
    # Also returns the connection to the pool before a slow client has sent its request body.
    db.session.commit()
    return identity


def list_other_session_ids(identity: Identity) -> list[UUID]:
    statement = select(UserSession.id).where(
        UserSession.user_id == identity.user_id,
        UserSession.id != identity.session_id,
        IS_SESSION_LIVE,
    )
    return list(db.session.scalars(statement))


def revoke_session(session_id: UUID) -> None:
    db.session.execute(delete(UserSession).where(UserSession.id == session_id))
    db.session.commit()
