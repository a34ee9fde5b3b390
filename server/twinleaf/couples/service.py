from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import (
    ColumnElement,
    Label,
    Select,
    SQLColumnExpression,
    Uuid,
    bindparam,
    case,
    func,
    insert,
    select,
    update,
)
from sqlalchemy.ext.asyncio import AsyncSession

from twinleaf.core.clock import get_local_date
from twinleaf.core.driver_queries import DriverQuery
from twinleaf.core.errors import ApiError
from twinleaf.core.events import publish_event
from twinleaf.couples.models import Checkpoint, Couple

DISSOLVED_COUPLE_RETENTION = timedelta(days=30)


def build_lock_statement(*conditions: ColumnElement[bool]) -> Select[Any]:
    """Lock the couple, store `checkpoint_id` as its members' latest, and select its version.

    A private write names its writer in `private_writer_id`. It changes neither the partner's
    checkpoint nor the version.
    """
    checkpoint_id = bindparam("checkpoint_id", type_=Uuid())
    writer_id = bindparam("private_writer_id", type_=Uuid())
    couple = (
        update(Couple)
        .where(Couple.id == bindparam("couple_id"), Couple.status != "dissolved", *conditions)
        .values(
            version=case((writer_id.is_(None), Couple.version + 1), else_=Couple.version),
            creator_checkpoint_id=case(
                (Couple.invitee_id == writer_id, Couple.creator_checkpoint_id),
                else_=checkpoint_id,
            ),
            invitee_checkpoint_id=case(
                (Couple.creator_id == writer_id, Couple.invitee_checkpoint_id),
                else_=checkpoint_id,
            ),
        )
        .returning(Couple.version, Couple.id, Couple.creator_id, Couple.invitee_id)
        .cte("locked_couple")
    )
    checkpoint = insert(Checkpoint).from_select(
        ["couple_id", "id"], select(couple.c.id, checkpoint_id)
    )
    return select(couple).add_cte(checkpoint.cte("new_checkpoint"))


LOCK_COUPLE = DriverQuery(build_lock_statement())


async def increment_couple_version(session: AsyncSession, couple_id: UUID) -> int:
    """Lock the couple until commit and return its new version. Raise 403 if it is dissolved.

    The row lock makes version order equal commit order.
    """
    connection = await session.connection()
    parameters = {"couple_id": couple_id, "private_writer_id": None, "checkpoint_id": uuid4()}
    couple = await LOCK_COUPLE.fetch_first_row(connection, parameters)
    if couple is None:
        raise build_dissolved_error(couple_id)
    return int(couple.version)


def select_checkpoint_id(member_id: SQLColumnExpression[UUID]) -> Label[UUID | None]:
    """Return the column of Couple that holds the latest checkpoint of `member_id`."""
    return case(
        (Couple.creator_id == member_id, Couple.creator_checkpoint_id),
        else_=Couple.invitee_checkpoint_id,
    ).label("checkpoint_id")


def build_dissolved_error(couple_id: UUID) -> ApiError:
    return ApiError(403, "not_paired", f"coupleId={couple_id} is dissolved")


async def record_member_change(session: AsyncSession, couple_id: UUID) -> None:
    """Make the next sync of both partners carry the member profiles."""
    version = await increment_couple_version(session, couple_id)
    couple = await session.get_one(Couple, couple_id)
    couple.details_version = version
    await publish_event(session, "records_changed", couple.member_ids)


async def keep_current_question_open(
    session: AsyncSession, couple_id: UUID, user_id: UUID, user_date: date
) -> None:
    """Call before the user's time zone changes. Only the creator's sets the couple's day."""
    await session.execute(
        update(Couple)
        .where(Couple.id == couple_id, Couple.creator_id == user_id)
        .values(shown_until=func.greatest(Couple.shown_until, user_date))
    )


def validate_start_date(start_date: date, now: datetime, time_zone: str) -> None:
    today = get_local_date(now, time_zone)
    if start_date > today:
        message = f"startDate={start_date} is after today={today} in timeZone={time_zone}"
        raise ApiError(422, "invalid_start_date", message)
