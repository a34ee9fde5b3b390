"""Identity comes from the session token alone."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from twinleaf.auth.sessions import Member, Principal, authenticate_token
from twinleaf.context import ContextDep
from twinleaf.errors import ApiError

# auto_error=False lets a missing header produce the same error body as an invalid token.
CredentialsDep = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def require_principal(credentials: CredentialsDep, context: ContextDep) -> Principal:
    return await authenticate_token(context, credentials.credentials if credentials else "")


PrincipalDep = Annotated[Principal, Depends(require_principal)]


async def require_paired_user(principal: PrincipalDep) -> Member:
    if not isinstance(principal, Member):
        raise ApiError(403, "not_paired", f"userId={principal.user_id} has no active couple")
    return principal


PairedUserDep = Annotated[Member, Depends(require_paired_user)]


async def require_couple_member(
    couple_id: Annotated[UUID, Path(alias="coupleId")], member: PairedUserDep
) -> Member:
    """Compare the path with the session, so a write queued for one couple reaches no other."""
    if couple_id != member.couple_id:
        raise ApiError(403, "not_member", f"coupleId={couple_id} is not the caller's couple")
    return member


CoupleMemberDep = Annotated[Member, Depends(require_couple_member)]
