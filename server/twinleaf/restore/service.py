from sqlalchemy.ext.asyncio import AsyncSession

from twinleaf.auth.sessions import Principal, SuspendedMember
from twinleaf.core.events import publish_event
from twinleaf.couples.models import Couple
from twinleaf.couples.service import build_dissolved_error
from twinleaf.users.models import User
from twinleaf.users.service import clear_restore_status, lock_user, lock_users


async def confirm_restore(session: AsyncSession, principal: Principal) -> User:
    if isinstance(principal, SuspendedMember):
        return await confirm_couple(session, principal)
    user = await lock_user(session, principal.user_id)
    clear_restore_status(user)
    return user


async def confirm_couple(session: AsyncSession, member: SuspendedMember) -> User:
    users = await lock_users(session, member.user_id, member.partner_id)
    couple = await session.get_one(Couple, member.couple_id)
    if couple.status == "dissolved":
        raise build_dissolved_error(couple.id)
    user, partner = users[member.user_id], users[member.partner_id]
    if partner.restore_status == "unconfirmed":
        user.restore_status = "waiting"
        await publish_event(session, "records_changed", [user.id])
    else:
        couple.status = "active"
        clear_restore_status(user)
        clear_restore_status(partner)
        await publish_event(session, "couple_paired", couple.member_ids)
    return user
