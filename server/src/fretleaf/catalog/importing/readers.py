"""Turns a source file into rows, by its extension."""

import lzma
import zlib
from codecs import BOM_UTF8
from collections.abc import Iterator
from typing import IO
from zipfile import BadZipFile

import msgspec

from fretleaf.catalog.importing.files import SourceFile
from fretleaf.catalog.importing.records import Location, Rejection, SourceRow
from fretleaf.catalog.importing.sheets import parse_sheets
from fretleaf.catalog.importing.text import decode_text

JSON_LINES_EXTENSIONS = (".jsonl", ".ndjson")
SHEET_EXTENSIONS = (".cho", ".chopro", ".chord", ".chordpro", ".crd", ".pro", ".tab", ".txt")
SONG_FILE_EXTENSIONS = JSON_LINES_EXTENSIONS + SHEET_EXTENSIONS
# Holds the longest allowed body even when JSON escapes each character as 12 bytes.
MAX_RECORD_BYTES = 4 * 1024**2
# ZipFile raises RuntimeError for an encrypted entry or an unsupported compression method.
READ_ERRORS = (OSError, EOFError, RuntimeError, BadZipFile, zlib.error, lzma.LZMAError)


def read_rows(file: SourceFile) -> Iterator[SourceRow | Rejection]:
    path = str(file.path)
    extension = file.path.suffix.lower()
    if extension not in SONG_FILE_EXTENSIONS:
        reason = f"The extension is none of {', '.join(SONG_FILE_EXTENSIONS)}."
        yield Rejection(Location(path), reason, "skipped")
        return
    read_stream = read_json_lines if extension in JSON_LINES_EXTENSIONS else read_sheet_file
    try:
        with file.open_stream() as stream:
            yield from read_stream(stream, path)
    except READ_ERRORS as error:
        yield Rejection(Location(path), f"The file is unreadable: {error}")


def read_sheet_file(stream: IO[bytes], path: str) -> Iterator[SourceRow | Rejection]:
    content = stream.read(MAX_RECORD_BYTES + 1)
    if len(content) > MAX_RECORD_BYTES:
        yield Rejection(Location(path), f"The file is over {MAX_RECORD_BYTES:,} bytes.")
    elif (text := decode_text(content)) is None:
        yield Rejection(Location(path), "The file is binary, not plain text.")
    else:
        yield from parse_sheets(text, path)


def read_json_lines(stream: IO[bytes], path: str) -> Iterator[SourceRow | Rejection]:
    for line_number, line in enumerate(read_bounded_lines(stream), start=1):
        location = Location(path, line_number)
        if len(line) > MAX_RECORD_BYTES:
            yield Rejection(location, f"The line is over {MAX_RECORD_BYTES:,} bytes.")
        elif not line.isspace():
            yield parse_json_line(line, location)


def read_bounded_lines(stream: IO[bytes]) -> Iterator[bytes]:
    """Yield each line, or the first MAX_RECORD_BYTES + 1 bytes of a longer one."""
    while line := stream.readline(MAX_RECORD_BYTES + 1):
        yield line
        while line and not line.endswith(b"\n"):
            line = stream.readline(MAX_RECORD_BYTES)


def parse_json_line(line: bytes, location: Location) -> SourceRow | Rejection:
    try:
        return SourceRow(location, msgspec.json.decode(line.removeprefix(BOM_UTF8), type=dict))
    except (msgspec.DecodeError, UnicodeDecodeError, RecursionError) as error:
        return Rejection(location, f"The line is not a JSON object in UTF-8: {error}")
