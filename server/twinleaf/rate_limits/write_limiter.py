"""Limits on each user's writes. They protect one worker, so they are kept in its memory."""

import asyncio
from collections import Counter
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, nullcontext
from datetime import datetime, timedelta
from uuid import UUID

from twinleaf.core.errors import ApiError
from twinleaf.rate_limits.service import build_rate_limit_error

MAX_WRITES_PER_MINUTE = 6000
# Only these hold a pooled connection, so a locked couple occupies at most twice as many.
MAX_CONCURRENT_WRITES = 2
# Running or waiting.
MAX_PENDING_WRITES = 1000
# Equals the app's request timeout.
QUEUE_TIMEOUT_SECONDS = 10


class WriteQueue:
    def __init__(self) -> None:
        self.slots = asyncio.Semaphore(MAX_CONCURRENT_WRITES)
        self.pending_count = 0

    async def acquire_slot(self) -> None:
        # A free slot needs no timer.
        timeout = asyncio.timeout(QUEUE_TIMEOUT_SECONDS) if self.slots.locked() else nullcontext()
        try:
            async with timeout:
                await self.slots.acquire()
        except TimeoutError as error:
            message = f"The caller's earlier writes did not end within {QUEUE_TIMEOUT_SECONDS} s"
            raise ApiError(503, "service_unavailable", message) from error


class WriteLimiter:
    def __init__(self) -> None:
        self.queues_by_user_id: dict[UUID, WriteQueue] = {}
        self.current_minute: datetime | None = None
        self.write_counts_by_user_id: Counter[UUID] = Counter()

    def count_write(self, user_id: UUID, now: datetime) -> None:
        """Count a write in the clock minute of `now`, or raise 429."""
        minute = now.replace(second=0, microsecond=0)
        if minute != self.current_minute:
            self.current_minute = minute
            self.write_counts_by_user_id.clear()
        if self.write_counts_by_user_id[user_id] >= MAX_WRITES_PER_MINUTE:
            retry_after = minute + timedelta(minutes=1) - now
            raise build_rate_limit_error("writes", MAX_WRITES_PER_MINUTE, retry_after)
        self.write_counts_by_user_id[user_id] += 1

    def refund_write(self, user_id: UUID) -> None:
        self.write_counts_by_user_id[user_id] -= 1

    @asynccontextmanager
    async def queue_write(self, user_id: UUID) -> AsyncIterator[None]:
        """Enter the block in arrival order, once one of the user's slots is free."""
        queue = self.queues_by_user_id.setdefault(user_id, WriteQueue())
        if queue.pending_count >= MAX_PENDING_WRITES:
            raise build_rate_limit_error("pending_writes", MAX_PENDING_WRITES, timedelta(seconds=1))
        queue.pending_count += 1
        try:
            await queue.acquire_slot()
            try:
                yield
            finally:
                queue.slots.release()
        finally:
            queue.pending_count -= 1
            if queue.pending_count == 0:
                del self.queues_by_user_id[user_id]
