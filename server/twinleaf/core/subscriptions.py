import asyncio
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

from twinleaf.core.events import EventType


class SubscriptionRegistry:
    """The event queues of this worker's open sockets."""

    def __init__(self) -> None:
        self.queues_by_user_id: dict[UUID, set[asyncio.Queue[EventType]]] = {}

    @contextmanager
    def subscribe_user(self, user_id: UUID) -> Iterator[asyncio.Queue[EventType]]:
        queue: asyncio.Queue[EventType] = asyncio.Queue()
        user_queues = self.queues_by_user_id.setdefault(user_id, set())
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
