"""Sorted pages of the published wheels, optionally filtered by name."""

import re
from collections.abc import Sequence
from functools import cache
from typing import Any, Literal

from sqlalchemy import ColumnElement, Row, Select, bindparam, func, select

from huespin_server.database import db
from huespin_server.models import Wheel
from huespin_server.schemas import SortOrder, WheelQuery
from huespin_server.text import fold_text

MatchMode = Literal["all", "trigram", "scan"]
# Has the attributes of Wheel, without the cost of an ORM instance.
WheelRow = Row[*tuple[Any, ...]]

TRIGRAM = re.compile(r"[^\W_]{3}")
LIKE_METACHARACTER = re.compile(r"[%_\\]")

IS_PUBLISHED = Wheel.status == "published"
CONDITION_BY_MATCH_MODE: dict[MatchMode, ColumnElement[bool]] = {
    "all": IS_PUBLISHED,
    "trigram": IS_PUBLISHED & Wheel.search_name.like(bindparam("pattern")),
    # For rare text without a trigram, LIKE makes PostgreSQL scan the table. With strpos it scans
    # a sort index, in half the time.
    "scan": IS_PUBLISHED & (func.strpos(Wheel.search_name, bindparam("search_text")) > 0),
}
ORDER_BY_SORT = {
    "newest": (Wheel.created_at.desc(), Wheel.id.desc()),
    "added": (Wheel.add_count.desc(), Wheel.created_at.desc(), Wheel.id.desc()),
}


def search_wheels(query: WheelQuery) -> tuple[Sequence[WheelRow], int]:
    """Return the requested page and the number of matching wheels."""
    search_text = fold_text(query.q)
    match_mode = _choose_match_mode(search_text)
    parameters = {
        "search_text": search_text,
        "pattern": _build_like_pattern(search_text),
        "skip": query.skip,
        "limit": query.limit,
    }

    connection = db.session.connection()
    wheels = connection.execute(_build_page_statement(match_mode, query.sort), parameters).all()
    is_past_end = not wheels and query.skip > 0
    if len(wheels) < query.limit and not is_past_end:
        # The last page determines the total, so a search with few matches needs only one scan.
        return wheels, query.skip + len(wheels)
    return wheels, connection.scalars(_build_count_statement(match_mode), parameters).one()


def _choose_match_mode(search_text: str) -> MatchMode:
    if not search_text:
        return "all"
    return "trigram" if TRIGRAM.search(search_text) else "scan"


def _build_like_pattern(search_text: str) -> str:
    escaped_text = LIKE_METACHARACTER.sub(r"\\\g<0>", search_text)
    return f"%{escaped_text}%"


@cache
def _build_page_statement(match_mode: MatchMode, sort: SortOrder) -> Select[*tuple[Any, ...]]:
    # Selecting the IDs first lets PostgreSQL filter and skip inside an index, and read only the
    # rows of the page from the table.
    page_ids = (
        select(Wheel.id)
        .where(CONDITION_BY_MATCH_MODE[match_mode])
        .order_by(*ORDER_BY_SORT[sort])
        .offset(bindparam("skip"))
        .limit(bindparam("limit"))
        .subquery()
    )
    return (
        select(Wheel.__table__)
        .join(page_ids, Wheel.id == page_ids.c.id)
        .order_by(*ORDER_BY_SORT[sort])
    )


@cache
def _build_count_statement(match_mode: MatchMode) -> Select[int]:
    return select(func.count()).where(CONDITION_BY_MATCH_MODE[match_mode])
