from uuid import UUID

from twinleaf.records.schemas import RecordCreate, RecordRead
from twinleaf.responses.models import TargetCollection


class ResponseCreate(RecordCreate):
    target_collection: TargetCollection
    target_id: UUID


class ResponseRead(RecordRead):
    author_id: UUID
    target_collection: TargetCollection
    target_id: UUID
