from dataclasses import dataclass, field

from sqlalchemy import Connection

from fretleaf.catalog.search.index import MatchClass, SongSummary, find_matches


@dataclass
class ResultList:
    """Collects distinct songs, class by class, and stops querying at `song_limit`."""

    connection: Connection
    song_limit: int
    songs_by_id: dict[str, SongSummary] = field(default_factory=dict)
    added_classes: set[MatchClass] = field(default_factory=set)

    def __len__(self) -> int:
        return len(self.songs_by_id)

    def is_full(self) -> bool:
        return len(self) >= self.song_limit

    def list_songs(self) -> list[SongSummary]:
        return list(self.songs_by_id.values())[: self.song_limit]

    def add_classes(self, match_classes: list[MatchClass], preferred_type: str | None) -> None:
        """Add the songs of `preferred_type` from every class, then those of any type."""
        for song_type in (preferred_type, None):
            for match_class in match_classes:
                self.add_class(match_class._replace(song_type=song_type))

    def add_class(self, match_class: MatchClass) -> None:
        if self.is_full() or match_class in self.added_classes:
            return
        self.added_classes.add(match_class)
        for song in find_matches(self.connection, match_class, self.song_limit):
            self.songs_by_id.setdefault(song.id, song)
