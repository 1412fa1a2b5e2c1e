"""Stores a batch of songs with their search entries."""

from collections.abc import Iterable
from datetime import UTC, datetime
from itertools import accumulate
from typing import Any, NamedTuple

from sqlalchemy import Connection, delete, select

from fretleaf.catalog.importing.bulk_sql import copy_rows, insert_new_values
from fretleaf.catalog.importing.records import ImportCounts, IncomingSong
from fretleaf.catalog.models import TIERS, SearchEntry, SearchWord, Song
from fretleaf.database import match_any


class StoredSong(NamedTuple):
    content_hash: bytes
    origin_hash: bytes | None
    rating_count: int
    updated_at: datetime
    tier: int


def write_songs(
    connection: Connection, songs_by_id: dict[str, IncomingSong], counts: ImportCounts
) -> None:
    """Write the songs that differ from the stored ones, and add each outcome to `counts`."""
    stored_songs = load_stored_songs(connection, songs_by_id)
    song_rows = []
    entry_rows = []
    for song_id, song in songs_by_id.items():
        stored_song = stored_songs.get(song_id)
        if stored_song is None:
            counts.added_count += 1
        elif is_changed(song, stored_song):
            counts.updated_count += 1
        else:
            counts.unchanged_count += 1
            # A moved file is written again, to record its new origin.
            if song.origin_hash == stored_song.origin_hash:
                continue
        song_rows.append(build_song_row(song_id, song, stored_song))
        entry_rows.append(build_entry_row(song_id, song, stored_song))

    # COPY is the fastest way in but cannot update. The delete cascades to the search entries.
    replaced_ids = [row["id"] for row in song_rows if row["id"] in stored_songs]
    connection.execute(delete(Song).where(match_any(Song.id, replaced_ids)))
    copy_rows(connection, Song.__tablename__, song_rows)
    copy_rows(connection, SearchEntry.__tablename__, entry_rows)
    add_search_words(connection, [songs_by_id[row["id"]] for row in song_rows])


def load_stored_songs(connection: Connection, song_ids: Iterable[str]) -> dict[str, StoredSong]:
    columns = (Song.content_hash, Song.origin_hash, Song.rating_count, Song.updated_at)
    statement = (
        select(Song.id, *columns, SearchEntry.tier)
        .join(SearchEntry)
        .where(match_any(Song.id, song_ids))
    )
    return {row.id: StoredSong(*row[1:]) for row in connection.execute(statement)}


def is_changed(song: IncomingSong, stored_song: StoredSong) -> bool:
    return (
        song.content_hash != stored_song.content_hash
        or song.rating_count != stored_song.rating_count
    )


def build_song_row(
    song_id: str, song: IncomingSong, stored_song: StoredSong | None
) -> dict[str, Any]:
    updated_at = datetime.now(UTC)
    if stored_song and stored_song.content_hash == song.content_hash:
        updated_at = stored_song.updated_at
    return {
        "id": song_id,
        **song.content._asdict(),
        "rating_count": song.rating_count,
        "updated_at": updated_at,
        "content_hash": song.content_hash,
        "origin_hash": song.origin_hash,
    }


def build_entry_row(
    song_id: str, song: IncomingSong, stored_song: StoredSong | None
) -> dict[str, Any]:
    return {
        "id": song_id,
        "title": song.content.title,
        "artist": song.content.artist,
        "type": song.content.type,
        "rating_count": song.rating_count,
        "tier": stored_song.tier if stored_song else TIERS[-1],
        "terms": f"{song.title_terms.vector} {song.artist_terms.vector}",
    }


def add_search_words(connection: Connection, songs: list[IncomingSong]) -> None:
    words = {word for song in songs for word in song.title_terms.tokens + song.artist_terms.tokens}
    # A word that is stored already has its prefixes stored too.
    new_words = insert_new_values(connection, SearchWord, "word", words)
    prefixes = {prefix for word in new_words for prefix in accumulate(word)}
    insert_new_values(connection, SearchWord, "word", prefixes)
