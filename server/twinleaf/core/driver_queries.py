"""Runs the statements of the most frequent requests without SQLAlchemy's work per execution."""

from collections.abc import Mapping
from typing import Any, TypeVar

from psycopg import AsyncRawCursor
from psycopg.rows import AsyncRowFactory, dict_row, namedtuple_row
from sqlalchemy import ClauseElement
from sqlalchemy.dialects.postgresql import psycopg
from sqlalchemy.ext.asyncio import AsyncConnection

DIALECT = psycopg.dialect(paramstyle="numeric_dollar")  # type: ignore[no-untyped-call]

Parameters = Mapping[str, object]
RowT = TypeVar("RowT")


def get_driver_connection(connection: AsyncConnection) -> Any:
    assert connection.sync_connection is not None, "connection is not open"
    return connection.sync_connection.connection.driver_connection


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
        return await self.execute(connection, parameters, namedtuple_row)

    async def fetch_first_row(self, connection: AsyncConnection, parameters: Parameters) -> Any:
        """Return a named tuple, or None."""
        rows = await self.fetch_rows(connection, parameters)
        return rows[0] if rows else None

    async def fetch_dicts(
        self, connection: AsyncConnection, parameters: Parameters
    ) -> list[dict[str, Any]]:
        return await self.execute(connection, parameters, dict_row)

    async def execute(
        self,
        connection: AsyncConnection,
        parameters: Parameters,
        row_factory: AsyncRowFactory[RowT],
    ) -> list[RowT]:
        values = {**self.literals, **parameters}
        cursor = AsyncRawCursor(get_driver_connection(connection), row_factory=row_factory)
        await cursor.execute(self.sql, [values[name] for name in self.parameter_names], binary=True)
        return await cursor.fetchall()
