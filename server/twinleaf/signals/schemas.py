from datetime import datetime

from pydantic import Field, PositiveInt, field_validator

from twinleaf.records.schemas import AuthorId, RecordRead
from twinleaf.schemas import RequestModel
from twinleaf.signals.models import SignalKind

MAX_PATTERN_DURATION_MS = 5000


class SignalCreate(RequestModel):
    kind: SignalKind
    pattern: list[PositiveInt] = Field(default_factory=list, max_length=20)

    @field_validator("pattern")
    @classmethod
    def validate_duration(cls, pattern: list[int]) -> list[int]:
        if sum(pattern) > MAX_PATTERN_DURATION_MS:
            raise ValueError(f"intervals must add up to at most {MAX_PATTERN_DURATION_MS} ms")
        return pattern


class SignalRead(RecordRead):
    sender_id: AuthorId
    kind: SignalKind
    pattern: list[int]
    sent_at: datetime = Field(validation_alias="created_at")
    seen_at: datetime | None
