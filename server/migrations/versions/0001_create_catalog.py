"""Create the catalog, its search tables and the operator's uploads."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    create_songs()
    create_search_tables()
    create_uploads()


def downgrade() -> None:
    for table_name in ("uploads", "search_words", "search_entries", "songs"):
        op.drop_table(table_name)


def create_songs() -> None:
    op.create_table(
        "songs",
        sa.Column("id", sa.Text(collation="C"), primary_key=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("artist", sa.Text(), nullable=False),
        sa.Column("artist_mbid", sa.Text()),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("original_key", sa.Text()),
        sa.Column("video_id", sa.Text()),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("content_hash", sa.LargeBinary(), nullable=False),
        sa.Column("origin_hash", sa.LargeBinary()),
    )
    for column_name in ("origin_hash", "content_hash"):
        op.create_index(
            f"ix_songs_{column_name}",
            "songs",
            [column_name],
            postgresql_where="origin_hash IS NOT NULL",
        )


def create_search_tables() -> None:
    op.create_table(
        "search_entries",
        sa.Column(
            "id",
            sa.Text(collation="C"),
            sa.ForeignKey("songs.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("artist", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("tier", sa.SmallInteger(), server_default="3", nullable=False),
        sa.Column("terms", postgresql.TSVECTOR(), nullable=False),
    )
    for tier in range(4):
        op.create_index(
            f"ix_search_entries_tier_{tier}",
            "search_entries",
            ["terms"],
            postgresql_using="gin",
            postgresql_where=f"tier = {tier}",
        )
    op.create_table("search_words", sa.Column("word", sa.Text(collation="C"), primary_key=True))


def create_uploads() -> None:
    status_type = sa.Enum(
        "QUEUED", "RUNNING", "COMPLETED", "FAILED", name="uploadstatus", native_enum=False
    )
    op.create_table(
        "uploads",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("status", status_type, nullable=False),
        sa.Column("added_count", sa.Integer(), nullable=False),
        sa.Column("updated_count", sa.Integer(), nullable=False),
        sa.Column("unchanged_count", sa.Integer(), nullable=False),
        sa.Column("refused_count", sa.Integer(), nullable=False),
        sa.Column("skipped_count", sa.Integer(), nullable=False),
        sa.Column("failure_reason", sa.Text()),
        sa.Column(
            "created_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
    )
