"""Create the wheels table."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "wheels",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.Column("options", sa.JSON(), nullable=False),
        sa.Column("add_count", sa.BigInteger(), nullable=False, server_default="0"),
        sa.Column("status", sa.Text(), nullable=False, server_default="published"),
        sa.Column("publisher_digest", sa.LargeBinary(), nullable=False),
        sa.Column("idempotency_key", sa.Text()),
        sa.Column(
            "created_at", sa.DateTime(timezone=True), nullable=False, server_default=sa.func.now()
        ),
        sa.CheckConstraint("status IN ('published', 'removed')", name="ck_wheels_status"),
    )
    # Index-only scans must read each table page that changed since the last vacuum, and every
    # add changes one. The default scale factor of 0.2 would let nearly all pages change.
    op.execute("ALTER TABLE wheels SET (autovacuum_vacuum_scale_factor = 0.005)")

    published_predicate = sa.text("status = 'published'")
    op.create_index(
        "uq_wheels_idempotency_key",
        "wheels",
        ["publisher_digest", "idempotency_key"],
        unique=True,
        postgresql_where=published_predicate,
    )
    op.create_index(
        "ix_wheels_published", "wheels", ["status"], postgresql_where=published_predicate
    )
    op.create_index(
        "ix_wheels_newest",
        "wheels",
        ["created_at", "id"],
        postgresql_include=["search_name"],
        postgresql_where=published_predicate,
    )
    op.create_index(
        "ix_wheels_most_added",
        "wheels",
        ["add_count", "created_at", "id"],
        postgresql_include=["search_name"],
        postgresql_where=published_predicate,
    )
    op.create_index(
        "ix_wheels_search_name_trigrams",
        "wheels",
        ["search_name"],
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
        postgresql_where=published_predicate,
    )


def downgrade() -> None:
    op.drop_table("wheels")
