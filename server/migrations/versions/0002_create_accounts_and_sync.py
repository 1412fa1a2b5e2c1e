"""Create the accounts and their synced records."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    create_users()
    create_user_sessions()
    create_sign_in_codes()
    create_sync_records()


def downgrade() -> None:
    for table_name in ("sync_records", "sign_in_codes", "user_sessions", "users"):
        op.drop_table(table_name)


def create_users() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("email", sa.Text(), nullable=False, unique=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
    )


def create_user_sessions() -> None:
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("renewed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
    )


def create_sign_in_codes() -> None:
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), primary_key=True),
        sa.Column("code_hmac", sa.LargeBinary()),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("failures_expire_at", sa.DateTime(timezone=True), nullable=False),
    )


def create_sync_records() -> None:
    op.create_table(
        "sync_records",
        sa.Column("user_id", sa.Uuid(), primary_key=True),
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("record_type", sa.String(32), primary_key=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("device_id", sa.Uuid()),
        sa.Column("push_digests", postgresql.ARRAY(sa.BigInteger()), nullable=False),
        sa.Column("payload", postgresql.JSONB()),
        sa.Column(
            "payload_byte_count",
            sa.Integer(),
            sa.Computed("COALESCE(octet_length(payload::text), 0)", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.Index("ix_sync_records_user_id_version", "user_id", "version"),
    )
