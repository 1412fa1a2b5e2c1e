"""Last-write-wins merging of pushed records into stored ones. No I/O."""

import hashlib
from dataclasses import replace
from datetime import datetime

from fretleaf.sync.conflicts import resolve_conflict
from fretleaf.sync.records import Push, Record, RecordKey

MAX_PUSH_DIGEST_COUNT = 100
# The size of a PostgreSQL bigint.
PUSH_DIGEST_BYTES = 8


def compute_push_digest(record: Record) -> int:
    content = f"{record.updated_at} {record.payload}".encode()
    return int.from_bytes(hashlib.sha256(content).digest()[:PUSH_DIGEST_BYTES], signed=True)


def select_winner(push: Push, pushed: Record, stored: Record) -> list[Record]:
    """Return the state to store, followed by any conflict copy."""
    # After a lost response, a device's next edit has an old base but includes the stored text.
    is_same_device = pushed.device_id is not None and pushed.device_id == stored.device_id
    is_newer = pushed.updated_at > stored.updated_at
    is_edit_of_stored = is_newer and push.base_updated_at == stored.updated_at
    is_conflict = push.has_base and not is_same_device and not is_edit_of_stored
    winner, loser = (pushed, stored) if is_newer else (stored, pushed)
    return resolve_conflict(winner, loser) if is_conflict else [winner]


def merge_push(push: Push, stored: Record | None, now: datetime) -> list[Record]:
    """Return the records to write for `push`: none if it is a retry."""
    digest = compute_push_digest(push.record)
    earlier_digests = stored.push_digests if stored else []
    if digest in earlier_digests:
        return []
    pushed = replace(push.record, updated_at=min(push.record.updated_at, now))
    winner, *copies = select_winner(push, pushed, stored) if stored else [pushed]
    push_digests = [*earlier_digests, digest][-MAX_PUSH_DIGEST_COUNT:]
    return [replace(winner, push_digests=push_digests), *copies]


def merge_pushes(
    pushes: list[Push], stored_records: dict[RecordKey, Record], now: datetime
) -> dict[RecordKey, Record]:
    """Return the records to write. A record that is pushed twice is merged twice, in order."""
    writes: dict[RecordKey, Record] = {}
    for push in pushes:
        key = push.record.key
        for record in merge_push(push, writes.get(key, stored_records.get(key)), now):
            writes[record.key] = record
    return writes
