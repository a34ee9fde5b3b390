"""Leads each user out of the state in which `deploy/after-restore.sql` leaves them."""

from fastapi import APIRouter

from twinleaf.auth.dependencies import PrincipalDep
from twinleaf.auth.sessions import SuspendedMember
from twinleaf.core.context import ContextDep, SessionDep
from twinleaf.restore.schemas import RestoreNoticeRead
from twinleaf.restore.service import confirm_restore
from twinleaf.users.models import User
from twinleaf.users.schemas import UserRead, build_user_read

router = APIRouter(prefix="/me/restore", tags=["restore"])


@router.get("")
async def get_restore_notice(principal: PrincipalDep, session: SessionDep) -> RestoreNoticeRead:
    user = await session.get_one(User, principal.user_id)
    partner_name = None
    if isinstance(principal, SuspendedMember):
        partner_name = (await session.get_one(User, principal.partner_id)).display_name
    return RestoreNoticeRead(
        partner_name=partner_name, unshared_reflection_count=user.unshared_reflection_count
    )


@router.post("/continue")
async def continue_after_restore(
    principal: PrincipalDep, session: SessionDep, context: ContextDep
) -> UserRead:
    """A suspended couple becomes active when both partners have called this."""
    return build_user_read(await confirm_restore(session, principal), context.push_gateway)
