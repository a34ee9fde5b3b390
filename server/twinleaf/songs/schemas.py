from typing import Annotated
from uuid import UUID

from pydantic import Field

from twinleaf.records.schemas import RecordCreate, RecordRead
from twinleaf.schemas import UNCHANGED, LinkText, RequestModel, ShortNote, Title


class SongCreate(RecordCreate):
    title: Title
    artist: Title
    link: LinkText | None = None
    note: ShortNote | None = None


class SongUpdate(RequestModel):
    title: Title = UNCHANGED
    artist: Title = UNCHANGED
    link: LinkText | None = None
    note: ShortNote | None = None


class SongRead(RecordRead):
    author_id: Annotated[UUID, Field(serialization_alias="addedBy")]
    title: str
    artist: str
    link: str | None
    note: str | None
