"""Signing in, and deleting an account."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from fretleaf.accounts.codes import consume_code, delete_expired_codes, issue_code
from fretleaf.accounts.models import SignInCode, User
from fretleaf.accounts.sessions import create_session
from fretleaf.accounts.tasks import enqueue_sign_in_code
from fretleaf.extensions import db


@dataclass(frozen=True)
class Credentials:
    token: str
    user_id: UUID


def request_code(email: str) -> None:
    """Mail a new code to `email`, without looking at whether it has an account."""
    delete_expired_codes()
    enqueue_sign_in_code(email, issue_code(email))


def find_or_create_user(email: str) -> UUID:
    # DO NOTHING would return no row for an existing user.
    statement = (
        insert(User)
        .values(email=email)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User.id)
    )
    return db.session.scalars(statement).one()


def sign_in(email: str, code: str) -> Credentials:
    """Exchange `code` for a token. The first sign-in of `email` creates its account."""
    consume_code(email, code)
    user_id = find_or_create_user(email)
    token = create_session(user_id)
    db.session.commit()
    return Credentials(token=token, user_id=user_id)


def delete_account(user_id: UUID) -> None:
    """Delete the user. Foreign keys cascade to the sessions and the synced records."""
    email = db.session.scalar(delete(User).where(User.id == user_id).returning(User.email))
    db.session.execute(delete(SignInCode).where(SignInCode.email == email))
    db.session.commit()
