from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Computed, DateTime, Enum, ForeignKey, Index
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from fretleaf.accounts.models import User
from fretleaf.extensions import Model
from fretleaf.sync.records import Payload, RecordType


class SyncRecord(Model):
    """A stored `Record`. The server merges records whole, so all types share one table."""

    __tablename__ = "sync_records"
    __table_args__ = (Index("ix_sync_records_user_id_version", "user_id", "version"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    record_type: Mapped[RecordType] = mapped_column(
        Enum(RecordType, native_enum=False, length=32, values_callable=list), primary_key=True
    )
    # The user's sync version in the transaction that last changed the record.
    version: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
    device_id: Mapped[UUID | None]
    push_digests: Mapped[list[int]] = mapped_column(ARRAY(BigInteger))
    payload: Mapped[Payload | None] = mapped_column(JSONB(none_as_null=True))
    payload_byte_count: Mapped[int] = mapped_column(
        Computed("COALESCE(octet_length(payload::text), 0)", persisted=True)
    )
