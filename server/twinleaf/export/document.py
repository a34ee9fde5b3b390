"""Writes the JSON of `DataExport` in batches, so that its size does not affect other requests."""

from collections.abc import AsyncIterator, Iterator
from dataclasses import dataclass
from datetime import date
from functools import cache
from typing import IO, Any
from uuid import UUID

from anyio import AsyncFile
from pydantic import TypeAdapter
from sqlalchemy.ext.asyncio import AsyncSession

from twinleaf.auth.sessions import Member
from twinleaf.core.blob_store import CHUNK_BYTES
from twinleaf.core.context import AppContext
from twinleaf.couples.models import Couple
from twinleaf.couples.service import build_dissolved_error
from twinleaf.export.schemas import DataExport
from twinleaf.questions.schedule import load_calendar, load_schedule
from twinleaf.questions.schemas import DailyQuestionRead
from twinleaf.records.schemas import RecordRow, Viewer
from twinleaf.records.visibility import RecordType, load_visible_rows
from twinleaf.registry import RECORD_TYPES
from twinleaf.sync.photo_keys import list_couple_photo_keys, list_record_photo_keys
from twinleaf.users.models import User
from twinleaf.users.service import load_locale

BATCH_SIZE = 250


@dataclass(frozen=True)
class ExportDocument:
    file: IO[bytes]
    byte_count: int
    photo_keys: list[UUID]

    def read_chunks(self) -> Iterator[bytes]:
        self.file.seek(0)
        while chunk := self.file.read(CHUNK_BYTES):
            yield chunk


async def write_document(
    context: AppContext, member: Member, file: AsyncFile[bytes]
) -> ExportDocument:
    """Write to `file` what `member` may see in one snapshot."""
    viewer = Viewer(member.user_id, context.clock.get_now())
    async with AsyncSession(context.database.snapshot_engine) as session, session.begin():
        details = await load_details(session, member.couple_id, viewer)
        photo_keys = [profile.photo_key for profile in details.members if profile.photo_key]
        photo_keys += list_couple_photo_keys(details.couple)
        answered_dates: set[date] = set()

        async def collect_references(table_name: str) -> AsyncIterator[list[RecordRow]]:
            record_type = RECORD_TYPES[table_name]
            async for rows in stream_records(session, record_type, member.couple_id, viewer):
                photo_keys.extend(list_record_photo_keys({table_name: rows}))
                if table_name == "answers":
                    answered_dates.update(row["question_date"] for row in rows)
                yield rows

        details_json = details.model_dump_json(indent=2, exclude={*RECORD_TYPES, "daily_questions"})
        await file.write(details_json.removesuffix("\n}").encode())
        for table_name in RECORD_TYPES:
            await write_list_field(file, table_name, collect_references(table_name))
        questions = stream_questions(session, member, answered_dates)
        await write_list_field(file, "daily_questions", questions)
        await file.write(b"\n}\n")
    await file.flush()
    # The cover can also be a photo of a memory.
    return ExportDocument(file.wrapped, await file.tell(), list(dict.fromkeys(photo_keys)))


async def load_details(session: AsyncSession, couple_id: UUID, viewer: Viewer) -> DataExport:
    """Return the export without its records and questions."""
    couple = await session.get_one(Couple, couple_id)
    if couple.status != "active":
        raise build_dissolved_error(couple.id)
    return DataExport.model_validate(
        {
            "exported_at": viewer.now,
            "user": await session.get_one(User, viewer.user_id),
            "couple": couple,
            "members": [await session.get_one(User, user_id) for user_id in couple.member_ids],
            "daily_questions": [],
        }
    )


async def stream_records(
    session: AsyncSession, record_type: RecordType, couple_id: UUID, viewer: Viewer
) -> AsyncIterator[list[RecordRow]]:
    model = record_type.model
    connection = await session.connection()
    query = record_type.rows_query.with_only_columns(model.id)
    async with connection.stream_scalars(query, {"couple_id": couple_id}) as result:
        async for ids in result.partitions(BATCH_SIZE):
            is_in_batch = model.id.in_(ids)
            yield await load_visible_rows(connection, record_type, couple_id, viewer, is_in_batch)


async def stream_questions(
    session: AsyncSession, member: Member, dates: set[date]
) -> AsyncIterator[list[DailyQuestionRead]]:
    calendar = await load_calendar(session, member.couple_id)
    locale = await load_locale(session, member.user_id)
    sorted_dates = sorted(dates)
    for index in range(0, len(sorted_dates), BATCH_SIZE):
        batch = sorted_dates[index : index + BATCH_SIZE]
        schedule = await load_schedule(session, calendar, batch[0], batch[-1], locale)
        yield [question for question in schedule if question.question_date in dates]


@cache
def get_field_adapter(field_name: str) -> TypeAdapter[Any]:
    annotation: Any = DataExport.model_fields[field_name].annotation
    return TypeAdapter(annotation)


async def write_list_field(
    file: AsyncFile[bytes], field_name: str, batches: AsyncIterator[list[Any]]
) -> None:
    """Append the field `field_name` of `DataExport` to the unclosed JSON object in `file`."""
    await file.write(f',\n  "{DataExport.model_fields[field_name].alias}": ['.encode())
    separator = b""
    async for batch in batches:
        if batch:
            array = get_field_adapter(field_name).dump_json(batch, indent=2, by_alias=True)
            items = array.removeprefix(b"[").removesuffix(b"\n]")
            await file.write(separator + items.replace(b"\n", b"\n  "))
            separator = b","
    await file.write(b"\n  ]")
