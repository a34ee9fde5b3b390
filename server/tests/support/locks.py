"""Orders concurrent transactions by PostgreSQL's locks instead of by timing."""

import asyncio
from contextlib import asynccontextmanager

from sqlalchemy import text

TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.01
COUNT_BLOCKED_TRANSACTIONS = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@asynccontextmanager
async def block_table_writes(context, table_name):
    """Suspend each transaction at its first write to `table_name`, until the block ends."""
    async with context.database.engine.begin() as connection:
        await connection.execute(text(f"LOCK TABLE {table_name} IN SHARE MODE"))
        yield


async def wait_until_blocked(context, transaction_count):
    async with (
        asyncio.timeout(TIMEOUT_SECONDS),
        context.database.autocommit_engine.connect() as connection,
    ):
        while True:
            if await connection.scalar(COUNT_BLOCKED_TRANSACTIONS) >= transaction_count:
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
