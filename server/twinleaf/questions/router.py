from typing import Annotated

from fastapi import APIRouter, Query

from twinleaf.auth.dependencies import PairedUserDep
from twinleaf.core.context import ContextDep, SessionDep
from twinleaf.core.schemas import CalendarDate
from twinleaf.questions.schedule import SCHEDULE_HORIZON, load_calendar, load_schedule
from twinleaf.questions.schemas import DailyQuestionRead

router = APIRouter(tags=["questions"])


@router.get("/daily-questions")
async def list_daily_questions(
    member: PairedUserDep,
    session: SessionDep,
    context: ContextDep,
    from_date: Annotated[CalendarDate | None, Query(alias="fromDate")] = None,
    to_date: Annotated[CalendarDate | None, Query(alias="toDate")] = None,
) -> list[DailyQuestionRead]:
    """The range is clamped to the couple's first day and to 14 days ahead."""
    calendar = await load_calendar(session, member.couple_id)
    today = calendar.get_today(context.clock.get_now())
    horizon = today + SCHEDULE_HORIZON
    first_date = max(from_date or today, calendar.created_on)
    return await load_schedule(session, calendar, first_date, min(to_date or horizon, horizon))
