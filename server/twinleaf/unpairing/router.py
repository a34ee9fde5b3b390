from fastapi import APIRouter
from sqlalchemy import or_, select

from twinleaf.auth.dependencies import PrincipalDep, require_couple
from twinleaf.core.context import ContextDep, SessionDep
from twinleaf.couples.models import Couple
from twinleaf.couples.service import DISSOLVED_COUPLE_RETENTION
from twinleaf.unpairing.schemas import DissolvedCoupleRead, UnpairRequest
from twinleaf.unpairing.service import unpair_members
from twinleaf.users.service import clear_restore_status, lock_users

router = APIRouter(tags=["pairing"])


@router.post("/unpair", status_code=204)
async def dissolve_couple(
    body: UnpairRequest, principal: PrincipalDep, session: SessionDep, context: ContextDep
) -> None:
    member = require_couple(principal)
    users = await lock_users(session, member.user_id, member.partner_id)
    await unpair_members(session, member.couple_id, users.values(), context.clock.get_now())
    clear_restore_status(users[member.user_id])


@router.get("/me/dissolved-couples")
async def list_dissolved_couples(
    principal: PrincipalDep, session: SessionDep, context: ContextDep
) -> list[DissolvedCoupleRead]:
    """The caller's couples that are still within their retention period, newest first."""
    purge_at = (Couple.dissolved_at + DISSOLVED_COUPLE_RETENTION).label("purge_at")
    has_both_members = Couple.creator_id.is_not(None) & Couple.invitee_id.is_not(None)
    rows = await session.execute(
        select(Couple.id, purge_at, has_both_members.label("is_restorable"))
        .where(
            or_(Couple.creator_id == principal.user_id, Couple.invitee_id == principal.user_id),
            purge_at > context.clock.get_now(),
        )
        .order_by(purge_at.desc())
    )
    return [DissolvedCoupleRead.model_validate(row) for row in rows]
