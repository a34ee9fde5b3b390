from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from twinleaf.answer_reactions.models import AnswerReaction
from twinleaf.answer_reactions.schemas import AnswerReactionCreate, AnswerReactionUpdate
from twinleaf.answers.service import get_revealed_answer
from twinleaf.core.errors import ApiError
from twinleaf.records.schemas import RecordCreated
from twinleaf.records.service import create_record, delete_record, get_own_record, update_record
from twinleaf.records.writes import CoupleWriteDep

router = APIRouter(prefix="/couples/{coupleId}/answer-reactions", tags=["answers"])


@router.post("", status_code=201)
async def create_answer_reaction(
    body: AnswerReactionCreate, write: CoupleWriteDep
) -> RecordCreated:
    """Replaces an earlier reaction to the same answer."""
    answer = await get_revealed_answer(write, body.answer_id)
    if answer.author_id == write.member.user_id:
        raise ApiError(422, "invalid_request", f"answerId={answer.id} must be the partner's answer")
    earlier_reaction = await write.session.scalar(
        select(AnswerReaction).where(
            AnswerReaction.couple_id == answer.couple_id, AnswerReaction.answer_id == answer.id
        )
    )
    if earlier_reaction is not None:
        await delete_record(write, earlier_reaction)
    return await create_record(write, AnswerReaction, body)


@router.patch("/{id}", status_code=204)
async def update_answer_reaction(
    id: UUID, body: AnswerReactionUpdate, write: CoupleWriteDep
) -> None:
    await update_record(write, await get_own_record(write, AnswerReaction, id), body)


@router.delete("/{id}", status_code=204)
async def delete_answer_reaction(id: UUID, write: CoupleWriteDep) -> None:
    await delete_record(write, await get_own_record(write, AnswerReaction, id))
