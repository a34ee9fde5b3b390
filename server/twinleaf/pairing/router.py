from fastapi import APIRouter, Depends
from sqlalchemy import select, update

from twinleaf.auth.dependencies import PrincipalDep
from twinleaf.core.context import ContextDep, SessionDep
from twinleaf.couples.schemas import CoupleRead
from twinleaf.couples.service import validate_start_date
from twinleaf.pairing.models import Invite
from twinleaf.pairing.schemas import InviteAcceptance, InviteRead, InviteUpdate
from twinleaf.pairing.service import delete_invites, redeem_invite, replace_invite
from twinleaf.rate_limits.dependencies import limit_client_address
from twinleaf.rate_limits.service import HOUR, RateLimit, limit_failures
from twinleaf.users.service import lock_user

MAX_FAILED_ACCEPTS_PER_HOUR = 10

router = APIRouter(prefix="/pair", tags=["pairing"])


@router.get("/invite")
async def get_invite(
    principal: PrincipalDep, session: SessionDep, context: ContextDep
) -> InviteRead | None:
    invite = await session.scalar(
        select(Invite).where(
            Invite.creator_id == principal.user_id, Invite.expires_at > context.clock.get_now()
        )
    )
    return InviteRead.model_validate(invite) if invite else None


@router.post("/invite", dependencies=[Depends(limit_client_address)])
async def create_invite(
    principal: PrincipalDep, session: SessionDep, context: ContextDep
) -> InviteRead:
    invite = await replace_invite(session, principal.user_id, context.clock.get_now())
    return InviteRead.model_validate(invite)


@router.patch("/invite", status_code=204)
async def update_invite(body: InviteUpdate, principal: PrincipalDep, session: SessionDep) -> None:
    """Does nothing without an invite. A code that replaces this one keeps the choice."""
    await lock_user(session, principal.user_id)
    await session.execute(
        update(Invite)
        .where(Invite.creator_id == principal.user_id)
        .values(notify_on_join=body.notify_on_join)
    )


@router.delete("/invite", status_code=204)
async def cancel_invite(principal: PrincipalDep, session: SessionDep) -> None:
    await lock_user(session, principal.user_id)
    await delete_invites(session, principal.user_id)


@router.post("/accept", dependencies=[Depends(limit_client_address)])
async def accept_invite(
    body: InviteAcceptance, principal: PrincipalDep, context: ContextDep
) -> CoupleRead:
    now = context.clock.get_now()
    if body.start_date is not None:
        validate_start_date(body.start_date, now, principal.time_zone)
    limit = RateLimit("invite_failures", str(principal.user_id), MAX_FAILED_ACCEPTS_PER_HOUR, HOUR)
    async with limit_failures(context, limit), context.database.sessions.begin() as session:
        couple = await redeem_invite(session, principal.user_id, body.code, body.start_date, now)
    return CoupleRead.model_validate(couple)
