from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from twinleaf.auth.schemas import Password, TypedCode
from twinleaf.core.schemas import RequestModel, ResponseModel


class PasswordUpdate(RequestModel):
    password: Annotated[Password, Field(min_length=12)]
    code: TypedCode


class SessionRead(ResponseModel):
    id: UUID
    device_name: str | None
    created_at: datetime
    last_used_at: datetime
    is_current: bool
