"""The entries of each section of index.html: records, with the records that belong to them."""

from collections import defaultdict
from collections.abc import AsyncIterator, Iterable
from datetime import date
from operator import itemgetter
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select, union

from twinleaf.answers.models import Answer
from twinleaf.core.locales import Locale
from twinleaf.export.snapshot import Snapshot, split_dates
from twinleaf.questions.models import CustomQuestion
from twinleaf.questions.packs import find_pack_question
from twinleaf.records.schemas import RecordRow
from twinleaf.registry import RECORD_TYPES
from twinleaf.users.service import load_locale


class ChildTable(NamedTuple):
    name: str
    parent_column: str


RESPONSE_TABLES = (ChildTable("reactions", "target_id"), ChildTable("comments", "target_id"))


def list_sections(snapshot: Snapshot) -> dict[str, AsyncIterator[list[RecordRow]]]:
    """Each key has a macro `render_<key>` in entries.html, and a title in layout.html."""
    return {
        "memories": stream_entries(
            snapshot, "memories", RESPONSE_TABLES, sort_column="happened_on"
        ),
        "questions": stream_question_entries(snapshot),
        "gratitudes": stream_entries(snapshot, "gratitudes", RESPONSE_TABLES),
        "reflections": stream_entries(snapshot, "reflections", RESPONSE_TABLES),
        "check_ins": stream_entries(snapshot, "check_ins", RESPONSE_TABLES),
        "anniversaries": stream_entries(snapshot, "anniversaries", sort_column="date"),
        "plans": stream_entries(snapshot, "plans", [ChildTable("plan_steps", "plan_id")]),
        "vision_cards": stream_entries(snapshot, "vision_cards"),
        "funds": stream_entries(snapshot, "funds", [ChildTable("contributions", "fund_id")]),
        "wish_items": stream_entries(snapshot, "wish_items"),
        "gift_ideas": stream_entries(snapshot, "gift_ideas"),
        "songs": stream_entries(snapshot, "songs"),
        "signals": stream_entries(snapshot, "signals"),
    }


async def attach_children(
    snapshot: Snapshot, parents: list[RecordRow], child_tables: Iterable[ChildTable]
) -> None:
    """Add to each of `parents` a list of its children, oldest first, under each table's name."""
    parent_ids = [parent["id"] for parent in parents]
    for table_name, parent_column in child_tables:
        column = getattr(RECORD_TYPES[table_name].model, parent_column)
        children = await snapshot.load_records(table_name, column.in_(parent_ids))
        children_by_parent_id = defaultdict(list)
        for child in sorted(children, key=itemgetter("created_at")):
            children_by_parent_id[child[parent_column]].append(child)
        for parent in parents:
            parent[table_name] = children_by_parent_id[parent["id"]]


async def stream_entries(
    snapshot: Snapshot,
    table_name: str,
    child_tables: Iterable[ChildTable] = (),
    sort_column: str = "created_at",
) -> AsyncIterator[list[RecordRow]]:
    async for rows in snapshot.stream_records(table_name, sort_column):
        await attach_children(snapshot, rows, child_tables)
        yield rows


async def stream_question_entries(snapshot: Snapshot) -> AsyncIterator[list[RecordRow]]:
    """Batches hold whole dates, so that a question's two answers are never apart."""
    couple_id = snapshot.member.couple_id
    dates_query = union(
        select(Answer.question_date).filter_by(couple_id=couple_id),
        select(CustomQuestion.question_date).filter_by(couple_id=couple_id),
    )
    for dates in split_dates(set(await snapshot.session.scalars(dates_query))):
        yield await load_question_entries(snapshot, dates)


async def load_question_entries(snapshot: Snapshot, dates: list[date]) -> list[RecordRow]:
    """Return the answered daily questions and all custom questions of `dates`."""
    answers = await snapshot.load_records("answers", Answer.question_date.in_(dates))
    await attach_children(snapshot, answers, RESPONSE_TABLES)
    answers_by_question: dict[tuple[date, UUID], list[RecordRow]] = defaultdict(list)
    for answer in answers:
        answers_by_question[answer["question_date"], answer["question_id"]].append(answer)

    questions = [
        {"id": question.question_id, "choices": None, "author_id": None, **dict(question)}
        async for batch in snapshot.stream_questions(set(dates))
        for question in batch
        if (question.question_date, question.question_id) in answers_by_question
    ]
    is_in_dates = CustomQuestion.question_date.in_(dates)
    locale = await load_locale(snapshot.session, snapshot.member.user_id)
    for row in await snapshot.load_records("custom_questions", is_in_dates):
        questions.append(translate_pack_question(row, locale))
    return [
        {**question, "answers": answers_by_question[question["question_date"], question["id"]]}
        for question in sorted(questions, key=itemgetter("question_date"))
    ]


def translate_pack_question(row: RecordRow, locale: Locale) -> RecordRow:
    """Return a question that a partner typed unchanged."""
    wording = row["pack_question_id"] and find_pack_question(row["pack_question_id"], locale)
    return {**row, "text": wording.text, "choices": wording.choices} if wording else row
