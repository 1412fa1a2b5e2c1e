"""Reads and validates a source in batches of bounded size."""

from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, field

from fretleaf.catalog.importing.files import list_source_files
from fretleaf.catalog.importing.readers import read_rows
from fretleaf.catalog.importing.records import IncomingSong, Rejection, Source, SourceRow
from fretleaf.catalog.importing.validation import validate_row

BATCH_ROW_COUNT = 5_000
BATCH_BODY_LENGTH = 8_000_000


@dataclass
class Batch:
    songs: list[IncomingSong] = field(default_factory=list)
    rejections: list[Rejection] = field(default_factory=list)

    def __len__(self) -> int:
        return len(self.songs) + len(self.rejections)


def read_batches(source: Source) -> Iterator[Batch]:
    """Prepare the next batch in a thread, while the caller waits for PostgreSQL."""
    results = validate_source(source)
    with ThreadPoolExecutor(max_workers=1) as executor:
        next_batch = executor.submit(take_batch, results)
        while batch := next_batch.result():
            next_batch = executor.submit(take_batch, results)
            yield batch


def validate_source(source: Source) -> Iterator[IncomingSong | Rejection]:
    for file in list_source_files(source):
        for row in read_rows(file):
            yield validate_row(row, source.origin_prefix) if isinstance(row, SourceRow) else row


def take_batch(results: Iterator[IncomingSong | Rejection]) -> Batch:
    batch = Batch()
    body_length = 0
    for result in results:
        if isinstance(result, Rejection):
            batch.rejections.append(result)
        else:
            batch.songs.append(result)
            body_length += len(result.content.body)
        if len(batch) == BATCH_ROW_COUNT or body_length >= BATCH_BODY_LENGTH:
            break
    return batch
