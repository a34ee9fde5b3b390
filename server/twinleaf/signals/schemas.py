from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, PositiveInt, field_validator

from twinleaf.core.schemas import RequestModel
from twinleaf.records.schemas import RecordRead
from twinleaf.signals.models import SignalKind

MAX_PATTERN_DURATION_MS = 5000


class SignalCreate(RequestModel):
    kind: SignalKind
    pattern: list[PositiveInt] = Field(
        default_factory=list, max_length=20, json_schema_extra={"x-maxSum": MAX_PATTERN_DURATION_MS}
    )

    @field_validator("pattern")
    @classmethod
    def validate_duration(cls, pattern: list[int]) -> list[int]:
        if sum(pattern) > MAX_PATTERN_DURATION_MS:
            raise ValueError(f"intervals must add up to at most {MAX_PATTERN_DURATION_MS} ms")
        return pattern


class SignalRead(RecordRead):
    author_id: Annotated[UUID, Field(serialization_alias="senderId")]
    kind: SignalKind
    pattern: list[int]
    sent_at: datetime
    seen_at: datetime | None
