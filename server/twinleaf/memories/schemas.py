from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import MISSING, Field, model_validator

from twinleaf.core.schemas import CalendarDate, Instant, RequestModel, constrain_text
from twinleaf.core.updates import RecordUpdate
from twinleaf.records.schemas import RecordCreate, RecordRead

MemoryTitle = Annotated[str, constrain_text(80)]
PhotoKeys = Annotated[list[UUID], Field(max_length=10)]


class OptionalMemoryFields(RequestModel):
    note: Annotated[str, constrain_text(5000, min_length=0)] | None = None
    place_name: Annotated[str, constrain_text(120, min_length=0)] | None = None
    lat: Annotated[float, Field(ge=-90, le=90)] | None = None
    lng: Annotated[float, Field(ge=-180, le=180)] | None = None


class MemoryCreate(RecordCreate, OptionalMemoryFields):
    title: MemoryTitle
    happened_on: CalendarDate
    photo_keys: PhotoKeys = Field(default_factory=list)
    is_capsule: bool = False
    opens_at: Instant | None = None

    @model_validator(mode="after")
    def validate_capsule_fields(self) -> Self:
        if self.is_capsule != (self.opens_at is not None):
            raise ValueError("opensAt must be set if and only if isCapsule is true")
        return self


class MemoryUpdate(RecordUpdate, OptionalMemoryFields):
    title: MemoryTitle | MISSING = MISSING
    happened_on: CalendarDate | MISSING = MISSING
    photo_keys: PhotoKeys | MISSING = MISSING


class MemoryRead(RecordRead):
    author_id: UUID
    title: str
    note: str | None
    happened_on: date
    photo_keys: list[UUID]
    lat: float | None
    lng: float | None
    place_name: str | None
    is_capsule: bool
    is_sealed: bool
    opens_at: datetime | None
    updated_at: datetime
