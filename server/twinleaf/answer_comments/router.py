from uuid import UUID

from fastapi import APIRouter

from twinleaf.answer_comments.models import AnswerComment
from twinleaf.answer_comments.schemas import AnswerCommentCreate, AnswerCommentUpdate
from twinleaf.answers.service import get_revealed_answer, notify_partner_of_question
from twinleaf.records.schemas import RecordCreated
from twinleaf.records.service import create_record, delete_record, get_own_record, update_record
from twinleaf.records.writes import CoupleWriteDep

router = APIRouter(prefix="/couples/{coupleId}/answer-comments", tags=["answers"])


@router.post("", status_code=201)
async def create_answer_comment(body: AnswerCommentCreate, write: CoupleWriteDep) -> RecordCreated:
    answer = await get_revealed_answer(write, body.answer_id)
    await notify_partner_of_question(write, "reply", answer)
    return await create_record(write, AnswerComment, body)


@router.patch("/{id}", status_code=204)
async def update_answer_comment(id: UUID, body: AnswerCommentUpdate, write: CoupleWriteDep) -> None:
    await update_record(write, await get_own_record(write, AnswerComment, id), body)


@router.delete("/{id}", status_code=204)
async def delete_answer_comment(id: UUID, write: CoupleWriteDep) -> None:
    await delete_record(write, await get_own_record(write, AnswerComment, id))
