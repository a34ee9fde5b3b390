"""Session rows and the tokens that name them."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache, lru_cache
from typing import Any
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import ColumnElement, bindparam, delete, insert, select, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from twinleaf.auth.models import RevokedSession, UserSession
from twinleaf.core.context import AppContext
from twinleaf.core.driver_queries import DriverQuery
from twinleaf.core.errors import ApiError
from twinleaf.core.events import publish_event
from twinleaf.core.logs import user_id_var
from twinleaf.core.settings import Settings
from twinleaf.couples.models import Couple
from twinleaf.couples.service import select_checkpoint_id
from twinleaf.users.models import User

TOKEN_ALGORITHM = "HS256"
SESSION_IDLE_TIMEOUT = timedelta(days=90)
# last_used_at is written at most this often, which keeps most requests read-only.
LAST_USED_RESOLUTION = timedelta(hours=1)

PRINCIPAL_STATEMENT = (
    select(
        UserSession.user_id,
        UserSession.last_used_at,
        User.display_name,
        User.time_zone,
        User.couple_id,
        Couple.creator_id,
        Couple.invitee_id,
        Couple.status,
        select_checkpoint_id(User.id),
    )
    .join(User, User.id == UserSession.user_id)
    .outerjoin(Couple, Couple.id == User.couple_id)
    .where(UserSession.id == bindparam("session_id"))
)
SELECT_PRINCIPAL = DriverQuery(PRINCIPAL_STATEMENT)


@dataclass(frozen=True)
class Principal:
    """The authenticated caller, as of the start of the request."""

    session_id: UUID
    user_id: UUID
    display_name: str | None
    time_zone: str


@dataclass(frozen=True)
class Member(Principal):
    """A principal with an active couple."""

    couple_id: UUID
    partner_id: UUID
    # The checkpoint of the last write that this member can see.
    checkpoint_id: UUID | None


@dataclass(frozen=True)
class SuspendedMember(Principal):
    """A principal whose couple is suspended. It is no Member, so it has no access to the couple."""

    couple_id: UUID
    partner_id: UUID


@cache
def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), TOKEN_ALGORITHM)


def encode_token(settings: Settings, session_id: UUID, user_id: UUID) -> str:
    claims = {"sid": str(session_id), "sub": str(user_id)}
    return jwt.encode(claims, load_signing_key(settings.JWT_SECRET), TOKEN_ALGORITHM)


@lru_cache(maxsize=10_000)
def decode_token(secret: SecretStr, token: str) -> tuple[UUID, UUID]:
    """Return the session id and user id. Caching is safe: expiry and revocation are in the row."""
    try:
        claims = jwt.decode(token, load_signing_key(secret), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise ApiError(401, "invalid_session", "Bearer token is missing or invalid") from error
    return UUID(claims["sid"]), UUID(claims["sub"])


async def authenticate_token(context: AppContext, token: str) -> Principal:
    session_id, user_id = decode_token(context.settings.JWT_SECRET, token)
    async with context.database.autocommit_engine.connect() as connection:
        row = await SELECT_PRINCIPAL.fetch_first_row(connection, {"session_id": session_id})
        return await authenticate_row(connection, row, session_id, user_id, context.clock.get_now())


async def authenticate_row(
    connection: AsyncConnection, row: Any, session_id: UUID, user_id: UUID, now: datetime
) -> Principal:
    """`row` is the result of PRINCIPAL_STATEMENT for the ids in a token."""
    if row is None:
        raise await build_missing_session_error(connection, session_id, user_id)
    if now - row.last_used_at >= SESSION_IDLE_TIMEOUT:
        raise ApiError(401, "invalid_session", "Session is expired")
    if now - row.last_used_at >= LAST_USED_RESOLUTION:
        # A write holds its couple's lock, so waiting for this row could cause a deadlock.
        unlocked_id = (
            select(UserSession.id)
            .filter_by(id=session_id)
            .with_for_update(skip_locked=True, key_share=True)
        )
        await connection.execute(
            update(UserSession).where(UserSession.id.in_(unlocked_id)).values(last_used_at=now)
        )
    user_id_var.set(str(row.user_id))
    identity = (session_id, row.user_id, row.display_name, row.time_zone)
    if row.couple_id is None:
        return Principal(*identity)
    partner_id = row.invitee_id if row.user_id == row.creator_id else row.creator_id
    if row.status == "suspended":
        return SuspendedMember(*identity, row.couple_id, partner_id)
    return Member(*identity, row.couple_id, partner_id, row.checkpoint_id)


async def build_missing_session_error(
    connection: AsyncConnection, session_id: UUID, user_id: UUID
) -> ApiError:
    """A phone erases data on a revocation or a deletion, so each needs a row that proves it."""
    if not await connection.scalar(select(RevokedSession.id).filter_by(id=session_id)):
        error = ApiError(401, "invalid_session", "Session was lost in a restore")
        error.body.reason = "server_restored"
        return error
    if not await connection.scalar(select(User.id).filter_by(id=user_id)):
        return ApiError(401, "account_deleted", f"userId={user_id} was deleted")
    return ApiError(401, "invalid_session", "Session is revoked or expired")


async def delete_sessions(connection: AsyncConnection, *conditions: ColumnElement[bool]) -> int:
    """Replace each matching session with a RevokedSession, and return their count."""
    deleted = delete(UserSession).where(*conditions).returning(UserSession.id).cte()
    revoked_ids = await connection.scalars(
        insert(RevokedSession).from_select(["id"], select(deleted)).returning(RevokedSession.id)
    )
    return len(revoked_ids.all())


async def revoke_sessions(
    session: AsyncSession, user_id: UUID, *conditions: ColumnElement[bool]
) -> int:
    """Delete the matching sessions of `user_id`, close their sockets and return their count."""
    await publish_event(session, "sessions_revoked", [user_id])
    connection = await session.connection()
    return await delete_sessions(connection, UserSession.user_id == user_id, *conditions)
