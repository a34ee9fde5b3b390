"""Loads the question bank from its data file into the database."""

import csv
from datetime import date, timedelta
from pathlib import Path
from uuid import UUID, uuid5

from pydantic import BaseModel
from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession

from twinleaf.questions.models import Question, QuestionCategory
from twinleaf.questions.schedule import SCHEDULE_HORIZON

BANK_PATH = Path(__file__).with_name("bank.tsv")
QUESTION_ID_NAMESPACE = UUID("6f1d0c52-8b0e-4c0b-9a57-3d2f4e7b91a6")


class BankEntry(BaseModel):
    key: str
    category: QuestionCategory
    text: str


def read_bank_file() -> list[BankEntry]:
    with BANK_PATH.open(encoding="utf-8", newline="") as bank_file:
        rows = csv.DictReader(bank_file, delimiter="\t", quoting=csv.QUOTE_NONE)
        return [BankEntry.model_validate(row) for row in rows]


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
            id=uuid5(QUESTION_ID_NAMESPACE, entry.key),
            day_index=day_index,
            available_on=first_uncached_date if questions_by_key else date.min,
            **entry.model_dump(),
        )
        for day_index, entry in enumerate(new_entries, start=len(questions_by_key))
    )
