from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from twinleaf.account_security.schemas import PasswordUpdate, SessionRead
from twinleaf.auth.codes import verify_code
from twinleaf.auth.dependencies import PrincipalDep
from twinleaf.auth.models import UserSession
from twinleaf.auth.passwords import hash_password
from twinleaf.auth.sessions import SESSION_IDLE_TIMEOUT, revoke_sessions
from twinleaf.core.context import ContextDep, SessionDep
from twinleaf.core.errors import ApiError
from twinleaf.rate_limits.dependencies import ClientAddressDep
from twinleaf.users.models import User
from twinleaf.users.service import lock_user

router = APIRouter(prefix="/me", tags=["account"])


@router.put("/password", status_code=204)
async def set_password(
    body: PasswordUpdate,
    principal: PrincipalDep,
    context: ContextDep,
    client_address: ClientAddressDep,
) -> None:
    # Two short transactions keep a pooled connection free while the password is hashed.
    async with context.database.sessions() as session:
        email = (await session.get_one(User, principal.user_id)).email
    await verify_code(context, email, body.code, client_address)
    password_hash = await hash_password(body.password)
    async with context.database.sessions.begin() as session:
        user = await lock_user(session, principal.user_id)
        user.password_hash = password_hash
        await revoke_sessions(session, user.id, UserSession.id != principal.session_id)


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
