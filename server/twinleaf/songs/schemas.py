from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from twinleaf.core.schemas import LinkText, ShortNote, Title
from twinleaf.core.updates import RecordUpdate
from twinleaf.records.schemas import RecordCreate, RecordRead


class SongCreate(RecordCreate):
    title: Title
    artist: Title
    link: LinkText | None = None
    note: ShortNote | None = None


class SongUpdate(RecordUpdate):
    title: Title | MISSING = MISSING
    artist: Title | MISSING = MISSING
    link: LinkText | None = None
    note: ShortNote | None = None


class SongRead(RecordRead):
    author_id: Annotated[UUID, Field(serialization_alias="addedBy")]
    title: str
    artist: str
    link: str | None
    note: str | None
