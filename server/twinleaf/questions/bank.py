"""Loads the append-only question bank from its data file into the database."""

import csv
from datetime import date, timedelta
from pathlib import Path

from pydantic import BaseModel
from sqlalchemy import func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from twinleaf.questions.models import Question, QuestionCategory
from twinleaf.questions.schedule import SCHEDULE_HORIZON

BANK_PATH = Path(__file__).with_name("bank.tsv")


class BankEntry(BaseModel):
    category: QuestionCategory
    text: str


def read_bank_file() -> list[BankEntry]:
    with BANK_PATH.open(encoding="utf-8", newline="") as bank_file:
        rows = csv.DictReader(bank_file, delimiter="\t", quoting=csv.QUOTE_NONE)
        return [BankEntry.model_validate(row) for row in rows]


async def append_new_questions(
    session: AsyncSession, entries: list[BankEntry], utc_today: date
) -> None:
    """Store the `entries` beyond those already stored, without changing any cached date."""
    # Workers start concurrently.
    await session.execute(text("LOCK TABLE questions IN EXCLUSIVE MODE"))
    stored_count = (await session.execute(select(func.count(Question.id)))).scalar_one()
    # A couple's date can be one day ahead of UTC, so its last cached date is horizon + 1.
    first_uncached_date = utc_today + SCHEDULE_HORIZON + timedelta(days=2)
    available_on = first_uncached_date if stored_count else date.min
    session.add_all(
        Question(day_index=day_index, available_on=available_on, **entry.model_dump())
        for day_index, entry in enumerate(entries[stored_count:], start=stored_count)
    )
