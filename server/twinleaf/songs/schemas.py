from twinleaf.records.schemas import AuthorId, RecordCreate, RecordRead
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
    added_by: AuthorId
    title: str
    artist: str
    link: str | None
    note: str | None
