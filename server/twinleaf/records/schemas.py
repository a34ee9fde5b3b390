from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import Field, with_config
from typing_extensions import TypedDict

from twinleaf.core.schemas import Instant, RequestModel, ResponseModel

# A database row, keyed by column name.
RecordRow = dict[str, Any]


@dataclass(frozen=True)
class Viewer:
    """Who reads a record, and when: the inputs of every visibility rule."""

    user_id: UUID
    now: datetime


class RecordCreate(RequestModel):
    id: UUID
    created_at: Instant | None = Field(default=None, description="Clamped to the server's time.")


class RecordCreated(ResponseModel):
    id: UUID


@with_config(ResponseModel.model_config)
class RecordRead(TypedDict):
    """The columns of a RecordRow that a response includes.

    Unlike a model, a TypedDict serializes a row without first building an object from it.
    """

    id: UUID
    couple_id: UUID
    created_at: datetime
