"""Reads records as one viewer may see them."""

from collections.abc import AsyncIterator, Callable, Iterable, Sequence
from dataclasses import dataclass
from datetime import timedelta
from functools import cached_property
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, column, select
from sqlalchemy.ext.asyncio import AsyncConnection

from twinleaf.core.driver_queries import DriverQuery, Parameters
from twinleaf.core.errors import ErrorCode
from twinleaf.records.models import CoupleRecord
from twinleaf.records.schemas import RecordRow, Viewer


def keep_columns(row: RecordRow, visible_columns: frozenset[str]) -> RecordRow:
    """Return `row` with None in every other column, so that a new column is hidden by default."""
    return {name: value if name in visible_columns else None for name, value in row.items()}


def keep_row(row: RecordRow, viewer: Viewer) -> RecordRow:
    return row


@dataclass(frozen=True)
class RecordType:
    model: type[CoupleRecord]
    # Returns the row as the viewer may see it, or None if the viewer may not know of it.
    redact_row: Callable[[RecordRow, Viewer], RecordRow | None] = keep_row
    # Older records are left out of sync, and stay in the export.
    max_sync_age: timedelta | None = None
    # The code of the 403 for a photo that `redact_row` withholds.
    hidden_photo_error_code: ErrorCode = "not_member"

    @cached_property
    def rows_query(self) -> Select[Any]:
        """Selects the rows of `couple_id` in version order."""
        # Untyped columns skip SQLAlchemy's copy of each array that psycopg has already decoded.
        columns: list[ColumnElement[Any]] = [column(typed.name) for typed in self.model.__table__.c]
        return (
            select(*columns)
            .where(self.model.couple_id == bindparam("couple_id"))
            # A tie would show the physical order, which a private update changes.
            .order_by(self.model.version, self.model.created_at, self.model.id)
        )

    def redact_rows(self, rows: Iterable[RecordRow], viewer: Viewer) -> list[RecordRow]:
        """Every read goes through here."""
        return [visible for row in rows if (visible := self.redact_row(row, viewer)) is not None]


class VisibleRowsQuery:
    """`load_visible_rows` for a frequent read, with conditions that are compiled once."""

    def __init__(self, record_type: RecordType, *conditions: ColumnElement[bool]) -> None:
        self.record_type = record_type
        self.query = DriverQuery(record_type.rows_query.where(*conditions))

    async def load_rows(
        self, connection: AsyncConnection, viewer: Viewer, parameters: Parameters
    ) -> list[RecordRow]:
        rows = await self.query.fetch_dicts(connection, parameters)
        return self.record_type.redact_rows(rows, viewer)


def build_rows(column_names: list[str], tuples: Iterable[Sequence[Any]]) -> list[RecordRow]:
    return [dict(zip(column_names, values, strict=True)) for values in tuples]


async def load_visible_rows(
    connection: AsyncConnection,
    record_type: RecordType,
    couple_id: UUID,
    viewer: Viewer,
    *conditions: ColumnElement[bool],
) -> list[RecordRow]:
    """Return the matching records as `viewer` may see them."""
    query = record_type.rows_query.where(*conditions)
    result = await connection.execute(query, {"couple_id": couple_id})
    return record_type.redact_rows(build_rows(list(result.keys()), result.all()), viewer)


async def stream_visible_rows(
    connection: AsyncConnection,
    record_type: RecordType,
    couple_id: UUID,
    viewer: Viewer,
    sort_columns: Sequence[str],
    batch_size: int,
) -> AsyncIterator[list[RecordRow]]:
    """Yield all records as `viewer` may see them: in version order without `sort_columns`."""
    query = record_type.rows_query.execution_options(yield_per=batch_size)
    if sort_columns:
        query = query.order_by(None).order_by(*sort_columns, record_type.model.id)
    async with connection.stream(query, {"couple_id": couple_id}) as result:
        column_names = list(result.keys())
        async for batch in result.partitions():
            # An empty batch would disclose that the partner has private records.
            if rows := record_type.redact_rows(build_rows(column_names, batch), viewer):
                yield rows


async def find_visible_row(
    connection: AsyncConnection,
    record_type: RecordType,
    couple_id: UUID,
    viewer: Viewer,
    record_id: UUID,
) -> RecordRow | None:
    """Return None if `record_id` does not exist or `viewer` may not know of it."""
    has_id = record_type.model.id == record_id
    rows = await load_visible_rows(connection, record_type, couple_id, viewer, has_id)
    return rows[0] if rows else None
