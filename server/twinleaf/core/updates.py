"""Keeps one edit from silently replacing another."""

from contextlib import suppress
from decimal import Decimal, InvalidOperation
from typing import Any

from pydantic import MISSING, Field, field_validator
from pydantic_core import to_jsonable_python

from twinleaf.core.errors import ApiError
from twinleaf.core.schemas import RequestModel


def matches_json_value(stored_value: object, json_value: object) -> bool:
    if isinstance(stored_value, Decimal):
        # "25.5" and "25.50" are the same amount.
        with suppress(InvalidOperation):
            return stored_value == Decimal(str(json_value))
    return bool(to_jsonable_python(stored_value) == json_value)


class RecordUpdate(RequestModel):
    """The base of every PATCH body under `/couples/{coupleId}`."""

    expected_values: dict[str, Any] | MISSING = Field(
        default=MISSING,
        description="The values that fields of this body had when editing began. If a stored value"
        " differs from both that and any new value: 409 `edit_conflict`, and nothing changes.",
    )

    @field_validator("expected_values")
    @classmethod
    def validate_field_names(cls, values: dict[str, Any]) -> dict[str, Any]:
        if unknown_aliases := values.keys() - cls.get_names_by_alias().keys():
            raise ValueError(f"unknown fields {sorted(unknown_aliases)}")
        return values

    @classmethod
    def get_names_by_alias(cls) -> dict[str, str]:
        return {
            field.alias or name: name
            for name, field in cls.model_fields.items()
            if name not in RecordUpdate.model_fields
        }

    def list_conflicting_aliases(self, row: object) -> list[str]:
        if self.expected_values is MISSING:
            return []
        return [
            alias
            for alias, name in self.get_names_by_alias().items()
            if alias in self.expected_values
            and not matches_json_value(getattr(row, name), self.expected_values[alias])
            and not (name in self.model_fields_set and getattr(row, name) == getattr(self, name))
        ]

    def apply_changes(self, row: object) -> None:
        if aliases := self.list_conflicting_aliases(row):
            message = f"The stored values of {aliases} differ from expectedValues"
            raise ApiError(409, "edit_conflict", message)
        for name in self.model_fields_set - RecordUpdate.model_fields.keys():
            setattr(row, name, getattr(self, name))
