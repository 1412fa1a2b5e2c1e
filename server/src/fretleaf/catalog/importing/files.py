"""Lists the files of an import source: a directory, a ZIP archive or a single file."""

import io
import os
import re
from collections.abc import Callable, Iterator
from functools import partial
from pathlib import Path, PurePosixPath
from typing import IO, NamedTuple
from zipfile import BadZipFile, ZipFile, ZipInfo

import click

from fretleaf.catalog.importing.records import InvalidSourceError, Source

ARCHIVE_EXTENSION = ".zip"
# Matches ".git" and "._a.cho", but not a title such as "...And the Ferry" or ".45 Blues".
HIDDEN_NAME_PREFIX = re.compile(r"\.[^.\d]")
MAX_ARCHIVE_ENTRY_COUNT = 100_000
INDEX_BYTES_PER_ENTRY = 200
MAX_ARCHIVE_INDEX_BYTES = INDEX_BYTES_PER_ENTRY * MAX_ARCHIVE_ENTRY_COUNT
MAX_UNPACKED_BYTES = 8 * 1024**3


class SourceFile(NamedTuple):
    # Starts with the source's own name, such as "songs.zip/folk/ferry.cho".
    path: PurePosixPath
    open_stream: Callable[[], IO[bytes]]


class ArchiveStream(io.FileIO):
    """Bounds memory: ZipFile loads the whole index, in one read, before it can be counted."""

    def read(self, size: int | None = -1, /) -> bytes:
        if size is not None and size > MAX_ARCHIVE_INDEX_BYTES:
            raise build_entry_count_error()
        return super().read(size)


def list_source_files(source: Source) -> Iterator[SourceFile]:
    root = PurePosixPath(source.name)
    if source.path.is_file() and root.suffix.lower() == ARCHIVE_EXTENSION:
        return list_archive_files(source.path, root)
    return list_disk_files(source.path, root)


def list_disk_files(path: Path, relative_path: PurePosixPath) -> Iterator[SourceFile]:
    if not path.is_dir():
        yield SourceFile(relative_path, lambda: path.open("rb"))
        return
    for name in sorted(entry.name for entry in os.scandir(path)):
        if not is_hidden(name):
            yield from list_disk_files(path / name, relative_path / click.format_filename(name))


def list_archive_files(path: Path, root: PurePosixPath) -> Iterator[SourceFile]:
    """Entries are read in place, so none of their names ever reaches the file system."""
    with ArchiveStream(path) as stream, open_archive(stream) as archive:
        check_archive_limits(archive)
        for entry in archive.infolist():
            # Windows PowerShell 5 separates an entry's directories with backslashes.
            names = read_entry_name(entry).replace("\\", "/").split("/")
            is_directory = names[-1] == ""
            if not is_directory and not any(map(is_hidden, names)):
                yield SourceFile(root.joinpath(*names), partial(archive.open, entry))


def read_entry_name(entry: ZipInfo) -> str:
    """ZipFile reads a name without the UTF-8 flag as CP437, but macOS omits that flag."""
    try:
        return entry.filename.encode("cp437").decode("utf-8")
    except UnicodeError:
        return entry.filename


def open_archive(stream: ArchiveStream) -> ZipFile:
    try:
        return ZipFile(stream)
    except (BadZipFile, NotImplementedError, UnicodeDecodeError) as error:
        raise InvalidSourceError(f"The ZIP archive is unreadable: {error}.") from error


def check_archive_limits(archive: ZipFile) -> None:
    entries = archive.infolist()
    if len(entries) > MAX_ARCHIVE_ENTRY_COUNT:
        raise build_entry_count_error()
    # ZipFile never returns more than an entry's declared size, so the sum can be trusted.
    if sum(entry.file_size for entry in entries) > MAX_UNPACKED_BYTES:
        raise InvalidSourceError(f"The archive unpacks to over {MAX_UNPACKED_BYTES:,} bytes.")


def build_entry_count_error() -> InvalidSourceError:
    return InvalidSourceError(
        f"The archive lists over {MAX_ARCHIVE_ENTRY_COUNT:,} entries. "
        "Split it, or import the unpacked directory."
    )


def is_hidden(name: str) -> bool:
    return name == "__MACOSX" or HIDDEN_NAME_PREFIX.match(name) is not None
