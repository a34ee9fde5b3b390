"""Publishes an event to every worker, through PostgreSQL's NOTIFY."""

from functools import cache
from typing import Any, Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    SQLColumnExpression,
    Text,
    Uuid,
    bindparam,
    func,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from twinleaf.core.driver_queries import DriverQuery

EVENT_CHANNEL = "twinleaf_events"

ClientEventType = Literal["records_changed", "couple_paired", "couple_dissolved"]
EventType = Literal[ClientEventType, "sessions_revoked"]


class WorkerEvent(BaseModel):
    """The NOTIFY payload that reaches every worker."""

    type: EventType
    user_ids: list[UUID]


def build_notify_call(
    event_type: EventType, user_ids: SQLColumnExpression[Any]
) -> ColumnElement[None]:
    """Return the SQL that queues a WorkerEvent. `user_ids` is an array."""
    payload = func.json_build_object("type", event_type, "user_ids", user_ids)
    return func.pg_notify(EVENT_CHANNEL, payload.cast(Text))


@cache
def build_notify_query(event_type: EventType) -> DriverQuery:
    user_ids = bindparam("user_ids", type_=ARRAY(Uuid()))
    return DriverQuery(select(build_notify_call(event_type, user_ids)))


async def publish_event(session: AsyncSession, event_type: EventType, user_ids: list[UUID]) -> None:
    """Queue an event for the sockets of `user_ids`. PostgreSQL delivers it only on commit."""
    connection = await session.connection()
    await build_notify_query(event_type).fetch_first_row(connection, {"user_ids": user_ids})
