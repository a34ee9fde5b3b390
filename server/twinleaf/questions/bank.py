"""Loads the question bank from its data file into the database."""

from datetime import date, timedelta

from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession

from twinleaf.questions.content import BankEntry, derive_question_id, read_entries
from twinleaf.questions.models import Question
from twinleaf.questions.schedule import SCHEDULE_HORIZON


def read_bank_file() -> list[BankEntry]:
    return read_entries("bank.tsv", BankEntry)


async def store_bank(session: AsyncSession, entries: list[BankEntry], utc_today: date) -> None:
    """Update the wording of known keys and append the others. No cached date changes question."""
    # Workers start concurrently.
    await session.execute(text("LOCK TABLE questions IN EXCLUSIVE MODE"))
    questions_by_key = {
        question.key: question for question in await session.scalars(select(Question))
    }
    for entry in entries:
        if question := questions_by_key.get(entry.key):
            question.text = entry.text
            question.category = entry.category

    # A couple's date can be one day ahead of UTC, so its last cached date is horizon + 1.
    first_uncached_date = utc_today + SCHEDULE_HORIZON + timedelta(days=2)
    new_entries = [entry for entry in entries if entry.key not in questions_by_key]
    session.add_all(
        Question(
            id=derive_question_id(entry.key),
            day_index=day_index,
            available_on=first_uncached_date if questions_by_key else date.min,
            key=entry.key,
            category=entry.category,
            text=entry.text,
        )
        for day_index, entry in enumerate(new_entries, start=len(questions_by_key))
    )
