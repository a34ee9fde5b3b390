from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING

from twinleaf.core.schemas import RequestModel, ResponseModel, TimeZoneName, constrain_text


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
    display_name: Annotated[str, constrain_text(40)] | MISSING = MISSING
    time_zone: TimeZoneName | MISSING = MISSING
    photo_key: UUID | None = None
