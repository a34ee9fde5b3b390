from fastapi import APIRouter, Depends

from twinleaf.auth.codes import issue_code, verify_code
from twinleaf.auth.dependencies import PrincipalDep
from twinleaf.auth.models import UserSession
from twinleaf.auth.passwords import verify_password
from twinleaf.auth.schemas import CodeRequest, CodeSignIn, PasswordSignIn, SignInResult
from twinleaf.auth.service import create_session_token, get_or_create_user
from twinleaf.auth.sessions import revoke_sessions
from twinleaf.core.context import ContextDep, SessionDep
from twinleaf.rate_limits.dependencies import ClientAddressDep, limit_client_address
from twinleaf.users.schemas import build_user_read

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/request-code", status_code=204)
async def request_code(
    body: CodeRequest, context: ContextDep, client_address: ClientAddressDep
) -> None:
    await issue_code(context, body.email, body.locale, client_address)


@router.post("/verify", dependencies=[Depends(limit_client_address)])
async def verify_credentials(
    body: CodeSignIn | PasswordSignIn, context: ContextDep, client_address: ClientAddressDep
) -> SignInResult:
    if isinstance(body, CodeSignIn):
        await verify_code(context, body.email, body.code, client_address)
        user = await get_or_create_user(context, body.email)
    else:
        user = await verify_password(context, body.email, body.password, client_address)
    token = await create_session_token(context, user, body.device_name)
    return SignInResult(token=token, user=build_user_read(user, context.push_gateway))


@router.post("/logout", status_code=204)
async def revoke_current_session(principal: PrincipalDep, session: SessionDep) -> None:
    await revoke_sessions(session, principal.user_id, UserSession.id == principal.session_id)
