from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, DateTime, ForeignKey, Text, func
from sqlalchemy.orm import Mapped, mapped_column

from fretleaf.extensions import Model


class User(Model):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(Text, unique=True)
    created_at: Mapped[datetime] = mapped_column(DateTime(timezone=True), default=func.now())
    # Milliseconds since the Unix epoch. It rises with every sync of this user.
    sync_version: Mapped[int] = mapped_column(BigInteger, default=0)


class UserSession(Model):
    """One sign-in on one device. A token is valid only while its row exists."""

    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    renewed_at: Mapped[datetime] = mapped_column(DateTime(timezone=True), default=func.now())


class SignInCode(Model):
    """The one live code of an address, and the failures that outlast each code."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(Text, primary_key=True)
    # Null once the code has been used.
    code_hmac: Mapped[bytes | None]
    expires_at: Mapped[datetime] = mapped_column(DateTime(timezone=True), index=True)
    attempt_count: Mapped[int]
    failure_count: Mapped[int] = mapped_column(default=0)
    failures_expire_at: Mapped[datetime] = mapped_column(
        DateTime(timezone=True), default=func.now()
    )
