import secrets
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from twinleaf.core.clock import get_local_date
from twinleaf.core.errors import ApiError
from twinleaf.core.events import publish_event
from twinleaf.couples.models import Couple
from twinleaf.couples.service import DISSOLVED_COUPLE_RETENTION, increment_couple_version
from twinleaf.notifications.messages import build_join_notification
from twinleaf.notifications.service import enqueue_push
from twinleaf.pairing.models import Invite
from twinleaf.users.models import User
from twinleaf.users.service import lock_user, lock_users, require_unpaired

# Omits 0, 1, I, L and O, which are easy to misread.
INVITE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
INVITE_CODE_LENGTH = 6
INVITE_LIFETIME = timedelta(hours=24)


async def delete_invites(session: AsyncSession, *creator_ids: UUID) -> None:
    await session.execute(delete(Invite).where(Invite.creator_id.in_(creator_ids)))


async def is_join_push_requested(session: AsyncSession, creator_id: UUID) -> bool:
    query = select(Invite.notify_on_join).where(Invite.creator_id == creator_id)
    return bool(await session.scalar(query))


async def replace_invite(session: AsyncSession, creator_id: UUID, now: datetime) -> Invite:
    require_unpaired(await lock_user(session, creator_id))
    notify_on_join = await is_join_push_requested(session, creator_id)
    await delete_invites(session, creator_id)
    invite = None
    # The loop repeats only when the random code is already in use.
    while invite is None:
        code = "".join(secrets.choice(INVITE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))
        invite = await session.scalar(
            insert(Invite)
            .values(
                code=code,
                creator_id=creator_id,
                expires_at=now + INVITE_LIFETIME,
                notify_on_join=notify_on_join,
            )
            .on_conflict_do_nothing()
            .returning(Invite)
        )
    return invite


async def redeem_invite(
    session: AsyncSession, invitee_id: UUID, code: str, start_date: date | None, now: datetime
) -> Couple:
    creator, invitee = await lock_invite_users(session, invitee_id, code, now)
    couple = await restore_couple(session, [creator.id, invitee.id], now)
    if couple is None:
        if start_date is None:
            raise ApiError(422, "invalid_start_date", "startDate is required for a new couple")
        couple = Couple(
            creator_id=creator.id,
            invitee_id=invitee.id,
            start_date=start_date,
            created_at=now,
            created_on=get_local_date(now, creator.time_zone),
        )
        session.add(couple)
        await session.flush()
    for user in (creator, invitee):
        user.couple_id = couple.id
        user.pairing_count += 1
    if await is_join_push_requested(session, creator.id):
        connection = await session.connection()
        await enqueue_push(connection, build_join_notification(), couple.id, creator.id, now)
    await delete_invites(session, creator.id, invitee.id)
    await publish_event(session, "couple_paired", couple.member_ids)
    return couple


async def lock_invite_users(
    session: AsyncSession, invitee_id: UUID, code: str, now: datetime
) -> tuple[User, User]:
    """Return the creator of `code` and the invitee, both locked and unpaired."""
    select_creator_id = select(Invite.creator_id).where(
        Invite.code == code, Invite.expires_at > now, Invite.creator_id != invitee_id
    )
    creator_id = await session.scalar(select_creator_id)
    if creator_id is not None:
        await lock_users(session, creator_id, invitee_id)
    invitee = await lock_user(session, invitee_id)
    require_unpaired(invitee)
    # The invite is read again because a transaction that held the locks may have deleted it.
    if creator_id is None or await session.scalar(select_creator_id) != creator_id:
        raise ApiError(400, "invalid_code", "code is unknown, expired, used or the caller's own")
    return await session.get_one(User, creator_id), invitee


async def restore_couple(
    session: AsyncSession, user_ids: list[UUID], now: datetime
) -> Couple | None:
    """Reactivate the couple that `user_ids` dissolved within the retention period, if any."""
    couple = await session.scalar(
        select(Couple)
        .where(
            Couple.creator_id.in_(user_ids),
            Couple.invitee_id.in_(user_ids),
            Couple.dissolved_at > now - DISSOLVED_COUPLE_RETENTION,
        )
        .with_for_update()
    )
    if couple is not None:
        couple.status = "active"
        couple.dissolved_at = None
        await session.flush()
        # A phone that missed the unpairing keeps its cursor, and needs any profile change since.
        couple.details_version = await increment_couple_version(session, couple.id)
    return couple
