from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from twinleaf.events.schemas import EventType, WorkerEvent

EVENT_CHANNEL = "twinleaf_events"

NOTIFY_WORKERS = select(func.pg_notify(EVENT_CHANNEL, bindparam("payload")))


async def publish_event(session: AsyncSession, event_type: EventType, user_ids: list[UUID]) -> None:
    """Queue an event for the sockets of `user_ids`. PostgreSQL delivers it only on commit."""
    payload = WorkerEvent(type=event_type, user_ids=user_ids).model_dump_json()
    connection = await session.connection()
    await connection.execute(NOTIFY_WORKERS, {"payload": payload})
