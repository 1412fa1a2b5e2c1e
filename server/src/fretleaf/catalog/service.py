"""Reads and removes catalog songs by id."""

import re
from http import HTTPStatus

from sqlalchemy import select

from fretleaf.catalog.limits import SONG_ID_PATTERN
from fretleaf.catalog.models import Song
from fretleaf.errors import DomainError
from fretleaf.extensions import db


class SongNotFoundError(DomainError):
    status = HTTPStatus.NOT_FOUND
    code = "song_not_found"


def list_songs(song_ids: list[str]) -> list[Song]:
    """Return the songs of `song_ids` in that order, each once, omitting unknown ids."""
    # PostgreSQL raises on some malformed ids, such as one with a NUL character.
    valid_ids = [song_id for song_id in song_ids if re.fullmatch(SONG_ID_PATTERN, song_id)]
    songs = db.session.scalars(select(Song).where(Song.id.in_(valid_ids)))
    return sorted(songs, key=lambda song: valid_ids.index(song.id))


def get_song(song_id: str) -> Song:
    songs = list_songs([song_id])
    if not songs:
        raise SongNotFoundError(f"No song has the id {song_id!r}.")
    return songs[0]


def remove_songs(song_ids: list[str]) -> None:
    """Remove all of `song_ids`, or none if one is unknown."""
    for song_id in set(song_ids):
        db.session.delete(get_song(song_id))
    db.session.commit()
