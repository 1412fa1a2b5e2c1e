"""Marshmallow fields that accept only what both PostgreSQL and JavaScript can represent."""

import re
from datetime import UTC, datetime
from functools import partial

from marshmallow import ValidationError, fields
from marshmallow.validate import Range

from fretleaf.schemas import Timestamp
from fretleaf.sync.records import UNIX_EPOCH, convert_to_time, convert_to_version

MAX_TIME = datetime(9999, 12, 31, 23, 59, 59, 999_999, tzinfo=UTC)
MAX_SAFE_INTEGER = 2**53 - 1

# JSON can carry NUL and unpaired surrogates, but PostgreSQL cannot store them.
UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")


def require_storable_text(text: str) -> str:
    if match := UNSTORABLE_CHARACTER_PATTERN.search(text):
        raise ValidationError(f"Must not contain U+{ord(match.group()):04X}.")
    return text


def truncate_to_milliseconds(time: datetime) -> datetime:
    if not UNIX_EPOCH <= time <= MAX_TIME:
        raise ValidationError("Must be in the years 1970 to 9999.")
    return convert_to_time(convert_to_version(time))


def require_short_list(items: object, max_length: int) -> object:
    """Runs before the items are loaded, so that an oversized list is refused at once."""
    if isinstance(items, list) and len(items) > max_length:
        raise ValidationError(f"Longer than maximum length {max_length}.")
    return items


Text = partial(fields.String, post_load=require_storable_text)
Time = partial(Timestamp, post_load=truncate_to_milliseconds)
Integer = partial(fields.Integer, strict=True, validate=Range(-MAX_SAFE_INTEGER, MAX_SAFE_INTEGER))
