"""The values that the sync modules pass to each other."""

from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from enum import StrEnum
from typing import Any
from uuid import UUID

UNIX_EPOCH = datetime.fromtimestamp(0, UTC)
MILLISECOND = timedelta(milliseconds=1)


class RecordType(StrEnum):
    FAVORITES = "favorites"
    CATEGORIES = "categories"
    NOTES = "notes"
    SONG_PREFS = "songPrefs"
    HISTORY = "history"
    USER_SONGS = "userSongs"


# A record's JSON fields, other than id, updatedAt and deleted.
Payload = dict[str, Any]
RecordKey = tuple[RecordType, UUID]


@dataclass(frozen=True, slots=True)
class Record:
    """One state of a synced record. Two records are equal if a client sees no difference."""

    record_type: RecordType
    id: UUID
    updated_at: datetime
    # None in a tombstone.
    payload: Payload | None
    # The device that pushed exactly this state. None if it is unknown or the server made the state.
    device_id: UUID | None = field(default=None, compare=False)
    # Digests of the latest pushes of this record, by which a retry is recognized.
    push_digests: list[int] = field(default_factory=list, compare=False)

    @property
    def key(self) -> RecordKey:
        return (self.record_type, self.id)


@dataclass(frozen=True, slots=True)
class Push:
    """A valid record of a request."""

    record: Record
    # False if the request has no baseUpdatedAt, in which case no conflict can be detected.
    has_base: bool
    base_updated_at: datetime | None


@dataclass(frozen=True, slots=True)
class Rejection:
    """An invalid record of a request. `index` is its position in the list of its type."""

    record_type: RecordType
    index: int
    id: str | None
    reason: str


def convert_to_version(time: datetime) -> int:
    return (time - UNIX_EPOCH) // MILLISECOND


def convert_to_time(version: int) -> datetime:
    return UNIX_EPOCH + version * MILLISECOND
