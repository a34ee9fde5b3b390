from uuid import UUID

from fastapi import APIRouter

from twinleaf.custom_questions.schemas import CustomQuestionCreate
from twinleaf.custom_questions.service import (
    get_unanswered_question,
    resolve_choices,
    resolve_question_date,
)
from twinleaf.notifications.messages import build_question_notification
from twinleaf.notifications.service import notify_partner
from twinleaf.questions.models import CustomQuestion
from twinleaf.records.schemas import RecordCreated
from twinleaf.records.service import create_record, delete_record
from twinleaf.records.writes import CoupleWriteDep

router = APIRouter(prefix="/couples/{coupleId}/custom-questions", tags=["questions"])


@router.post("", status_code=201)
async def create_custom_question(
    body: CustomQuestionCreate, write: CoupleWriteDep
) -> RecordCreated:
    question_date = await resolve_question_date(write, body.question_date)
    choices = await resolve_choices(write, body)
    await notify_partner(
        write, build_question_notification("custom_question", write.member, body.id, question_date)
    )
    return await create_record(
        write, CustomQuestion, body, question_date=question_date, choices=choices
    )


@router.delete("/{id}", status_code=204)
async def delete_custom_question(id: UUID, write: CoupleWriteDep) -> None:
    await delete_record(write, await get_unanswered_question(write, id))
