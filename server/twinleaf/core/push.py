from dataclasses import dataclass
from typing import Literal, Protocol
from uuid import UUID

Platform = Literal["ios", "android"]


@dataclass(frozen=True)
class PushPayload:
    """A notification for the devices in `endpoint_ids`. No field holds written content."""

    endpoint_ids: list[str]
    title: str
    body: str
    data: dict[str, str]


class PushGateway(Protocol):
    is_disabled: bool
    """True if `send` discards every push."""

    async def register(self, token: str, platform: Platform) -> str:
        """Return the endpoint id by which `send` addresses the device."""

    async def send(self, user_id: UUID, payload: PushPayload) -> None:
        """Deliver `payload` to the devices of `user_id`. Any exception causes a retry."""
