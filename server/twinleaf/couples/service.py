from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, update
from sqlalchemy.ext.asyncio import AsyncSession

from twinleaf.core.clock import get_local_date
from twinleaf.core.errors import ApiError
from twinleaf.core.events import publish_event
from twinleaf.couples.models import Couple

DISSOLVED_COUPLE_RETENTION = timedelta(days=30)

INCREMENT_VERSION = (
    update(Couple)
    .where(Couple.id == bindparam("couple_id"), Couple.status == "active")
    .values(version=Couple.version + 1)
    .returning(Couple.version, Couple.id)
)


async def increment_couple_version(session: AsyncSession, couple_id: UUID) -> int:
    """Lock the active couple until commit and return its new version.

    The row lock makes version order equal commit order.
    """
    connection = await session.connection()
    version: int | None = await connection.scalar(INCREMENT_VERSION, {"couple_id": couple_id})
    if version is None:
        raise build_dissolved_error(couple_id)
    return version


def build_dissolved_error(couple_id: UUID) -> ApiError:
    return ApiError(403, "not_paired", f"coupleId={couple_id} is dissolved")


async def record_member_change(session: AsyncSession, couple_id: UUID) -> None:
    """Make the next sync of both partners carry the member profiles."""
    version = await increment_couple_version(session, couple_id)
    couple = await session.get_one(Couple, couple_id)
    couple.details_version = version
    await publish_event(session, "records_changed", couple.member_ids)


def validate_start_date(start_date: date, now: datetime, time_zone: str) -> None:
    today = get_local_date(now, time_zone)
    if start_date > today:
        message = f"startDate={start_date} is after today={today} in timeZone={time_zone}"
        raise ApiError(422, "invalid_start_date", message)
