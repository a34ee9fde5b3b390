from datetime import date
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession
from zipstream import ZipStream

from twinleaf.auth.sessions import Member
from twinleaf.core.context import AppContext
from twinleaf.core.settings import Settings
from twinleaf.couples.models import Couple
from twinleaf.couples.service import build_dissolved_error
from twinleaf.export.schemas import DataExport
from twinleaf.fund.models import Fund
from twinleaf.photos.storage import get_photo_path
from twinleaf.questions.schedule import load_calendar, load_schedule
from twinleaf.questions.schemas import DailyQuestionRead
from twinleaf.records.attachments import list_photo_keys
from twinleaf.records.schemas import Viewer
from twinleaf.records.visibility import load_visible_rows
from twinleaf.registry import RECORD_TYPES
from twinleaf.users.models import User


async def load_export(context: AppContext, member: Member) -> DataExport:
    viewer = Viewer(member.user_id, context.clock.get_now())
    async with AsyncSession(context.database.snapshot_engine) as session:
        couple = await session.get_one(Couple, member.couple_id)
        if couple.status != "active":
            raise build_dissolved_error(couple.id)
        connection = await session.connection()
        collections = {
            table_name: await load_visible_rows(connection, record_type, couple.id, viewer)
            for table_name, record_type in RECORD_TYPES.items()
        }
        answered_dates = {answer["question_date"] for answer in collections["answers"]}
        export = DataExport.model_validate(
            {
                "exported_at": viewer.now,
                "user": await session.get_one(User, member.user_id),
                "couple": couple,
                "members": [await session.get_one(User, user_id) for user_id in couple.member_ids],
                "fund": await session.get(Fund, couple.id),
                "daily_questions": await load_questions(session, couple.id, answered_dates),
            }
        )
    return export.attach_records(collections)


async def load_questions(
    session: AsyncSession, couple_id: UUID, dates: set[date]
) -> list[DailyQuestionRead]:
    if not dates:
        return []
    calendar = await load_calendar(session, couple_id)
    schedule = await load_schedule(session, calendar, min(dates), max(dates))
    return [question for question in schedule if question.question_date in dates]


def list_exported_photo_keys(export: DataExport) -> list[UUID]:
    """Read the keys from the redacted records, so a sealed capsule contributes none."""
    photo_keys = [member.photo_key for member in export.members if member.photo_key is not None]
    for table_name, record_type in RECORD_TYPES.items():
        for row in getattr(export, table_name):
            photo_keys.extend(list_photo_keys(record_type.model, row))
    return photo_keys


def build_archive(settings: Settings, export: DataExport) -> ZipStream:
    """Return a ZIP of known length that reads each photo only while it is streamed."""
    archive = ZipStream(sized=True)
    archive.add(export.model_dump_json(indent=2), "twinleaf.json")
    for photo_key in list_exported_photo_keys(export):
        photo_path = get_photo_path(settings, photo_key, "full")
        # A photo can be deleted after the snapshot was read.
        if photo_path.exists():
            archive.add_path(photo_path, f"photos/{photo_key}.jpg")
    return archive
