from datetime import datetime

from sqlalchemy import DateTime, ForeignKey, Index, SmallInteger, Text
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from fretleaf.extensions import Model

# The last popularity rank of each search tier but the final one, which is unbounded.
TIER_RANK_LIMITS = (16_000, 64_000, 256_000)
TIERS = range(len(TIER_RANK_LIMITS) + 1)
TIER_INDEX_NAMES = [f"ix_search_entries_tier_{tier}" for tier in TIERS]


class Song(Model):
    __tablename__ = "songs"
    __table_args__ = (
        Index("ix_songs_origin_hash", "origin_hash", postgresql_where="origin_hash IS NOT NULL"),
        Index("ix_songs_content_hash", "content_hash", postgresql_where="origin_hash IS NOT NULL"),
    )

    id: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    title: Mapped[str] = mapped_column(Text)
    artist: Mapped[str] = mapped_column(Text)
    artist_mbid: Mapped[str | None] = mapped_column(Text)
    type: Mapped[str] = mapped_column(Text)
    body: Mapped[str] = mapped_column(Text)
    original_key: Mapped[str | None] = mapped_column(Text)
    video_id: Mapped[str | None] = mapped_column(Text)
    rating_count: Mapped[int]
    updated_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
    # Covers the fields that the app caches, so it excludes rating_count.
    content_hash: Mapped[bytes]
    # Where the song was last imported from. None when the source gave the id.
    origin_hash: Mapped[bytes | None]


class SearchEntry(Model):
    """A song's search terms and result row, stored apart from its large body."""

    __tablename__ = "search_entries"
    __table_args__ = tuple(
        Index(name, "terms", postgresql_using="gin", postgresql_where=f"tier = {tier}")
        for tier, name in enumerate(TIER_INDEX_NAMES)
    )

    id: Mapped[str] = mapped_column(ForeignKey(Song.id, ondelete="CASCADE"), primary_key=True)
    title: Mapped[str] = mapped_column(Text)
    artist: Mapped[str] = mapped_column(Text)
    type: Mapped[str] = mapped_column(Text)
    rating_count: Mapped[int]
    tier: Mapped[int] = mapped_column(SmallInteger, server_default=str(TIERS[-1]))
    terms: Mapped[str] = mapped_column(TSVECTOR)


class SearchWord(Model):
    """A word of some title or artist, or a prefix of one: the dictionary for typo correction."""

    __tablename__ = "search_words"

    word: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
