from pydantic import ConfigDict, Field

from twinleaf.core.push import Platform
from twinleaf.core.schemas import RequestModel, ResponseModel


class DeviceRegistration(RequestModel):
    push_token: str = Field(max_length=1024, pattern=r"^[!-~]+$")
    platform: Platform


class NotificationSettings(ResponseModel):
    """One switch per NotificationKind."""

    # It is also a request body.
    model_config = ConfigDict(extra="forbid")

    your_turn: bool
    reveal: bool
    reply: bool
    custom_question: bool
    reminder: bool
    signal: bool
    check_in: bool
    capsule: bool
