"""Runs the statements of the most frequent requests without SQLAlchemy's work per execution."""

from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from typing import Any, TypeVar

from psycopg import AsyncRawCursor
from psycopg.rows import AsyncRowFactory, dict_row, namedtuple_row
from sqlalchemy import ClauseElement
from sqlalchemy.dialects.postgresql import psycopg
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

DIALECT = psycopg.dialect(paramstyle="numeric_dollar")  # type: ignore[no-untyped-call]

Parameters = Mapping[str, object]
RowT = TypeVar("RowT")


def get_driver_connection(connection: AsyncConnection) -> Any:
    assert connection.sync_connection is not None, "connection is not open"
    return connection.sync_connection.connection.driver_connection


def create_cursor(
    connection: AsyncConnection, row_factory: AsyncRowFactory[RowT]
) -> AsyncRawCursor[RowT]:
    return AsyncRawCursor(get_driver_connection(connection), row_factory=row_factory)


@asynccontextmanager
async def begin_driver_transaction(engine: AsyncEngine) -> AsyncIterator[AsyncConnection]:
    """Like `engine.begin()`, without SQLAlchemy's transaction objects.

    psycopg begins at the first statement. After an exception, closing the connection rolls back.
    """
    async with engine.connect() as connection:
        yield connection
        await get_driver_connection(connection).commit()


class DriverQuery:
    """A statement that SQLAlchemy compiles once and psycopg executes directly.

    psycopg alone adapts the values: a Python-side column default does not apply, JSON needs
    `Jsonb`, and a list needs `any_()` instead of `in_()`.
    """

    def __init__(self, statement: ClauseElement) -> None:
        compiled = DIALECT.statement_compiler(DIALECT, statement)
        self.sql = compiled.string.encode()
        self.parameter_names = compiled.positiontup or []
        self.literals = {
            name: value for name, value in compiled.params.items() if value is not None
        }

    async def fetch_rows(self, connection: AsyncConnection, parameters: Parameters) -> list[Any]:
        """Return named tuples."""
        return await self.execute(create_cursor(connection, namedtuple_row), parameters)

    async def fetch_first_row(self, connection: AsyncConnection, parameters: Parameters) -> Any:
        """Return a named tuple, or None."""
        # A cursor that repeats a statement keeps its type adapters. It also keeps its last result
        # in memory, so the methods that return many rows do not reuse theirs.
        if self not in connection.info:
            connection.info[self] = create_cursor(connection, namedtuple_row)
        rows = await self.execute(connection.info[self], parameters)
        return rows[0] if rows else None

    async def fetch_dicts(
        self, connection: AsyncConnection, parameters: Parameters
    ) -> list[dict[str, Any]]:
        return await self.execute(create_cursor(connection, dict_row), parameters)

    async def execute(self, cursor: AsyncRawCursor[RowT], parameters: Parameters) -> list[RowT]:
        values = {**self.literals, **parameters}
        await cursor.execute(self.sql, [values[name] for name in self.parameter_names], binary=True)
        return await cursor.fetchall()
