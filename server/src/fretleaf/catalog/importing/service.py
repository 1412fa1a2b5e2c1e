"""Runs an import: reads, validates and stores a source in batches, then ranks the catalog."""

from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass, field

from sqlalchemy import Column, Connection, MetaData, Table, Text
from sqlalchemy.dialects.postgresql import insert

from fretleaf.catalog.importing.bulk_sql import select_values
from fretleaf.catalog.importing.files import list_source_files
from fretleaf.catalog.importing.identity import assign_ids
from fretleaf.catalog.importing.readers import read_rows
from fretleaf.catalog.importing.records import (
    ImportCounts,
    IncomingSong,
    InvalidSourceError,
    Rejection,
    Source,
    SourceRow,
)
from fretleaf.catalog.importing.validation import validate_row
from fretleaf.catalog.importing.writer import write_songs
from fretleaf.catalog.ranking import lock_catalog, update_tiers

BATCH_SONG_COUNT = 5_000
BATCH_BODY_LENGTH = 8_000_000

# In PostgreSQL rather than in a set, so that memory does not grow with the source.
imported_ids = Table(
    "imported_ids",
    MetaData(),
    Column("id", Text(collation="C"), primary_key=True),
    prefixes=["TEMPORARY"],
)


@dataclass
class CatalogImport:
    source: Source
    report_rejection: Callable[[Rejection], object]
    report_progress: Callable[[ImportCounts], object]
    counts: ImportCounts = field(default_factory=ImportCounts, init=False)

    def run(self) -> ImportCounts:
        """Commit batch by batch, so that an interruption leaves every stored song searchable."""
        with lock_catalog() as connection:
            imported_ids.create(connection)
            for batch in split_batches(self.read_songs()):
                write_songs(connection, self.identify_songs(connection, batch), self.counts)
                connection.commit()
                self.report_progress(self.counts)
            if self.counts == ImportCounts(skipped_count=self.counts.skipped_count):
                raise InvalidSourceError(f"{self.source.name} holds no songs.")
            update_tiers(connection)
        return self.counts

    def read_songs(self) -> Iterator[IncomingSong]:
        for file in list_source_files(self.source):
            for row in read_rows(file):
                result = (
                    validate_row(row, self.source.origin_prefix)
                    if isinstance(row, SourceRow)
                    else row
                )
                if isinstance(result, Rejection):
                    self.reject_row(result)
                else:
                    yield result

    def identify_songs(
        self, connection: Connection, songs: list[IncomingSong]
    ) -> dict[str, IncomingSong]:
        """Return `songs` by id, refusing each one whose id this run has already imported."""
        song_ids = assign_ids(connection, songs)
        unused_ids = claim_ids(connection, song_ids)
        songs_by_id = {}
        for song_id, song in zip(song_ids, songs, strict=True):
            if song_id in unused_ids and song_id not in songs_by_id:
                songs_by_id[song_id] = song
            else:
                self.reject_row(build_duplicate_rejection(song_id, song))
        return songs_by_id

    def reject_row(self, rejection: Rejection) -> None:
        if rejection.outcome == "refused":
            self.counts.refused_count += 1
        else:
            self.counts.skipped_count += 1
        self.report_rejection(rejection)


def split_batches(songs: Iterable[IncomingSong]) -> Iterator[list[IncomingSong]]:
    batch: list[IncomingSong] = []
    body_length = 0
    for song in songs:
        batch.append(song)
        body_length += len(song.content.body)
        if len(batch) == BATCH_SONG_COUNT or body_length >= BATCH_BODY_LENGTH:
            yield batch
            batch = []
            body_length = 0
    if batch:
        yield batch


def claim_ids(connection: Connection, song_ids: list[str]) -> set[str]:
    """Record `song_ids` as imported, and return those that no earlier batch had."""
    statement = insert(imported_ids).from_select(["id"], select_values(song_ids))
    return set(connection.scalars(statement.on_conflict_do_nothing().returning(imported_ids.c.id)))


def build_duplicate_rejection(song_id: str, song: IncomingSong) -> Rejection:
    if song.declared_id:
        return Rejection(song.location, f"An earlier song in this import has the id {song_id!r}.")
    return Rejection(song.location, f"The sheet is a copy of song {song_id}.", "skipped")
