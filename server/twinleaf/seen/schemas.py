from uuid import UUID

from pydantic import Field

from twinleaf.core.schemas import RequestModel
from twinleaf.records.schemas import RecordRead
from twinleaf.records.unseen_items import MAX_UNSEEN_ITEMS, SeenCollection
from twinleaf.responses.models import TargetCollection


class SeenRecords(RequestModel):
    collection: SeenCollection
    record_ids: list[UUID] = Field(max_length=MAX_UNSEEN_ITEMS)


class UnseenItemRead(RecordRead):
    """A record that the caller has not seen. A reveal names the caller's own answer."""

    collection: SeenCollection
    record_id: UUID
    target_collection: TargetCollection | None
    target_id: UUID | None
