"""The SQL of a sync. Each function runs one statement, whatever the number of records."""

import json
from collections.abc import Iterable
from dataclasses import fields
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import Executable, func, select, text, update

from fretleaf.accounts.errors import TokenNotValidError
from fretleaf.accounts.models import User
from fretleaf.database import match_any
from fretleaf.extensions import db
from fretleaf.sync.models import SyncRecord
from fretleaf.sync.records import MILLISECOND, Record, RecordKey, RecordType, convert_to_version

MAX_HISTORY_ENTRY_COUNT = 500

RECORD_FIELD_NAMES = [record_field.name for record_field in fields(Record)]
RECORD_COLUMNS = [getattr(SyncRecord, name) for name in RECORD_FIELD_NAMES]

# One JSON parameter, since the driver is slow to prepare thousands of placeholders.
UPSERT_STATEMENT = text("""
    INSERT INTO sync_records
        (user_id, id, record_type, version, updated_at, payload, device_id, push_digests)
    SELECT user_id, id, record_type, version, updated_at, payload, device_id, push_digests
    FROM jsonb_populate_recordset(CAST(NULL AS sync_records), CAST(:rows AS jsonb))
    ON CONFLICT (user_id, id, record_type) DO UPDATE SET
        version = excluded.version,
        updated_at = excluded.updated_at,
        payload = excluded.payload,
        device_id = excluded.device_id,
        push_digests = excluded.push_digests
""")


def fetch_records(statement: Executable) -> dict[RecordKey, Record]:
    records = (Record(*row) for row in db.session.execute(statement))
    return {record.key: record for record in records}


def advance_version(user_id: UUID) -> int:
    """Return the user's next version, and lock the user's row until the transaction ends.

    The lock makes versions commit in ascending order, so a cursor never passes an unseen write.
    """
    now = convert_to_version(datetime.now(UTC))
    version = db.session.scalar(
        update(User)
        .where(User.id == user_id)
        .values(sync_version=func.greatest(User.sync_version + 1, now))
        .returning(User.sync_version)
    )
    if version is None:
        raise TokenNotValidError("The token's account is deleted.")
    return version


def read_records_by_id(user_id: UUID, record_ids: list[UUID]) -> dict[RecordKey, Record]:
    return fetch_records(
        select(*RECORD_COLUMNS).where(
            SyncRecord.user_id == user_id, match_any(SyncRecord.id, record_ids)
        )
    )


def read_records_by_version(user_id: UUID, since: int, until: int) -> dict[RecordKey, Record]:
    """Return the records whose version is above `since` and at most `until`."""
    return fetch_records(
        select(*RECORD_COLUMNS).where(
            SyncRecord.user_id == user_id, SyncRecord.version > since, SyncRecord.version <= until
        )
    )


def list_record_sizes(user_id: UUID, since: int, row_count: int) -> list[tuple[int, int]]:
    """Return (version, payload bytes) of the first `row_count` records above version `since`."""
    statement = (
        select(SyncRecord.version, SyncRecord.payload_byte_count)
        .where(SyncRecord.user_id == user_id, SyncRecord.version > since)
        .order_by(SyncRecord.version)
        .limit(row_count)
    )
    return [(version, byte_count) for version, byte_count in db.session.execute(statement)]


def write_records(user_id: UUID, records: Iterable[Record], version: int) -> None:
    rows = [
        {"user_id": user_id, "version": version}
        | {name: getattr(record, name) for name in RECORD_FIELD_NAMES}
        for record in records
    ]
    db.session.execute(UPSERT_STATEMENT, {"rows": json.dumps(rows, default=str)})


def trim_history(user_id: UUID, version: int) -> dict[RecordKey, Record]:
    """Turn all but the newest history entries into tombstones, and return those tombstones."""
    is_history = (SyncRecord.user_id == user_id) & (SyncRecord.record_type == RecordType.HISTORY)
    # Stored times have a fixed width, so their byte order is their chronological order.
    viewed_at = SyncRecord.payload["viewedAt"].astext.collate("C")
    excess_ids = (
        select(SyncRecord.id)
        .where(is_history, SyncRecord.payload.is_not(None))
        .order_by(viewed_at.desc(), SyncRecord.id.desc())
        .offset(MAX_HISTORY_ENTRY_COUNT)
    )
    return fetch_records(
        update(SyncRecord)
        .where(is_history, SyncRecord.id == func.any(func.array(excess_ids.scalar_subquery())))
        .values(
            payload=None,
            updated_at=SyncRecord.updated_at + MILLISECOND,
            device_id=None,
            version=version,
        )
        .returning(*RECORD_COLUMNS)
        .execution_options(synchronize_session=False)
    )
