from uuid import UUID

from fastapi import APIRouter

from twinleaf.answers.models import Answer
from twinleaf.answers.schemas import AnswerCreate, AnswerUpdate
from twinleaf.answers.service import (
    get_unlocked_answer,
    remind_partner_once,
    submit_answer,
    validate_answer_content,
)
from twinleaf.records.schemas import RecordCreated
from twinleaf.records.service import delete_record, get_own_record, update_record
from twinleaf.records.writes import CoupleWriteDep, PrivateWriteDep

router = APIRouter(prefix="/couples/{coupleId}/answers", tags=["answers"])


@router.post("", status_code=201)
async def create_answer(body: AnswerCreate, write: CoupleWriteDep) -> RecordCreated:
    return await submit_answer(write, body)


@router.patch("/{id}", status_code=204)
async def update_answer(id: UUID, body: AnswerUpdate, write: PrivateWriteDep) -> None:
    # The write is private, because the partner cannot see the text of an unlocked answer.
    answer = await get_unlocked_answer(write, id)
    await update_record(write, answer, body)
    await validate_answer_content(write, answer)


@router.delete("/{id}", status_code=204)
async def delete_answer(id: UUID, write: CoupleWriteDep) -> None:
    await delete_record(write, await get_unlocked_answer(write, id))


@router.post("/{id}/reminder", status_code=204)
async def send_reminder(id: UUID, write: CoupleWriteDep) -> None:
    """Does nothing if the question's reminder was already sent or the partner has answered."""
    await remind_partner_once(write, await get_own_record(write, Answer, id))
