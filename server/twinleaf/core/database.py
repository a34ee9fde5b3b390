from datetime import datetime
from decimal import Decimal

from psycopg.conninfo import make_conninfo
from sqlalchemy import URL, DateTime, MetaData, Numeric, Text, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase, registry

CONNECT_TIMEOUT_SECONDS = 5
# A request that waits for a connection and then for a lock fails within the app's 10 s timeout.
POOL_TIMEOUT_SECONDS = 4
DEFAULT_OPTIONS = "-c lock_timeout=5s -c statement_timeout=30s"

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


def add_connection_defaults(url: URL) -> URL:
    """The URL's own parameters override the timeouts, but not the time zone."""
    options = [DEFAULT_OPTIONS, *url.normalized_query.get("options", ()), "-c timezone=UTC"]
    defaults = {"connect_timeout": str(CONNECT_TIMEOUT_SECONDS)}
    return url.set(query={**defaults, **url.query, "options": " ".join(options)})


def build_conninfo(url: URL) -> str:
    """Return libpq's `key=value` form. libpq misreads a space in a URL that SQLAlchemy renders."""
    _, parameters = url.get_dialect()().create_connect_args(url)
    return make_conninfo(**parameters)


def create_pooled_engine(url: URL, isolation_level: str, pool_size: int) -> AsyncEngine:
    return create_async_engine(
        url,
        isolation_level=isolation_level,
        pool_size=pool_size,
        # Overflow connections are closed after each use, which is slower than waiting.
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Statement parameters hold user content and must stay out of exception messages.
        hide_parameters=True,
    )


class Database:
    """The connection pools of one worker."""

    def __init__(self, database_url: str) -> None:
        url = add_connection_defaults(build_sqlalchemy_url(database_url))
        self.conninfo = build_conninfo(url)
        self.engine = create_pooled_engine(url, "READ COMMITTED", pool_size=10)
        # Single-statement reads skip the BEGIN and ROLLBACK round trips.
        self.autocommit_engine = create_pooled_engine(url, "AUTOCOMMIT", pool_size=5)
        # Multi-statement reads see one snapshot.
        self.snapshot_engine = self.engine.execution_options(isolation_level="REPEATABLE READ")
        self.sessions = async_sessionmaker(self.engine, expire_on_commit=False)

    async def close_pools(self) -> None:
        await self.engine.dispose()
        await self.autocommit_engine.dispose()
