"""Marshmallow building blocks shared by every package's schemas."""

from datetime import UTC, datetime
from typing import Any

from marshmallow import Schema, fields


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


def format_timestamp(value: datetime) -> str:
    """Return `value` as ISO 8601 UTC with milliseconds, such as 2024-01-02T10:00:00.000Z."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


class CamelCaseSchema(Schema):
    """Fields are snake_case in Python and camelCase in JSON."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)


class Timestamp(fields.AwareDateTime):
    """A time with an offset, serialized by `format_timestamp`."""

    def _serialize(self, value: datetime | None, *args: object, **kwargs: object) -> str | None:
        return None if value is None else format_timestamp(value)
