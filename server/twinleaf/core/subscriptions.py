import asyncio
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

from twinleaf.core.errors import ApiError
from twinleaf.core.events import EventType

MAX_SOCKETS_PER_USER = 20


class SubscriptionRegistry:
    """The event queues of this worker's open sockets."""

    def __init__(self) -> None:
        self.queues_by_user_id: dict[UUID, set[asyncio.Queue[EventType]]] = {}
        # While this is true, the queues receive no events.
        self.is_listener_reconnecting = False

    @contextmanager
    def subscribe_user(self, user_id: UUID) -> Iterator[asyncio.Queue[EventType]]:
        queue: asyncio.Queue[EventType] = asyncio.Queue()
        user_queues = self.queues_by_user_id.setdefault(user_id, set())
        if len(user_queues) >= MAX_SOCKETS_PER_USER:
            message = f"userId={user_id} already has {MAX_SOCKETS_PER_USER} open sockets"
            raise ApiError(429, "rate_limited", message)
        user_queues.add(queue)
        try:
            yield queue
        finally:
            user_queues.remove(queue)
            if not user_queues:
                del self.queues_by_user_id[user_id]

    def dispatch_event(self, event_type: EventType, user_ids: Iterable[UUID]) -> None:
        for user_id in user_ids:
            for queue in self.queues_by_user_id.get(user_id, ()):
                queue.put_nowait(event_type)

    def broadcast_event(self, event_type: EventType) -> None:
        self.dispatch_event(event_type, self.queues_by_user_id)
