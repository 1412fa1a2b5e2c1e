"""Runs an import: reads, validates and stores a source in batches, then ranks the catalog."""

from collections.abc import Callable
from dataclasses import dataclass, field

from sqlalchemy import Column, Connection, MetaData, Table, Text

from fretleaf.catalog.importing.batches import Batch, read_batches
from fretleaf.catalog.importing.bulk_sql import insert_new_values
from fretleaf.catalog.importing.identity import assign_ids
from fretleaf.catalog.importing.records import (
    ImportCounts,
    IncomingSong,
    InvalidSourceError,
    Rejection,
    Source,
)
from fretleaf.catalog.importing.writer import write_songs
from fretleaf.catalog.ranking import merge_pending_lists, update_tiers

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

    def run(self, connection: Connection) -> ImportCounts:
        """Commit batch by batch, so that an interruption leaves every stored song searchable.

        `connection` must come from `lock_catalog`.
        """
        imported_ids.create(connection)
        for batch in read_batches(self.source):
            self.store_batch(connection, batch)
            self.report_progress(self.counts)
        if not self.counts.has_songs():
            raise InvalidSourceError(f"{self.source.name} holds no songs.")
        update_tiers(connection)
        return self.counts

    def store_batch(self, connection: Connection, batch: Batch) -> None:
        for rejection in batch.rejections:
            self.reject_row(rejection)
        write_songs(connection, self.identify_songs(connection, batch.songs), self.counts)
        merge_pending_lists(connection)
        connection.commit()

    def identify_songs(
        self, connection: Connection, songs: list[IncomingSong]
    ) -> dict[str, IncomingSong]:
        """Return `songs` by id, refusing each one whose id this run has already imported."""
        song_ids = assign_ids(connection, songs)
        unused_ids = insert_new_values(connection, imported_ids, "id", song_ids)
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


def build_duplicate_rejection(song_id: str, song: IncomingSong) -> Rejection:
    if song.declared_id:
        return Rejection(song.location, f"An earlier song in this import has the id {song_id!r}.")
    return Rejection(song.location, f"The sheet is a copy of song {song_id}.", "skipped")
