from datetime import datetime
from decimal import Decimal

from sqlalchemy import URL, DateTime, MetaData, Numeric, Text, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase, registry

CONSTRAINT_NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=CONSTRAINT_NAMING_CONVENTION),
        type_annotation_map={str: Text, datetime: DateTime(timezone=True), Decimal: Numeric},
    )


def build_sqlalchemy_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_pooled_engine(url: URL, isolation_level: str, pool_size: int) -> AsyncEngine:
    return create_async_engine(
        url,
        isolation_level=isolation_level,
        pool_size=pool_size,
        # Overflow connections are closed after each use, which is slower than waiting.
        max_overflow=0,
        # Statement parameters hold user content and must stay out of exception messages.
        hide_parameters=True,
        connect_args={"options": "-c timezone=UTC", "connect_timeout": 5},
    )


class Database:
    """The connection pools of one worker."""

    def __init__(self, database_url: str) -> None:
        url = build_sqlalchemy_url(database_url)
        self.libpq_url = url.set(drivername="postgresql").render_as_string(hide_password=False)
        self.engine = create_pooled_engine(url, "READ COMMITTED", pool_size=10)
        # Single-statement reads skip the BEGIN and ROLLBACK round trips.
        self.autocommit_engine = create_pooled_engine(url, "AUTOCOMMIT", pool_size=5)
        # Multi-statement reads see one snapshot.
        self.snapshot_engine = self.engine.execution_options(isolation_level="REPEATABLE READ")
        self.sessions = async_sessionmaker(self.engine, expire_on_commit=False)

    async def close_pools(self) -> None:
        await self.engine.dispose()
        await self.autocommit_engine.dispose()
