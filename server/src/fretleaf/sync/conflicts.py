"""Keeps the typed text of the record that loses a conflict."""

from dataclasses import replace
from uuid import uuid4

from fretleaf.sync.records import MILLISECOND, Payload, Record, RecordType

NOTE_DIVIDER = "\n\n--- From another device ---\n\n"
CONFLICT_COPY_SUFFIX = " (conflict copy)"
TYPED_SONG_FIELDS = ["title", "artist", "key", "body"]


def contains_lines(text: str, lines: str) -> bool:
    return f"\n{lines.strip()}\n" in f"\n{text.strip()}\n"


def append_losing_note(winner: Record, losing_note: Payload) -> Record:
    """Return `winner` with the sections of `losing_note` that it lacks. A tombstone lacks all."""
    winning_text = winner.payload["text"] if winner.payload else ""
    missing_sections = [
        section
        for section in losing_note["text"].split(NOTE_DIVIDER)
        if section.strip() and not contains_lines(winning_text, section)
    ]
    if not missing_sections:
        return winner
    sections = [winning_text, *missing_sections] if winning_text else missing_sections
    return replace(
        winner,
        payload=(winner.payload or losing_note) | {"text": NOTE_DIVIDER.join(sections)},
        # A new updatedAt, so that no edit of either input passes for an edit of the merged text.
        updated_at=winner.updated_at + MILLISECOND,
        device_id=None,
    )


def copy_losing_song(winner: Record, losing_song: Payload) -> list[Record]:
    """Return a conflict copy of `losing_song`, or nothing if `winner` has the same text."""
    winning_song = winner.payload
    if winning_song and all(winning_song[name] == losing_song[name] for name in TYPED_SONG_FIELDS):
        return []
    title = losing_song["title"].removesuffix(CONFLICT_COPY_SUFFIX) + CONFLICT_COPY_SUFFIX
    payload = losing_song | {"title": title}
    return [Record(RecordType.USER_SONGS, uuid4(), winner.updated_at, payload)]


def resolve_conflict(winner: Record, loser: Record) -> list[Record]:
    """Return the state to store under the id of `winner`, followed by any conflict copy."""
    if loser.payload and winner.record_type is RecordType.NOTES:
        return [append_losing_note(winner, loser.payload)]
    if loser.payload and winner.record_type is RecordType.USER_SONGS:
        copies = copy_losing_song(winner, loser.payload)
        if copies and winner.updated_at == loser.updated_at:
            # A new updatedAt, so that no edit of the loser passes for an edit of the winner.
            winner = replace(winner, updated_at=winner.updated_at + MILLISECOND)
        return [winner, *copies]
    return [winner]
