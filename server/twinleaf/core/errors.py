"""API errors. A message is technical and never contains user content."""

from typing import Literal

from pydantic import MISSING, BaseModel, Field

ErrorCode = Literal[
    "account_deleted",
    "already_answered",
    "already_paired",
    "answer_locked",
    "app_update_required",
    "body_too_large",
    "capsule_sealed",
    "couple_suspended",
    "duplicate_id",
    "edit_conflict",
    "fund_in_use",
    "internal_error",
    "invalid_code",
    "invalid_open_date",
    "invalid_password",
    "invalid_photo_key",
    "invalid_request",
    "invalid_session",
    "invalid_start_date",
    "mail_unavailable",
    "not_author",
    "not_found",
    "not_member",
    "not_paired",
    "not_receiver",
    "not_revealed",
    "photo_too_large",
    "question_locked",
    "question_unavailable",
    "quota_exceeded",
    "rate_limited",
    "service_unavailable",
    "storage_unavailable",
    "unsupported_photo",
]


class ErrorBody(BaseModel):
    code: ErrorCode
    message: str
    reason: Literal["server_restored"] | MISSING = Field(
        default=MISSING, description="With `invalid_session`: the session was lost, not revoked."
    )


class ApiError(Exception):
    def __init__(
        self, status_code: int, code: ErrorCode, message: str, headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.body = ErrorBody(code=code, message=message)
        self.headers = headers
