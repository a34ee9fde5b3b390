from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING

from twinleaf.core.locales import Locale
from twinleaf.core.push import PushGateway
from twinleaf.core.schemas import RequestModel, ResponseModel, TimeZoneName, constrain_text
from twinleaf.users.models import RestoreStatus, User

DisplayName = Annotated[str, constrain_text(40)]


class MemberRead(ResponseModel):
    """All that a partner sees of a user."""

    id: UUID
    display_name: str | None
    photo_key: UUID | None
    time_zone: str


class UserRead(MemberRead):
    email: str
    locale: Locale
    couple_id: UUID | None
    pairing_count: int
    has_password: bool
    created_at: datetime
    restore_status: RestoreStatus | None
    is_push_disabled: bool = False


def build_user_read(user: User, push_gateway: PushGateway) -> UserRead:
    user_read = UserRead.model_validate(user)
    return user_read.model_copy(update={"is_push_disabled": push_gateway.is_disabled})


class UserUpdate(RequestModel):
    display_name: DisplayName | MISSING = MISSING
    time_zone: TimeZoneName | MISSING = MISSING
    locale: Locale | MISSING = MISSING
    photo_key: UUID | None = None
