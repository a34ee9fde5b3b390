from uuid import UUID

from fastapi import APIRouter, Depends
from sqlalchemy import select

from twinleaf.core.errors import ApiError
from twinleaf.reactions.schemas import ReactionCreate, ReactionUpdate
from twinleaf.records.schemas import RecordCreated
from twinleaf.records.service import delete_record, update_record
from twinleaf.records.writes import CoupleWriteDep, PrivateWriteDep
from twinleaf.response_targets.service import create_response, get_open_target
from twinleaf.responses.models import Reaction
from twinleaf.responses.service import HiddenResponseDeletion, begin_response_change

router = APIRouter(prefix="/couples/{coupleId}/reactions", tags=["reactions"])


@router.post("", status_code=201)
async def create_reaction(body: ReactionCreate, write: CoupleWriteDep) -> RecordCreated:
    """Replaces an earlier reaction to the same target, which must be the partner's record."""
    target = await get_open_target(write, body)
    if target["author_id"] == write.member.user_id:
        message = f"targetId={body.target_id} must be a record of the partner"
        raise ApiError(422, "invalid_request", message)
    earlier_reaction = await write.session.scalar(
        select(Reaction).filter_by(
            couple_id=write.member.couple_id,
            target_collection=body.target_collection,
            target_id=body.target_id,
        )
    )
    if earlier_reaction is not None:
        await delete_record(write, earlier_reaction)
    return await create_response(write, Reaction, body, target)


@router.patch("/{id}", status_code=204)
async def update_reaction(id: UUID, body: ReactionUpdate, write: PrivateWriteDep) -> None:
    await update_record(write, await begin_response_change(write, Reaction, id), body)


@router.delete("/{id}", status_code=204, dependencies=[Depends(HiddenResponseDeletion(Reaction))])
async def delete_reaction(id: UUID, write: PrivateWriteDep) -> None:
    await delete_record(write, await begin_response_change(write, Reaction, id))
