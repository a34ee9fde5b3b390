"""Which question a couple gets on which date. Only the server computes this."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from twinleaf.core.clock import get_local_date
from twinleaf.core.locales import SOURCE_LOCALE, Locale
from twinleaf.couples.models import Couple
from twinleaf.questions.content import read_translations
from twinleaf.questions.models import Question
from twinleaf.questions.schemas import DailyQuestionRead
from twinleaf.users.models import User

# How far ahead phones may cache the schedule.
SCHEDULE_HORIZON = timedelta(days=14)


@dataclass(frozen=True)
class CoupleCalendar:
    """A couple's question days, which follow the creating partner's current time zone."""

    created_on: date
    created_at: datetime
    time_zone: str
    shown_until: date | None = None

    def get_today(self, now: datetime) -> date:
        # A move west on the first day can put the local date before created_on.
        return max(get_local_date(now, self.time_zone), self.created_on)

    def get_last_answerable_date(self, now: datetime) -> date:
        return max(self.get_today(now), self.shown_until or self.created_on)

    def get_day_start(self, day: date) -> datetime:
        midnight = datetime.combine(day, time.min, ZoneInfo(self.time_zone)).astimezone(UTC)
        return min(midnight, self.created_at) if day == self.created_on else midnight


async def load_calendar(session: AsyncSession, couple_id: UUID) -> CoupleCalendar:
    result = await session.execute(
        select(Couple.created_on, Couple.created_at, User.time_zone, Couple.shown_until)
        .join(User, User.id == Couple.creator_id)
        .where(Couple.id == couple_id)
    )
    return CoupleCalendar(*result.one())


def translate_question(question: Question, locale: Locale) -> str:
    return read_translations(locale).get(question.key, question).text


async def load_schedule(
    session: AsyncSession,
    calendar: CoupleCalendar,
    from_date: date,
    to_date: date,
    locale: Locale = SOURCE_LOCALE,
) -> list[DailyQuestionRead]:
    """Return one entry per date from `from_date` to `to_date`, inclusive."""
    batch_sizes = await session.execute(
        select(Question.available_on, func.count()).group_by(Question.available_on)
    )
    batches = batch_sizes.all()
    day_indexes: dict[date, int] = {}
    for offset in range((to_date - from_date).days + 1):
        day = from_date + timedelta(days=offset)
        question_count = sum(size for available_on, size in batches if available_on <= day)
        day_indexes[day] = (day - calendar.created_on).days % question_count

    rows = await session.scalars(
        select(Question).where(Question.day_index.in_(set(day_indexes.values())))
    )
    questions = {question.day_index: question for question in rows}
    return [
        DailyQuestionRead(
            question_id=questions[day_index].id,
            question_date=day,
            text=translate_question(questions[day_index], locale),
            category=questions[day_index].category,
            starts_at=calendar.get_day_start(day),
            ends_at=calendar.get_day_start(day + timedelta(days=1)),
        )
        for day, day_index in day_indexes.items()
    ]
