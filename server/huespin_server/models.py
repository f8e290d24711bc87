"""Database tables."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import JSON, BigInteger, CheckConstraint, DateTime, Index, Text, func, text
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from huespin_server.schemas import MarketOption, WheelContent, WheelStatus
from huespin_server.text import fold_text

PUBLISHED_PREDICATE = text("status = 'published'")


class Base(DeclarativeBase):
    pass


class Wheel(Base):
    __tablename__ = "wheels"
    __table_args__ = (
        CheckConstraint("status IN ('published', 'removed')", name="ck_wheels_status"),
        # Also serves the count of a publisher's wheels.
        Index(
            "uq_wheels_idempotency_key",
            "publisher_digest",
            "idempotency_key",
            unique=True,
            postgresql_where=PUBLISHED_PREDICATE,
        ),
        # Its equal keys are deduplicated, which makes it the smallest index to count.
        Index("ix_wheels_published", "status", postgresql_where=PUBLISHED_PREDICATE),
        # The sort indexes include search_name, so that a search too short for trigrams scans an
        # index instead of the table.
        Index(
            "ix_wheels_newest",
            "created_at",
            "id",
            postgresql_include=["search_name"],
            postgresql_where=PUBLISHED_PREDICATE,
        ),
        Index(
            "ix_wheels_most_added",
            "add_count",
            "created_at",
            "id",
            postgresql_include=["search_name"],
            postgresql_where=PUBLISHED_PREDICATE,
        ),
        Index(
            "ix_wheels_search_name_trigrams",
            "search_name",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops"},
            postgresql_where=PUBLISHED_PREDICATE,
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str] = mapped_column(Text)
    search_name: Mapped[str] = mapped_column(Text)
    options: Mapped[list[MarketOption]] = mapped_column(JSON)
    add_count: Mapped[int] = mapped_column(BigInteger, server_default="0")
    status: Mapped[WheelStatus] = mapped_column(Text, server_default="published")
    publisher_digest: Mapped[bytes]
    idempotency_key: Mapped[str | None] = mapped_column(Text)
    created_at: Mapped[datetime] = mapped_column(DateTime(timezone=True), server_default=func.now())

    def set_content(self, content: WheelContent) -> None:
        self.name = content.name
        self.search_name = fold_text(content.name)
        self.options = content.options
