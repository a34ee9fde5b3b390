from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from twinleaf.account_security.schemas import PasswordUpdate, SessionRead
from twinleaf.account_security.service import update_password
from twinleaf.auth.dependencies import PrincipalDep
from twinleaf.auth.models import UserSession
from twinleaf.auth.sessions import SESSION_IDLE_TIMEOUT, revoke_sessions
from twinleaf.core.context import ContextDep, SessionDep
from twinleaf.core.errors import ApiError
from twinleaf.rate_limits.dependencies import ClientAddressDep

router = APIRouter(prefix="/me", tags=["account"])


@router.put("/password", status_code=204)
async def set_password(
    body: PasswordUpdate,
    principal: PrincipalDep,
    context: ContextDep,
    client_address: ClientAddressDep,
) -> None:
    """Repeating a request that succeeded succeeds again, although its code is used."""
    await update_password(context, principal, body, client_address)


@router.get("/sessions")
async def list_sessions(
    principal: PrincipalDep, session: SessionDep, context: ContextDep
) -> list[SessionRead]:
    is_current = (UserSession.id == principal.session_id).label("is_current")
    rows = await session.execute(
        select(UserSession.__table__, is_current)
        .where(
            UserSession.user_id == principal.user_id,
            UserSession.last_used_at > context.clock.get_now() - SESSION_IDLE_TIMEOUT,
        )
        .order_by(is_current.desc(), UserSession.last_used_at.desc())
    )
    return [SessionRead.model_validate(row) for row in rows]


@router.delete("/sessions/{id}", status_code=204)
async def revoke_session(id: UUID, principal: PrincipalDep, session: SessionDep) -> None:
    revoked_count = await revoke_sessions(session, principal.user_id, UserSession.id == id)
    if revoked_count == 0:
        raise ApiError(404, "not_found", f"id={id} is not one of the caller's sessions")
