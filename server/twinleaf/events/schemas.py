from typing import Literal
from uuid import UUID

from pydantic import BaseModel

ClientEventType = Literal["records_changed", "couple_paired", "couple_dissolved"]
EventType = Literal[ClientEventType, "sessions_revoked"]


class WorkerEvent(BaseModel):
    """The NOTIFY payload that reaches every worker."""

    type: EventType
    user_ids: list[UUID]


class SubscribeMessage(BaseModel):
    """The first client message of a socket."""

    token: str
    # The client's sync cursor, or "" while unpaired. If it is outdated, the server sends
    # `records_changed` at once, which covers writes between the last sync and the subscription.
    cursor: str | None = None
