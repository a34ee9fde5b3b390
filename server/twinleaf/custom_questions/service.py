from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import exists, select

from twinleaf.answers.models import Answer
from twinleaf.core.errors import ApiError
from twinleaf.custom_questions.schemas import CustomQuestionCreate
from twinleaf.questions.models import CustomQuestion
from twinleaf.questions.packs import find_pack_question
from twinleaf.questions.schedule import load_calendar
from twinleaf.records.service import get_own_record
from twinleaf.records.writes import CoupleWrite
from twinleaf.users.service import load_locale


async def resolve_question_date(write: CoupleWrite, requested_date: date | None) -> date:
    calendar = await load_calendar(write.session, write.member.couple_id)
    today = calendar.get_today(write.now)
    if requested_date is None:
        return today
    # A phone that has not yet synced a time zone change can be one day ahead.
    last_date = today + timedelta(days=1)
    if not calendar.created_on <= requested_date <= last_date:
        message = f"questionDate={requested_date} must be from {calendar.created_on} to {last_date}"
        raise ApiError(422, "question_unavailable", message)
    return requested_date


async def resolve_choices(write: CoupleWrite, body: CustomQuestionCreate) -> list[str] | None:
    """A pack question keeps its number of choices, so that an index is valid in every locale."""
    if body.pack_question_id is None:
        return body.choices
    locale = await load_locale(write.session, write.member.user_id)
    pack_question = find_pack_question(body.pack_question_id, locale)
    if pack_question is None:
        message = f"packQuestionId={body.pack_question_id} is in no pack"
        raise ApiError(422, "invalid_request", message)
    expected_count = len(pack_question.choices or [])
    if body.choices and len(body.choices) != expected_count:
        message = f"choices must have {expected_count} items for packQuestionId={pack_question.id}"
        raise ApiError(422, "invalid_request", message)
    return body.choices or pack_question.choices


async def get_unanswered_question(write: CoupleWrite, question_id: UUID) -> CustomQuestion:
    question = await get_own_record(write, CustomQuestion, question_id)
    has_answer = exists().where(
        Answer.couple_id == question.couple_id,
        Answer.question_date == question.question_date,
        Answer.question_id == question.id,
    )
    if await write.session.scalar(select(has_answer)):
        raise ApiError(409, "question_locked", f"id={question_id} has an answer and cannot change")
    return question
