from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from twinleaf.core.events import publish_event
from twinleaf.couples.models import Couple
from twinleaf.couples.service import increment_couple_version
from twinleaf.users.models import User
from twinleaf.users.service import clear_restore_status


async def unpair_members(
    session: AsyncSession, couple_id: UUID, locked_members: Iterable[User], now: datetime
) -> None:
    await increment_couple_version(session, couple_id)
    couple = await session.get_one(Couple, couple_id)
    couple.status = "dissolved"
    couple.dissolved_at = now
    for user in locked_members:
        user.couple_id = None
        # A partner who has not yet seen the notice of a restore still gets it.
        if user.restore_status == "waiting":
            clear_restore_status(user)
    await publish_event(session, "couple_dissolved", couple.member_ids)
