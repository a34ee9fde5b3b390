from pydantic import BaseModel


class SubscribeMessage(BaseModel):
    """The first client message of a socket."""

    token: str
    # The client's sync cursor, or "" while unpaired. If it is outdated, the server sends
    # `records_changed` at once, which covers writes between the last sync and the subscription.
    cursor: str | None = None
