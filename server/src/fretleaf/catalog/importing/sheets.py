"""Reads the metadata of ChordPro and plain text sheets."""

import re
from collections.abc import Iterator
from pathlib import PurePosixPath

from fretleaf.catalog.importing.headings import read_heading_fields
from fretleaf.catalog.importing.notation import has_notation
from fretleaf.catalog.importing.records import Location, Rejection, SourceRow
from fretleaf.catalog.importing.text import normalize_newlines

BRACELESS_TEXT = r"[^{}\n]++"
DIRECTIVE_VALUE = rf"(?:{BRACELESS_TEXT}|\{{{BRACELESS_TEXT}\}})++"
DIRECTIVE = re.compile(rf"\{{\s*+(\w++)[\s:]++({DIRECTIVE_VALUE})\}}")
META_VALUE = re.compile(r"(\w++)[\s:=]++(.+)")
NEW_SONG_DIRECTIVE = re.compile(r"\s*\{\s*(?:new_song|ns)\b[^{}]*\}\s*", re.IGNORECASE)
COMMENT_LINE = re.compile(r"^#.*", re.MULTILINE)

# Each field's directives, by precedence.
DIRECTIVES_BY_FIELD = {
    "id": ("id",),
    "title": ("title", "t"),
    "artist": ("artist", "subtitle", "st", "composer", "author"),
    "artist_mbid": ("artist_mbid",),
    "type": ("type",),
    "original_key": ("key",),
    "video_id": ("video_id",),
    "rating_count": ("rating_count",),
}


def parse_sheets(text: str, path: str) -> Iterator[SourceRow | Rejection]:
    bodies = split_songs(normalize_newlines(text))
    if not bodies:
        yield Rejection(Location(path), "The file is empty.", "skipped")
    for line_number, body in bodies.items():
        yield parse_sheet(body, Location(path, line_number))


def split_songs(text: str) -> dict[int, str]:
    """Split `text` at each {new_song}. Returns the bodies by the number of their first line."""
    lines_by_start: dict[int, list[str]] = {}
    start_line_number = 1
    for line_number, line in enumerate(text.split("\n"), start=1):
        if NEW_SONG_DIRECTIVE.fullmatch(line):
            start_line_number = line_number + 1
        else:
            lines_by_start.setdefault(start_line_number, []).append(line)
    bodies = {number: join_body_lines(lines) for number, lines in lines_by_start.items()}
    return {number: body for number, body in bodies.items() if body}


def join_body_lines(lines: list[str]) -> str:
    """Keep the first line's indentation, which aligns its chords with the lyrics."""
    return "\n".join(lines).lstrip("\n").rstrip()


def parse_sheet(body: str, location: Location) -> SourceRow | Rejection:
    fields = read_directive_fields(body)
    if "title" not in fields:
        if not any(map(has_notation, body.splitlines())):
            return Rejection(location, "The text has no {title}, chords or tablature.", "skipped")
        fields = read_heading_fields(body, PurePosixPath(location.path).stem) | fields
    return SourceRow(location, {**fields, "body": body})


def read_directive_fields(body: str) -> dict[str, str]:
    values_by_name = read_directives(body)
    fields = {}
    for field, names in DIRECTIVES_BY_FIELD.items():
        values = [value for name in names for value in values_by_name.get(name, [])]
        if values:
            fields[field] = values[0]
    # ChordPro names each of several artists in a directive of its own.
    if "artist" in values_by_name:
        fields["artist"] = ", ".join(dict.fromkeys(values_by_name["artist"]))
    return fields


def read_directives(body: str) -> dict[str, list[str]]:
    """Return each directive's values in order. {meta: name value} counts as {name: value}."""
    values_by_name: dict[str, list[str]] = {}
    for name, value in DIRECTIVE.findall(COMMENT_LINE.sub("", body)):
        if name.lower() == "meta" and (match := META_VALUE.fullmatch(value)):
            name, value = match.groups()
        values_by_name.setdefault(name.lower(), []).append(value.strip())
    return values_by_name
