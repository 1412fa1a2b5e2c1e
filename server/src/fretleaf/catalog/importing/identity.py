"""Gives a stable id to each song whose source declares none.

Title and artist do not identify a song, since versions share them. An incoming song is a
stored song when its content is identical (the file may have moved), or else when its origin
is (the file was edited in place). Any other song is new.
"""

import secrets
from collections.abc import Iterable
from hashlib import blake2b

from sqlalchemy import Connection, select

from fretleaf.catalog.importing.records import IncomingSong, Location, SongContent
from fretleaf.catalog.models import Song
from fretleaf.catalog.search.normalization import build_key, split_words
from fretleaf.database import match_any

HASH_BYTES = 16
GENERATED_ID_BYTES = 8


def hash_values(values: Iterable[str | None]) -> bytes:
    text = "\0".join(value or "" for value in values)
    return blake2b(text.encode(), digest_size=HASH_BYTES).digest()


def hash_content(content: SongContent) -> bytes:
    return hash_values(content)


def hash_origin(origin_prefix: str, location: Location, content: SongContent) -> bytes:
    """Include the names and type, so that a reused file name replaces no other song."""
    name_keys = [build_key(split_words(name)) for name in (content.title, content.artist)]
    position = f"{origin_prefix}/{location.path}:{location.line_number}"
    return hash_values([position, *name_keys, content.type])


def assign_ids(connection: Connection, songs: list[IncomingSong]) -> list[str]:
    """Return the id of each of `songs`. Identical songs receive the same id."""
    unidentified_songs = [song for song in songs if song.declared_id is None]
    ids_by_content = find_identical_songs(connection, unidentified_songs)

    unmatched_songs = [
        song for song in unidentified_songs if song.content_hash not in ids_by_content
    ]
    ids_by_content |= find_edited_songs(connection, unmatched_songs, set(ids_by_content.values()))

    new_hashes = {song.content_hash for song in unmatched_songs} - ids_by_content.keys()
    ids_by_content |= generate_ids(connection, new_hashes)
    return [song.declared_id or ids_by_content[song.content_hash] for song in songs]


def find_identical_songs(connection: Connection, songs: list[IncomingSong]) -> dict[bytes, str]:
    statement = select(Song.content_hash, Song.id).where(
        match_any(Song.content_hash, [song.content_hash for song in songs]),
        Song.origin_hash.is_not(None),
    )
    return {row.content_hash: row.id for row in connection.execute(statement)}


def find_edited_songs(
    connection: Connection, songs: list[IncomingSong], matched_ids: set[str]
) -> dict[bytes, str]:
    content_by_origin = {song.origin_hash: song.content_hash for song in songs}
    statement = select(Song.origin_hash, Song.id).where(
        match_any(Song.origin_hash, content_by_origin)
    )
    return {
        content_by_origin[row.origin_hash]: row.id
        for row in connection.execute(statement)
        if row.id not in matched_ids
    }


def generate_ids(connection: Connection, content_hashes: set[bytes]) -> dict[bytes, str]:
    """Derive ids from content, so that the same files get the same ids in every database."""
    hashes_by_id = {digest[:GENERATED_ID_BYTES].hex(): digest for digest in content_hashes}
    # A song keeps the id of its first content after an edit, and that content can return.
    taken_ids = set(connection.scalars(select(Song.id).where(match_any(Song.id, hashes_by_id))))
    return {
        digest: secrets.token_hex(GENERATED_ID_BYTES) if song_id in taken_ids else song_id
        for song_id, digest in hashes_by_id.items()
    }
