"""Recognizes chords and tablature just well enough to classify a text. The app parses sheets."""

import re

ROOT = r"[A-H][#b♯♭]?"
SUFFIX = r"(?:maj|min|dim|aug|sus|add|[mM\d#b+°()-])*+"
CHORD = re.compile(rf"{ROOT}{SUFFIX}(?:/(?:{ROOT}|\d+))?")
BRACKETED_CHORD = re.compile(rf"\[{CHORD.pattern}\]")

STRING_NAME = r"[A-Ha-h1-8][#b]?\d?"
SPACE = r"[^\S\n]"
STRING_LABEL = rf"{STRING_NAME}{SPACE}?[|:\[-]"
STAFF_START = rf"(?:{STRING_LABEL}|\|)[|:]*+"
FRETS_THEN_DASH = r"[^\s-]{0,8}-"
# Matches "e|--3--", "G-2h4--" and "|-0-0-", but not a rule made of dashes alone.
STAFF_LINE = re.compile(rf"^{SPACE}*+{STAFF_START}(?:{FRETS_THEN_DASH}){{3}}", re.MULTILINE)
# A tab has four or more staff lines under a chord line; a chord sheet quotes a riff at most.
TAB_STAFF_LINES_PER_CHORD_LINE = 2


def has_chords(line: str) -> bool:
    if BRACKETED_CHORD.search(line):
        return True
    tokens = line.replace("|", " ").split()
    chord_count = sum(1 for token in tokens if CHORD.fullmatch(token))
    return chord_count > len(tokens) / 2


def has_notation(line: str) -> bool:
    return has_chords(line) or STAFF_LINE.match(line) is not None


def infer_song_type(body: str) -> str:
    if "--" not in body:
        return "chords"
    staff_line_count = len(STAFF_LINE.findall(body))
    chord_line_count = sum(map(has_chords, body.splitlines()))
    is_tab = staff_line_count > TAB_STAFF_LINES_PER_CHORD_LINE * chord_line_count
    return "tab" if is_tab else "chords"
