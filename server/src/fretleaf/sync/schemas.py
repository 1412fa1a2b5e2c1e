"""The request and response of /sync."""

from typing import Any

from marshmallow import Schema, ValidationError, fields

from fretleaf.schemas import CamelCaseSchema, Timestamp
from fretleaf.sync.changes import Changes
from fretleaf.sync.fields import Time
from fretleaf.sync.openapi import PULLED_PREFIX, PUSHED_PREFIX, describe_record_union
from fretleaf.sync.record_schemas import LIVE_RECORD_SCHEMAS
from fretleaf.sync.records import RecordType

MAX_REQUEST_RECORD_COUNT = 500


def validate_list(value: object) -> None:
    if not isinstance(value, list):
        raise ValidationError("Not a valid list.")


def build_changes_schema(prefix: str, *, is_every_type_required: bool) -> type[Schema]:
    """The records pass through as raw JSON, because `load_changes` validates them one by one."""
    record_lists: dict[str, fields.Field[Any]] = {
        record_type.value: fields.Raw(
            required=is_every_type_required,
            validate=validate_list,
            metadata={"type": "array", "items": describe_record_union(prefix, schema)},
        )
        for record_type, schema in LIVE_RECORD_SCHEMAS.items()
    }
    return Schema.from_dict(record_lists, name=f"{prefix}ChangesSchema")


def validate_record_count(changes: Changes) -> None:
    record_count = sum(len(items) for items in changes.values())
    if record_count > MAX_REQUEST_RECORD_COUNT:
        raise ValidationError(
            f"Has {record_count} records; the limit is {MAX_REQUEST_RECORD_COUNT}."
        )


class SyncRequestSchema(CamelCaseSchema):
    since = Time(
        load_default=None,
        metadata={"description": "The last response's serverTime, or null on a first sync."},
    )
    changes = fields.Nested(
        build_changes_schema(PUSHED_PREFIX, is_every_type_required=False),
        load_default=dict,
        validate=validate_record_count,
    )
    device_id = fields.UUID(
        load_default=None,
        metadata={"description": "Random, and constant while the client has pending records."},
    )


class RejectionSchema(CamelCaseSchema):
    record_type = fields.Enum(RecordType, by_value=fields.String, required=True)
    index = fields.Integer(required=True, metadata={"description": "Within its type's list."})
    id = fields.String(required=True, allow_none=True)
    reason = fields.String(required=True)


class SyncResponseSchema(CamelCaseSchema):
    server_time = Timestamp(required=True, metadata={"description": "The next request's since."})
    changes = fields.Nested(
        build_changes_schema(PULLED_PREFIX, is_every_type_required=True), required=True
    )
    rejected = fields.List(fields.Nested(RejectionSchema), required=True)
    has_more = fields.Boolean(required=True)
