"""Base models and field types that every feature's schemas share."""

import unicodedata
from collections.abc import Iterator
from datetime import UTC, date, datetime
from typing import Annotated, Any
from zoneinfo import available_timezones

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

TIME_ZONES = available_timezones() - {"localtime", "Factory"}
# Letters, numbers, punctuation, symbols, and unassigned code points, which can be newer emoji.
VISIBLE_CATEGORIES = ("L", "N", "P", "S", "Cn")
# The Hangul fillers and the empty Braille cell: letters and a symbol that draw nothing.
BLANK_CHARACTERS = "\u115f\u1160\u3164\uffa0\u2800"


class RequestModel(BaseModel):
    """A PATCH field that may be omitted but not null is declared `T | MISSING = MISSING`."""

    model_config = ConfigDict(alias_generator=to_camel, extra="forbid")

    def apply_changes(self, row: object) -> None:
        """Copy only the fields that the request names, so the last write wins per field."""
        for field_name in self.model_fields_set:
            setattr(row, field_name, getattr(self, field_name))


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


def clear_invisible_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    categories = map(unicodedata.category, set(value).difference(BLANK_CHARACTERS))
    return value if any(category.startswith(VISIBLE_CATEGORIES) for category in categories) else ""


class TextConstraints(StringConstraints):
    """Validates text without a visible character as the empty string."""

    def __iter__(self) -> Iterator[Any]:
        yield from super().__iter__()
        yield BeforeValidator(clear_invisible_text)


def constrain_text(max_length: int, min_length: int = 1) -> TextConstraints:
    """Count code points after trimming, and refuse U+0000, which PostgreSQL cannot store."""
    return TextConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$"
    )


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONES:
        raise ValueError("must be an IANA time zone name")
    return time_zone


CalendarDate = Annotated[date, Field(ge=date(1900, 1, 1), lt=date(2200, 1, 1))]
Instant = Annotated[
    AwareDatetime, Field(ge=datetime(1900, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC))
]
TimeZoneName = Annotated[str, constrain_text(64), AfterValidator(validate_time_zone)]
Title = Annotated[str, constrain_text(120)]
ShortNote = Annotated[str, constrain_text(300, min_length=0)]
LinkText = Annotated[str, constrain_text(2000, min_length=0)]
