"""The values that pass between the stages of an import."""

from dataclasses import dataclass
from pathlib import Path
from typing import Any, Literal, NamedTuple

from fretleaf.catalog.search.terms import NameTerms


class InvalidSourceError(Exception):
    """The whole source is unusable, as opposed to one of its rows."""


class Source(NamedTuple):
    path: Path
    # The name that the operator knows, which for an upload is not that of `path`.
    name: str
    # Tells this source from others of the same name.
    origin_prefix: str


class Location(NamedTuple):
    path: str
    line_number: int = 1


class SourceRow(NamedTuple):
    """One song's fields, before validation."""

    location: Location
    fields: dict[str, Any]


class Rejection(NamedTuple):
    """A row left out: "refused" is an invalid song, "skipped" is a file that holds no song."""

    location: Location
    reason: str
    outcome: Literal["refused", "skipped"] = "refused"

    def __str__(self) -> str:
        return f"{self.location.path}:{self.location.line_number}: {self.outcome}: {self.reason}"


class SongContent(NamedTuple):
    """The fields whose change moves a song's `updated_at`."""

    title: str
    artist: str
    artist_mbid: str | None
    type: str
    body: str
    original_key: str | None
    video_id: str | None


class IncomingSong(NamedTuple):
    location: Location
    declared_id: str | None
    content: SongContent
    rating_count: int
    content_hash: bytes
    origin_hash: bytes | None
    title_terms: NameTerms
    artist_terms: NameTerms


@dataclass
class ImportCounts:
    added_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    refused_count: int = 0
    skipped_count: int = 0

    def has_songs(self) -> bool:
        return any((self.added_count, self.updated_count, self.unchanged_count, self.refused_count))

    def __str__(self) -> str:
        return (
            f"{self.added_count:,} added, {self.updated_count:,} updated, "
            f"{self.unchanged_count:,} unchanged, {self.refused_count:,} refused, "
            f"{self.skipped_count:,} skipped"
        )
