from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import exists, select

from twinleaf.answers.models import Answer
from twinleaf.core.errors import ApiError
from twinleaf.questions.models import CustomQuestion
from twinleaf.questions.schedule import load_calendar
from twinleaf.records.service import get_own_record
from twinleaf.records.writes import CoupleWrite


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
