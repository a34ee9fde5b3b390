from twinleaf.core.errors import ApiError
from twinleaf.records.schemas import RecordCreated, RecordRow, Viewer
from twinleaf.records.service import build_not_found_error, create_record
from twinleaf.records.sharing import require_unused_id
from twinleaf.records.visibility import find_visible_row
from twinleaf.records.writes import CoupleWrite
from twinleaf.registry import RECORD_TYPES
from twinleaf.responses.models import ResponseRecord
from twinleaf.responses.schemas import ResponseCreate


async def get_open_target(write: CoupleWrite, body: ResponseCreate) -> RecordRow:
    """Return the target of `body`, whose content both partners must be able to read."""
    collection, target_id = body.target_collection, body.target_id
    record_type = RECORD_TYPES[collection.replace("-", "_")]
    viewer = Viewer(write.member.user_id, write.now)
    target = await find_visible_row(
        write.connection, record_type, write.member.couple_id, viewer, target_id
    )
    if target is None or (collection == "reflections" and not target["shared"]):
        raise build_not_found_error(record_type.model, target_id)
    if collection == "answers" and target["revealed_at"] is None:
        raise ApiError(409, "not_revealed", f"targetId={target_id} is not revealed yet")
    if collection == "memories" and target["is_sealed"]:
        raise ApiError(409, "capsule_sealed", f"targetId={target_id} is still sealed")
    return target


async def create_response(
    write: CoupleWrite, model: type[ResponseRecord], body: ResponseCreate, target: RecordRow
) -> RecordCreated:
    await require_unused_id(write, model, body.id)
    return await create_record(write, model, body, target_author_id=target["author_id"])
