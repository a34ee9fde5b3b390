from sqlalchemy import select

from twinleaf.auth.sessions import revoke_sessions
from twinleaf.core.context import AppContext
from twinleaf.couples.models import Couple
from twinleaf.unpairing.service import unpair_members
from twinleaf.users.models import User
from twinleaf.users.service import delete_user, lock_users, require_unpaired


async def unpair_and_delete_account(context: AppContext, verified_email: str) -> None:
    """Do both in one transaction, or nothing if `verified_email` has no account."""
    async with context.database.sessions.begin() as session:
        user = await session.scalar(select(User).where(User.email == verified_email))
        if user is None:
            return
        couple = await session.get(Couple, user.couple_id) if user.couple_id else None
        members = await lock_users(session, *(couple.member_ids if couple else [user.id]))
        # Locking reloads `user`, whose partner may have unpaired meanwhile.
        if couple and user.couple_id == couple.id:
            await unpair_members(session, couple.id, members.values(), context.clock.get_now())
        require_unpaired(user)
        await revoke_sessions(session, user.id)
        await delete_user(session, user)
