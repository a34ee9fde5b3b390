from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from twinleaf.core.errors import ApiError
from twinleaf.core.locales import SOURCE_LOCALE, Locale
from twinleaf.couples.models import Couple
from twinleaf.users.models import User


async def lock_users(session: AsyncSession, *user_ids: UUID) -> dict[UUID, User]:
    """Lock the existing rows among `user_ids`.

    To avoid deadlocks, a transaction locks users in id order, and before any couple row. FOR NO
    KEY UPDATE does not block the foreign key checks of a write that already holds a couple lock.
    """
    users = await session.scalars(
        select(User)
        .where(User.id.in_(user_ids))
        .order_by(User.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return {user.id: user for user in users}


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    users = await lock_users(session, user_id)
    if user_id not in users:
        raise ApiError(401, "account_deleted", f"userId={user_id} was deleted")
    return users[user_id]


async def load_locale(session: AsyncSession, user_id: UUID) -> Locale:
    locale: Locale | None = await session.scalar(select(User.locale).where(User.id == user_id))
    return locale or SOURCE_LOCALE


async def delete_user(session: AsyncSession, user: User) -> None:
    # The purge locks a couple before its records. The same order here prevents a deadlock.
    await session.execute(
        select(Couple.id)
        .where(or_(Couple.creator_id == user.id, Couple.invitee_id == user.id))
        .order_by(Couple.id)
        .with_for_update()
    )
    # Foreign keys delete the authored records and release the uploaded photos.
    await session.delete(user)


def require_unpaired(user: User) -> None:
    if user.couple_id is not None:
        raise ApiError(409, "already_paired", f"userId={user.id} has an active couple")


def clear_restore_status(user: User) -> None:
    user.restore_status = None
    user.unshared_reflection_count = 0
