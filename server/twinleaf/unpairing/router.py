from fastapi import APIRouter
from sqlalchemy import or_, select

from twinleaf.auth.dependencies import PairedUserDep, PrincipalDep
from twinleaf.core.context import ContextDep, SessionDep
from twinleaf.core.events import publish_event
from twinleaf.couples.models import Couple
from twinleaf.couples.service import DISSOLVED_COUPLE_RETENTION, increment_couple_version
from twinleaf.unpairing.schemas import DissolvedCoupleRead, UnpairRequest
from twinleaf.users.service import lock_users

router = APIRouter(tags=["pairing"])


@router.post("/unpair", status_code=204)
async def dissolve_couple(
    body: UnpairRequest, member: PairedUserDep, session: SessionDep, context: ContextDep
) -> None:
    users = await lock_users(session, member.user_id, member.partner_id)
    await increment_couple_version(session, member.couple_id)
    couple = await session.get_one(Couple, member.couple_id)
    couple.status = "dissolved"
    couple.dissolved_at = context.clock.get_now()
    for user in users.values():
        user.couple_id = None
    await publish_event(session, "couple_dissolved", couple.member_ids)


@router.get("/me/dissolved-couples")
async def list_dissolved_couples(
    principal: PrincipalDep, session: SessionDep, context: ContextDep
) -> list[DissolvedCoupleRead]:
    """The caller's couples that are still within their retention period, newest first."""
    purge_at = (Couple.dissolved_at + DISSOLVED_COUPLE_RETENTION).label("purge_at")
    rows = await session.execute(
        select(Couple.id, purge_at)
        .where(
            or_(Couple.creator_id == principal.user_id, Couple.invitee_id == principal.user_id),
            purge_at > context.clock.get_now(),
        )
        .order_by(purge_at.desc())
    )
    return [DissolvedCoupleRead.model_validate(row) for row in rows]
