"""Converts between the JSON of `changes` and records."""

from collections.abc import Iterable, Iterator
from typing import Any
from uuid import UUID

from marshmallow import ValidationError

from fretleaf.schemas import format_timestamp
from fretleaf.sync.record_schemas import LIVE_RECORD_SCHEMAS, TOMBSTONE_SCHEMA
from fretleaf.sync.records import Push, Record, RecordType, Rejection

ENVELOPE_FIELDS = {"id", "updatedAt", "deleted"}

Changes = dict[str, list[Any]]


def load_push(record_type: RecordType, item: object, device_id: UUID | None) -> Push:
    """Raises `ValidationError` unless `item` is a tombstone or a record of `record_type`."""
    is_tombstone = isinstance(item, dict) and item.get("deleted") is True
    schema = TOMBSTONE_SCHEMA if is_tombstone else LIVE_RECORD_SCHEMAS[record_type]
    values = schema.load(item if isinstance(item, dict) else {})
    payload = {
        name: value for name, value in schema.dump(values).items() if name not in ENVELOPE_FIELDS
    }
    return Push(
        record=Record(record_type, values["id"], values["updated_at"], payload or None, device_id),
        has_base="base_updated_at" in values,
        base_updated_at=values.get("base_updated_at"),
    )


def flatten_messages(messages: dict[Any, Any], path_prefix: str = "") -> Iterator[str]:
    """Yield marshmallow's nested `messages` as lines such as "name: Not a valid string."."""
    for name, field_messages in messages.items():
        if isinstance(field_messages, dict):
            yield from flatten_messages(field_messages, f"{path_prefix}{name}.")
        else:
            yield f"{path_prefix}{name}: {' '.join(field_messages)}"


def read_item_id(item: object) -> str | None:
    item_id = item.get("id") if isinstance(item, dict) else None
    return item_id if isinstance(item_id, str) else None


def load_changes(changes: Changes, device_id: UUID | None) -> tuple[list[Push], list[Rejection]]:
    """Validate each record by itself, so that an invalid one does not block the others."""
    pushes: list[Push] = []
    rejections: list[Rejection] = []
    for record_type in RecordType:
        for index, item in enumerate(changes.get(record_type, [])):
            try:
                pushes.append(load_push(record_type, item, device_id))
            except ValidationError as error:
                reason = " ".join(flatten_messages(error.messages_dict))
                rejections.append(Rejection(record_type, index, read_item_id(item), reason))
    return pushes, rejections


def dump_changes(records: Iterable[Record]) -> Changes:
    changes: Changes = {record_type: [] for record_type in RecordType}
    for record in records:
        changes[record.record_type].append(
            {
                "id": str(record.id),
                "updatedAt": format_timestamp(record.updated_at),
                "deleted": record.payload is None,
                **(record.payload or {}),
            }
        )
    return changes
