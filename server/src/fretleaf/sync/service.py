"""One sync: pull a page, and push the request's records, in one transaction."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from fretleaf.accounts.sessions import Identity, list_other_session_ids
from fretleaf.extensions import db
from fretleaf.sync import repository
from fretleaf.sync.changes import Changes, dump_changes, load_changes
from fretleaf.sync.merge import merge_pushes
from fretleaf.sync.notifications import notify_sessions
from fretleaf.sync.paging import read_page
from fretleaf.sync.records import (
    Push,
    Record,
    RecordKey,
    RecordType,
    Rejection,
    convert_to_time,
    convert_to_version,
)


@dataclass(frozen=True)
class PushResult:
    # The current state of every record that was pushed, copied or trimmed.
    records: dict[RecordKey, Record]
    has_changed: bool


@dataclass(frozen=True)
class SyncResult:
    server_time: datetime
    changes: Changes
    rejected: list[Rejection]
    has_more: bool


def apply_pushes(user_id: UUID, pushes: list[Push], version: int) -> PushResult:
    if not pushes:
        return PushResult(records={}, has_changed=False)
    stored_records = repository.read_records_by_id(user_id, [push.record.id for push in pushes])
    writes = merge_pushes(pushes, stored_records, now=convert_to_time(version))
    repository.write_records(user_id, writes.values(), version)
    if any(record_type is RecordType.HISTORY for record_type, _ in writes):
        writes |= repository.trim_history(user_id, version)
    has_changed = any(record != stored_records.get(key) for key, record in writes.items())
    return PushResult(stored_records | writes, has_changed)


def omit_unchanged_pushes(records: dict[RecordKey, Record], pushes: list[Push]) -> list[Record]:
    pushed_records = {push.record.key: push.record for push in pushes}
    return [record for key, record in records.items() if record != pushed_records.get(key)]


def sync_records(
    identity: Identity, since: datetime | None, changes: Changes, device_id: UUID | None
) -> SyncResult:
    pushes, rejections = load_changes(changes, device_id)

    version = repository.advance_version(identity.user_id)
    page = read_page(identity.user_id, convert_to_version(since) if since else 0, version)
    push_result = apply_pushes(identity.user_id, pushes, version)
    outdated_session_ids = list_other_session_ids(identity) if push_result.has_changed else []
    # Also returns the connection to the pool, so that a slow Redis cannot exhaust the pool.
    db.session.commit()

    notify_sessions(outdated_session_ids)
    records = page.records | push_result.records
    # A device stores what it pushes, so it is not sent the same records back.
    response_records = omit_unchanged_pushes(records, pushes) if device_id else records.values()
    return SyncResult(
        server_time=convert_to_time(page.cursor),
        changes=dump_changes(response_records),
        rejected=rejections,
        has_more=page.has_more,
    )
