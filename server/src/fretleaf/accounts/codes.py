"""One-time sign-in codes."""

import hmac
import secrets
from datetime import timedelta

from flask import current_app
from sqlalchemy import case, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from fretleaf.accounts.errors import CodeNotValidError, TooManyAttemptsError
from fretleaf.accounts.models import SignInCode
from fretleaf.extensions import db

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS_PER_CODE = 5
MAX_FAILURES_PER_WINDOW = 10
FAILURE_WINDOW = timedelta(days=1)

IS_CODE_LIVE = SignInCode.code_hmac.is_not(None) & (SignInCode.expires_at > func.now())
IS_FAILURE_WINDOW_OPEN = SignInCode.failures_expire_at > func.now()
RECENT_FAILURE_COUNT = case((IS_FAILURE_WINDOW_OPEN, SignInCode.failure_count), else_=0)
IS_CODE_EXHAUSTED = IS_CODE_LIVE & (SignInCode.attempt_count >= MAX_ATTEMPTS_PER_CODE)
IS_LOCKED = IS_CODE_EXHAUSTED | (RECENT_FAILURE_COUNT >= MAX_FAILURES_PER_WINDOW)


def compute_code_hmac(email: str, code: str) -> bytes:
    message = f"sign-in-code:{email}:{code}"
    return hmac.digest(current_app.config["SECRET_KEY"].encode(), message.encode(), "sha256")


def delete_expired_codes() -> None:
    is_expired = (SignInCode.expires_at <= func.now()) & ~IS_FAILURE_WINDOW_OPEN
    db.session.execute(delete(SignInCode).where(is_expired))
    db.session.commit()


def issue_code(email: str) -> str:
    """Return a new code for `email`. It replaces the previous code and keeps the failure count."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    values = {
        "code_hmac": compute_code_hmac(email, code),
        "expires_at": func.now() + CODE_LIFETIME,
        "attempt_count": 0,
    }
    db.session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    db.session.commit()
    return code


def record_attempt(email: str, code: str) -> bool | None:
    """Return whether `code` matched, or None if `email` has no live code or no attempt left.

    One conditional UPDATE checks the limits, counts the attempt and consumes the code, so parallel
    requests can neither exceed a limit nor use a code twice.
    """
    is_match = SignInCode.code_hmac == compute_code_hmac(email, code)
    has_matched = db.session.scalar(
        update(SignInCode)
        .where(SignInCode.email == email, IS_CODE_LIVE, ~IS_LOCKED)
        .values(
            code_hmac=case((is_match, None), else_=SignInCode.code_hmac),
            attempt_count=SignInCode.attempt_count + 1,
            failure_count=RECENT_FAILURE_COUNT + case((is_match, 0), else_=1),
            failures_expire_at=case(
                (is_match | IS_FAILURE_WINDOW_OPEN, SignInCode.failures_expire_at),
                else_=func.now() + FAILURE_WINDOW,
            ),
        )
        .returning(SignInCode.code_hmac.is_(None))
    )
    db.session.commit()
    return has_matched


def is_email_locked(email: str) -> bool:
    return bool(db.session.scalar(select(IS_LOCKED).where(SignInCode.email == email)))


def consume_code(email: str, code: str) -> None:
    """Invalidate `code` if it matches. Raises `CodeNotValidError` or `TooManyAttemptsError`."""
    has_matched = record_attempt(email, code)
    if has_matched:
        return
    if has_matched is None and is_email_locked(email):
        raise TooManyAttemptsError("The attempt limit for this code or email is reached.")
    raise CodeNotValidError("The code is wrong, expired or already used.")
