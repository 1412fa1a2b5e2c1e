"""Reads the title, artist and key of a plain text sheet, which has no directives."""

import re
from itertools import takewhile

from fretleaf.catalog.importing.notation import has_notation

LABELLED_LINE = re.compile(r"(title|song|artist|band|by|key)\s*:(.+)", re.IGNORECASE)
FIELDS_BY_LABEL = {"song": "title", "band": "artist", "by": "artist", "key": "original_key"}
SECTION_LINE = re.compile(r"[\[{#].*|.*:|(intro|verse|chorus)[\s\d]*(:.*)?", re.IGNORECASE)
SETTING_LINE = re.compile(r".*\b(capo|tuning)\b.*|(tempo ?:|time ?:|key of ).*", re.IGNORECASE)
CREDIT_LINE = re.compile(r"((album|date|from|subject) ?:|(tabbed|transcribed) by).*", re.IGNORECASE)
NAME_SEPARATOR = re.compile(r" [-\N{EN DASH}\N{EM DASH}] | (?:chords|tabs?) by ", re.IGNORECASE)
BYLINE_PREFIX = re.compile(r"^by ", re.IGNORECASE)
MAX_HEADING_LINE_COUNT = 2


def read_heading_fields(text: str, file_stem: str) -> dict[str, str]:
    """Take each field from the first of these sources that has it.

    1. A labelled line, such as "Title: Ferry".
    2. A `file_stem` of the form "Artist - Title".
    3. The opening lines of `text`.
    4. Any `file_stem`, as the title.
    """
    lines = (" ".join(line.split()) for line in text.strip().splitlines())
    preamble = list(takewhile(lambda line: not has_notation(line), lines))
    name_fields = read_file_name(file_stem)
    if "artist" not in name_fields:
        name_fields |= read_opening_lines(preamble)
    return name_fields | read_labelled_lines(preamble)


def read_file_name(file_stem: str) -> dict[str, str]:
    name = file_stem.replace("_", " ")
    artist, separator, title = name.replace("\N{EN DASH}", "-").partition(" - ")
    return {"title": title, "artist": artist} if separator else {"title": name}


def read_opening_lines(preamble: list[str]) -> dict[str, str]:
    """Read "Title", "Title - Artist", or a title above an artist."""
    heading = list(takewhile(is_name, preamble))
    if len(heading) > MAX_HEADING_LINE_COUNT:
        return {}
    if len(heading) == 1:
        heading = NAME_SEPARATOR.split(heading[0], maxsplit=1)
    match heading:
        case [title, artist]:
            return {"title": title, "artist": BYLINE_PREFIX.sub("", artist)}
        case [title]:
            return {"title": title}
    return {}


def read_labelled_lines(preamble: list[str]) -> dict[str, str]:
    fields: dict[str, str] = {}
    for match in filter(None, map(LABELLED_LINE.fullmatch, preamble)):
        label = match[1].lower()
        fields.setdefault(FIELDS_BY_LABEL.get(label, label), match[2])
    return fields


def is_name(line: str) -> bool:
    non_name_patterns = (LABELLED_LINE, SECTION_LINE, SETTING_LINE, CREDIT_LINE)
    if any(pattern.fullmatch(line) for pattern in non_name_patterns):
        return False
    return any(character.isalnum() for character in line)
