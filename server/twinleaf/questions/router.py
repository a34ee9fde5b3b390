from typing import Annotated

from fastapi import APIRouter, Depends, Query
from sqlalchemy import select

from twinleaf.auth.dependencies import PairedUserDep, PrincipalDep
from twinleaf.core.context import ContextDep, SessionDep
from twinleaf.core.locales import Locale
from twinleaf.core.schemas import CalendarDate
from twinleaf.questions.models import Question
from twinleaf.questions.packs import load_packs
from twinleaf.questions.schedule import (
    SCHEDULE_HORIZON,
    load_calendar,
    load_schedule,
    translate_question,
)
from twinleaf.questions.schemas import DailyQuestionRead, FirstQuestionRead, QuestionPackRead
from twinleaf.users.service import load_locale

router = APIRouter(tags=["questions"])


async def resolve_locale(
    principal: PrincipalDep,
    session: SessionDep,
    locale: Annotated[Locale | None, Query(description="Defaults to the user's locale.")] = None,
) -> Locale:
    return locale or await load_locale(session, principal.user_id)


LocaleDep = Annotated[Locale, Depends(resolve_locale)]


@router.get("/daily-questions")
async def list_daily_questions(
    member: PairedUserDep,
    session: SessionDep,
    context: ContextDep,
    locale: LocaleDep,
    from_date: Annotated[CalendarDate | None, Query(alias="fromDate")] = None,
    to_date: Annotated[CalendarDate | None, Query(alias="toDate")] = None,
) -> list[DailyQuestionRead]:
    """The range is clamped to the couple's first day and to 14 days ahead."""
    calendar = await load_calendar(session, member.couple_id)
    today = calendar.get_today(context.clock.get_now())
    horizon = today + SCHEDULE_HORIZON
    first_date = max(from_date or today, calendar.created_on)
    last_date = min(to_date or horizon, horizon)
    return await load_schedule(session, calendar, first_date, last_date, locale)


@router.get("/daily-questions/first")
async def get_first_question(locale: LocaleDep, session: SessionDep) -> FirstQuestionRead:
    """The question of every new couple's first day. It needs no couple."""
    question = (await session.scalars(select(Question).where(Question.day_index == 0))).one()
    text = translate_question(question, locale)
    return FirstQuestionRead(question_id=question.id, text=text, category=question.category)


@router.get("/question-packs")
async def list_question_packs(locale: LocaleDep) -> list[QuestionPackRead]:
    return load_packs(locale)
