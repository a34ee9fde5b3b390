from pydantic import ConfigDict, Field

from twinleaf.core.push import Platform
from twinleaf.core.schemas import RequestModel, ResponseModel
from twinleaf.notifications.messages import NotificationKind

# The kinds that are muted by the setting of another kind.
SETTING_NAMES_BY_KIND: dict[NotificationKind, str] = {
    "gratitude": "check_in",
    "reflection": "check_in",
    "memory": "capsule",
}


class DeviceRegistration(RequestModel):
    push_token: str = Field(max_length=1024, pattern=r"^[!-~]+$")
    platform: Platform


class NotificationSettings(ResponseModel):
    """Whether each kind of push is sent."""

    # It is also a request body.
    model_config = ConfigDict(extra="forbid")

    your_turn: bool
    reveal: bool
    reply: bool
    custom_question: bool
    reminder: bool
    signal: bool
    check_in: bool = Field(description="Also covers gratitudes and shared reflections.")
    capsule: bool = Field(description="Also covers new memories.")
