"""Identity comes from the session token alone."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from twinleaf.auth.sessions import Member, Principal, SuspendedMember, authenticate_token
from twinleaf.core.context import get_context
from twinleaf.core.errors import ApiError

# auto_error=False lets a missing header produce the same error body as an invalid token.
CredentialsDep = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]
CoupleIdPath = Annotated[UUID, Path(alias="coupleId")]


def get_token(credentials: HTTPAuthorizationCredentials | None) -> str:
    return credentials.credentials if credentials else ""


async def require_principal(credentials: CredentialsDep, request: Request) -> Principal:
    return await authenticate_token(await get_context(request), get_token(credentials))


def require_couple(principal: Principal) -> Member | SuspendedMember:
    if not isinstance(principal, Member | SuspendedMember):
        raise ApiError(403, "not_paired", f"userId={principal.user_id} has no active couple")
    return principal


def require_active_couple(principal: Principal) -> Member:
    member = require_couple(principal)
    if isinstance(member, SuspendedMember):
        message = f"coupleId={member.couple_id} is suspended until both partners continue"
        raise ApiError(403, "couple_suspended", message)
    return member


def require_membership(principal: Principal, couple_id: UUID) -> Member:
    """Compare the path with the session, so a write queued for one couple reaches no other."""
    member = require_active_couple(principal)
    if couple_id != member.couple_id:
        raise ApiError(403, "not_member", f"coupleId={couple_id} is not the caller's couple")
    return member


# These dependencies call each other, because FastAPI resolves each nested one on every request.
async def require_paired_user(credentials: CredentialsDep, request: Request) -> Member:
    return require_active_couple(await require_principal(credentials, request))


async def require_couple_member(
    couple_id: CoupleIdPath, credentials: CredentialsDep, request: Request
) -> Member:
    return require_membership(await require_principal(credentials, request), couple_id)


PrincipalDep = Annotated[Principal, Depends(require_principal)]
PairedUserDep = Annotated[Member, Depends(require_paired_user)]
CoupleMemberDep = Annotated[Member, Depends(require_couple_member)]
