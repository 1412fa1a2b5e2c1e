"""Splits the records above a cursor into pages."""

from dataclasses import dataclass
from uuid import UUID

from fretleaf.sync.records import Record, RecordKey
from fretleaf.sync.repository import list_record_sizes, read_records_by_version

PAGE_RECORD_COUNT = 500
PAGE_BYTE_COUNT = 2 * 1024 * 1024


@dataclass(frozen=True)
class Page:
    records: dict[RecordKey, Record]
    # The version up to which the client is complete once it has applied `records`.
    cursor: int
    has_more: bool


def find_page_end(user_id: UUID, since: int) -> int | None:
    """Return the last version of the page after `since`, or None if all records fit in it.

    A version is never split, so the first version belongs to the page even if it is too large.
    """
    sizes = list_record_sizes(user_id, since, PAGE_RECORD_COUNT + 1)
    page_byte_count = 0
    for record_count, (version, byte_count) in enumerate(sizes, start=1):
        page_byte_count += byte_count
        if record_count > PAGE_RECORD_COUNT or page_byte_count > PAGE_BYTE_COUNT:
            first_version, _ = sizes[0]
            return max(first_version, version - 1)
    return None


def read_page(user_id: UUID, since: int, current_version: int) -> Page:
    page_end = find_page_end(user_id, since)
    if page_end is not None and list_record_sizes(user_id, page_end, row_count=1):
        return Page(read_records_by_version(user_id, since, page_end), page_end, has_more=True)
    records = read_records_by_version(user_id, since, current_version)
    return Page(records, current_version, has_more=False)
