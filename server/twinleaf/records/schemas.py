from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field

from twinleaf.schemas import Instant, RequestModel, ResponseModel

# A database row, keyed by column name.
RecordRow = dict[str, Any]

# Reads the author_id column into a field that the API names differently, such as senderId.
AuthorId = Annotated[UUID, Field(validation_alias="author_id")]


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


class RecordRead(ResponseModel):
    id: UUID
    couple_id: UUID
    created_at: datetime
