from datetime import datetime
from typing import Annotated
from uuid import UUID

from twinleaf.schemas import UNCHANGED, RequestModel, ResponseModel, TimeZoneName, constrain_text


class MemberRead(ResponseModel):
    """All that a partner sees of a user."""

    id: UUID
    display_name: str | None
    photo_key: UUID | None
    time_zone: str


class UserRead(MemberRead):
    email: str
    couple_id: UUID | None
    has_password: bool
    created_at: datetime


class UserUpdate(RequestModel):
    display_name: Annotated[str, constrain_text(40)] = UNCHANGED
    time_zone: TimeZoneName = UNCHANGED
    photo_key: UUID | None = None
