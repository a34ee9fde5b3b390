import asyncio
from collections import Counter
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from uuid import UUID
from weakref import WeakValueDictionary

from anyio import CapacityLimiter

from twinleaf.core.errors import ApiError

RETRY_AFTER_SECONDS = 5


class FairQueue:
    """Shares one worker between users, for a kind of request that has an expensive step."""

    def __init__(self, name: str, max_requests_per_user: int) -> None:
        self.name = name
        self.max_requests_per_user = max_requests_per_user
        self.request_counts: Counter[UUID] = Counter()
        self.user_locks: WeakValueDictionary[UUID, asyncio.Lock] = WeakValueDictionary()
        self.limiter = CapacityLimiter(1)

    @contextmanager
    def admit_request(self, user_id: UUID) -> Iterator[None]:
        """Count the block as a request in progress, or raise 429."""
        if self.request_counts[user_id] >= self.max_requests_per_user:
            message = f"limit={self.name} allows {self.max_requests_per_user} requests at a time"
            raise ApiError(429, "rate_limited", message, {"Retry-After": str(RETRY_AFTER_SECONDS)})
        self.request_counts[user_id] += 1
        try:
            yield
        finally:
            # Subtracting a Counter removes the key when its count reaches zero.
            self.request_counts -= Counter([user_id])

    @asynccontextmanager
    async def acquire_slot(self, user_id: UUID) -> AsyncIterator[None]:
        """Run one block at a time, round-robin between users.

        This bounds the worker's memory and leaves CPU for its other requests.
        """
        async with self.user_locks.setdefault(user_id, asyncio.Lock()), self.limiter:
            yield
