"""Publishes an event to every worker, through PostgreSQL's NOTIFY."""

from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

EVENT_CHANNEL = "twinleaf_events"

NOTIFY_WORKERS = select(func.pg_notify(EVENT_CHANNEL, bindparam("payload")))

ClientEventType = Literal["records_changed", "couple_paired", "couple_dissolved"]
EventType = Literal[ClientEventType, "sessions_revoked"]


class WorkerEvent(BaseModel):
    """The NOTIFY payload that reaches every worker."""

    type: EventType
    user_ids: list[UUID]


def encode_event(event_type: EventType, user_ids: list[UUID]) -> str:
    return WorkerEvent(type=event_type, user_ids=user_ids).model_dump_json()


async def publish_event(session: AsyncSession, event_type: EventType, user_ids: list[UUID]) -> None:
    """Queue an event for the sockets of `user_ids`. PostgreSQL delivers it only on commit."""
    connection = await session.connection()
    await connection.execute(NOTIFY_WORKERS, {"payload": encode_event(event_type, user_ids)})
