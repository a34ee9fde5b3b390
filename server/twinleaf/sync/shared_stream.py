"""Finds a page's range of the changes that both partners can see."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    DateTime,
    Integer,
    Select,
    bindparam,
    column,
    func,
    literal_column,
    select,
    table,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncConnection

from twinleaf.auth.sessions import Member
from twinleaf.core.driver_queries import DriverQuery
from twinleaf.records.models import Tombstone
from twinleaf.registry import RECORD_TYPES

PAGE_SIZE = 500
PAGE_LIMIT = literal_column(str(PAGE_SIZE), Integer)
VERSION = column("version", BigInteger)
CREATED_AT = column("created_at", DateTime(timezone=True))


@dataclass(frozen=True)
class SharedChanges:
    table_names: set[str]
    first_version: int
    last_version: int


def list_age_conditions(table_name: str) -> list[ColumnElement[bool]]:
    """Exclude the rows that are past their type's `max_sync_age` at the parameter `now`."""
    record_type = RECORD_TYPES.get(table_name)
    max_age = record_type.max_sync_age if record_type else None
    return [CREATED_AT + max_age > bindparam("now")] if max_age else []


def build_changes_query() -> Select[str, int, int]:
    """Select each table of the next page, with its row count and last version."""
    queries = []
    for table_name in [*RECORD_TYPES, Tombstone.__tablename__]:
        query: Any = (
            select(literal_column(f"'{table_name}'").label("table_name"), VERSION)
            .select_from(table(table_name))
            .where(column("couple_id") == bindparam("couple_id"), bindparam("since") < VERSION)
            .where(*list_age_conditions(table_name))
        )
        if table_name == Tombstone.__tablename__:
            query = query.where(column("viewer_id") == bindparam("viewer_id"))
        queries.append(query.order_by(VERSION).fetch(PAGE_LIMIT, with_ties=True))
    # WITH TIES keeps the rows of one version on one page.
    changes = union_all(*queries).order_by(VERSION).fetch(PAGE_LIMIT, with_ties=True).subquery()
    return select(
        changes.c.table_name,
        func.count().label("row_count"),
        func.max(changes.c.version).label("last_version"),
    ).group_by(changes.c.table_name)


SELECT_CHANGES = DriverQuery(build_changes_query())


async def find_shared_changes(
    connection: AsyncConnection, member: Member, since: int, latest_version: int, now: datetime
) -> SharedChanges:
    changes = await SELECT_CHANGES.fetch_rows(
        connection,
        {"couple_id": member.couple_id, "viewer_id": member.user_id, "since": since, "now": now},
    )
    is_page_full = sum(change.row_count for change in changes) >= PAGE_SIZE
    last_version = (
        max(change.last_version for change in changes) if is_page_full else latest_version
    )
    return SharedChanges({change.table_name for change in changes}, since + 1, last_version)
